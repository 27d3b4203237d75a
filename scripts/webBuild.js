import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { APP, ROOT, runExpo } from './run.js';

const WEB = path.join(ROOT, 'web');
const STAMP = path.join(WEB, '.sources');
const NOT_BUNDLED = /^\.|^(node_modules|testing|android|ios)$|\.test\.jsx?$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf)$/;

const filesUnder = (folder, skipped) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(file, skipped) : [file];
    });

function sourceDigest() {
  const sources = ['app', 'rules'].flatMap((name) =>
    filesUnder(path.join(ROOT, name), NOT_BUNDLED)
  );
  const digest = createHash('sha256').update(process.env.SENTRY_DSN ?? '');
  for (const file of [...sources.sort(), path.join(ROOT, 'package-lock.json')]) {
    digest.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return digest.digest('hex');
}

function precompress(file) {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  writeFileSync(`${file}.gz`, gzipSync(content));
}

/** Metro caches the app's settings and never sees them change, so each DSN has a cache of its own. */
function cacheFor(sentryDsn) {
  if (!sentryDsn) return {};
  const folder = path.join(
    APP,
    '.expo/cache',
    createHash('sha256').update(sentryDsn).digest('hex')
  );
  mkdirSync(folder, { recursive: true });
  return { TMPDIR: folder, TEMP: folder };
}

/** Builds the web app into `folder`, which Expo requires to be inside `app/`. */
export function exportWeb(folder, sentryDsn) {
  const env = { SENTRY_DSN: sentryDsn, ...cacheFor(sentryDsn) };
  runExpo(['export', '--platform', 'web', '--output-dir', folder], env);
  filesUnder(folder)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(precompress);
}

export function buildWebIfStale() {
  const digest = sourceDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  const draft = path.join(APP, '.expo/web-export');
  exportWeb(draft, process.env.SENTRY_DSN);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(draft, WEB);
  writeFileSync(STAMP, digest);
}
