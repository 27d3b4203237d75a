// `--full` runs what needs Chromium or PostgreSQL. Without it, Node is enough.
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { installIfStale } from './install.js';
import { APP, ROOT, run, runExpo } from './run.js';
import { buildWebIfStale } from './webBuild.js';

// Each test file runs a server and a database, and some a browser.
const FILES_AT_ONCE = Math.min(3, availableParallelism());
const BROWSERS_AT_ONCE = Math.min(2, Math.ceil(availableParallelism() / 2));

const needsPostgres = (file) => file.endsWith('.postgres.test.js');

const testsIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file))
    .sort();

const announce = (step) => console.log(`\n== ${step}`);

function runTests(step, files, { atOnce = FILES_AT_ONCE, env } = {}) {
  announce(step);
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${atOnce}`];
  run(process.execPath, [...flags, ...files], { env });
}

function testWithNodeAlone() {
  announce('Lint');
  run('npm', ['run', '--silent', 'lint']);
  const embedded = testsIn('server').filter((file) => !needsPostgres(file));
  runTests('Rules, and the server on the embedded database', [...testsIn('rules'), ...embedded]);
  announce('The app, under the iOS and Android presets');
  run('npm', ['test', '--silent', '--', `--maxWorkers=${FILES_AT_ONCE}`], { cwd: APP });
}

async function testWithChromiumAndPostgres() {
  const { findChromium } = await import('../acceptance/support/chromium.js');
  const { findPostgres, startPostgres } = await import('../server/testing/postgresCluster.js');
  const missing = [
    !findChromium() && 'Chromium is missing: install it, or set CHROMIUM to its path.',
    !findPostgres() && 'PostgreSQL is missing: install 15 or later, with initdb on the PATH.',
  ].filter(Boolean);
  if (missing.length > 0) {
    console.error(missing.join('\n'));
    process.exit(1);
  }

  announce('The web build');
  buildWebIfStale();

  const cluster = await startPostgres({ settings: { fsync: 'off', max_connections: 200 } });
  const env = { TEST_POSTGRES_URL: cluster.url };
  runTests('The server on PostgreSQL', testsIn('server'), { env });
  runTests('Acceptance in Chromium', testsIn('acceptance'), { env, atOnce: BROWSERS_AT_ONCE });
  runTests('The benchmarks and the package', ['bench', 'scripts'].flatMap(testsIn), { atOnce: 1 });
  cluster.stop();

  announce('The iOS and Android exports');
  // Hermes has no bytecode compiler for Linux on Arm.
  runExpo(['export', '-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.expo/phone']);
}

// So that Ctrl-C still stops the cluster.
process.on('SIGINT', () => process.exit(130));

installIfStale();
if (process.argv.includes('--full')) await testWithChromiumAndPostgres();
else testWithNodeAlone();
