import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectApi } from './apiClient.js';

const MAIN = path.resolve(import.meta.dirname, '../main.js');

async function codeInOutbox(dataDir, address) {
  const lines = (await readFile(path.join(dataDir, 'outbox.jsonl'), 'utf8')).split('\n');
  return JSON.parse(lines.findLast((line) => line.includes(JSON.stringify(address)))).code;
}

/**
 * server/main.js in a process of its own, on a free port and with no sample members unless `env`
 * says otherwise. It inherits no settings. If it refuses to start, the error holds what it printed.
 */
export async function startServerProcess(env = {}, { main = MAIN, nodeArgs = [], codeFor } = {}) {
  const dataDir = env.DATA_DIR ?? (await mkdtemp(path.join(tmpdir(), 'dating-test-')));
  const child = spawn(process.execPath, [...nodeArgs, main], {
    env: {
      PORT: 0,
      SAMPLE_MEMBERS: 'off',
      SIGN_IN_RATE_LIMIT: 1_000_000,
      MEMBER_RATE_LIMIT: 1_000_000,
      ...env,
      DATA_DIR: dataDir,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const abandon = () => child.kill('SIGKILL');
  process.on('exit', abandon);
  const ended = once(child, 'close').then(async ([exitCode]) => {
    process.off('exit', abandon);
    if (!env.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    return exitCode;
  });

  let output = '';
  const url = await new Promise((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => (output += text));
    child.stdout.on('data', function findAddress() {
      const [, address] = /is at (\S+)\n/.exec(output) ?? [];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    ended.then((exitCode) => reject(Object.assign(new Error(output), { exitCode })));
  });

  const endWith = (signal) => () => {
    child.kill(signal);
    return ended;
  };
  codeFor ??= (address) => codeInOutbox(dataDir, address);

  return {
    url,
    dataDir,
    codeFor,
    pid: child.pid,
    output: () => output,
    stop: endWith('SIGTERM'),
    kill: endWith('SIGKILL'),
    ...connectApi({ url, codeFor }),
  };
}
