import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { ROOT } from './run.js';
import { must } from '../server/testing/apiClient.js';
import { startServerProcess } from '../server/testing/serverProcess.js';

test('installed from its tarball, the package serves the whole app and makes a match', async (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'dating-package-'));
  const npm = (args, cwd) => execFileSync('npm', [...args, '--silent'], { cwd, encoding: 'utf8' });
  const tarball = npm(['pack', '--pack-destination', folder], ROOT).trim().split('\n').at(-1);
  npm(['install', '--prefix', folder, '--prefer-offline', path.join(folder, tarball)], folder);
  const main = path.join(folder, 'node_modules/.bin/adult-dating-chat');
  const server = await startServerProcess({}, { main });
  t.after(() => server.stop().then(() => rmSync(folder, { recursive: true })));

  const download = async (file) => String(must(await server.visitor.get(file)));
  const scripts = (await download('/')).match(/\/_expo\/[^"]+\.js/g);
  const code = (await Promise.all(scripts.map(download))).join('');
  const assets = code.match(/\/assets\/[^"]+\.(ttf|png)(?=")/g);
  assert.ok(assets.some((file) => file.includes('Ionicons')));
  await Promise.all(assets.map(download));

  const [ana, bo] = await Promise.all([server.join(), server.join()]);
  const matchId = await server.match(ana, bo);
  assert.equal(must(await ana.get('/matches')).matches[0].id, matchId);
});
