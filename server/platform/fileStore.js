import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Refusal } from './refusal.js';

const FULL_DISK = ['ENOSPC', 'EDQUOT'];

/** Private files by key. Keys are ours, never a client's unchecked text. */
export function createFileStore(folder) {
  const fileOf = (key) => path.join(folder, key.slice(0, 2), key);

  return {
    async put(key, content) {
      try {
        await mkdir(path.dirname(fileOf(key)), { recursive: true, mode: 0o700 });
        await writeFile(fileOf(key), content, { mode: 0o600, flush: true });
      } catch (cause) {
        throw FULL_DISK.includes(cause.code) ? new Refusal('storage_full', { cause }) : cause;
      }
    },
    get: (key) =>
      readFile(fileOf(key)).catch((cause) => {
        throw cause.code === 'ENOENT' ? new Refusal('not_found') : cause;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
