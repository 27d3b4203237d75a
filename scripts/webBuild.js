import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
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

export function buildWebIfStale() {
  const digest = sourceDigest();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === digest) return;
  runExpo(['export', '--platform', 'web', '--output-dir', '.expo/web-export']);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(path.join(APP, '.expo/web-export'), WEB);
  filesUnder(WEB)
    .filter((file) => COMPRESSIBLE.test(file))
    .forEach(precompress);
  writeFileSync(STAMP, digest);
}
