import { execFile, execFileSync } from 'node:child_process';
import { appendFileSync, chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { freePort } from './freePort.js';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs: on the PATH, else Debian's newest, else undefined. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  return [
    ...process.env.PATH.split(path.delimiter),
    ...versions.map((version) => path.join(DEBIAN_HOME, version, 'bin')),
  ].find((folder) => existsSync(path.join(folder, 'initdb')));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * A throwaway cluster on a free loopback port. `settings` are lines of postgresql.conf.
 * `restart('immediate')` is a crash, and `restart(mode, whileDown)` runs something in the gap.
 */
export async function startPostgres({ settings = {} } = {}) {
  const programs = findPostgres();
  if (!programs) {
    throw new Error(`PostgreSQL is missing: no initdb on the PATH or under ${DEBIAN_HOME}.`);
  }
  const folder = mkdtempSync(path.join(tmpdir(), 'dating-postgres-'));
  const owner = clusterOwner();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder, env: { ...process.env, PGDATA: folder } };
  const run = (name, ...args) => promisify(execFile)(path.join(programs, name), args, options);

  await run('initdb', '--username=postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '-N');
  const port = await freePort();
  const lines = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings };
  for (const [name, value] of Object.entries(lines)) {
    appendFileSync(path.join(folder, 'postgresql.conf'), `${name} = '${value}'\n`);
  }

  const start = () => run('pg_ctl', 'start', '--log=server.log');
  function stop() {
    process.off('exit', stop);
    if (existsSync(path.join(folder, 'postmaster.pid'))) {
      execFileSync(path.join(programs, 'pg_ctl'), ['stop', '--mode=immediate'], options);
    }
    rmSync(folder, { recursive: true, force: true });
  }
  process.on('exit', stop);
  await start();

  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    stop,
    async restart(mode = 'fast', whileDown) {
      await run('pg_ctl', 'stop', `--mode=${mode}`);
      await whileDown?.();
      await start();
    },
  };
}
