// The trial server, open to the local network, and Metro beside it.
import { spawn } from 'node:child_process';
import path from 'node:path';

import { installIfStale } from './install.js';
import { APP, EXPO_CLI, EXPO_ENV, ROOT } from './run.js';

installIfStale();

const server = spawn(process.execPath, [path.join(ROOT, 'server/main.js')], {
  cwd: ROOT,
  env: { HOST: '0.0.0.0', ...process.env },
  stdio: ['ignore', 'inherit', 'inherit'],
});
const metro = spawn(process.execPath, [EXPO_CLI, 'start', '--lan', ...process.argv.slice(2)], {
  cwd: APP,
  env: { ...EXPO_ENV, ...process.env },
  stdio: 'inherit',
});

function stopBoth() {
  server.kill();
  metro.kill();
}
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopBoth);
for (const child of [server, metro]) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopBoth();
  });
}
