import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

async function trialSecret(dataDir) {
  const file = path.join(dataDir, 'secret');
  const draft = `${file}.${randomUUID()}`;
  await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600 });
  // Linking fails if the file exists, so processes that start together agree on one secret.
  await link(draft, file).catch((error) => {
    if (error.code !== 'EEXIST') throw error;
  });
  await rm(draft);
  return readFile(file, 'utf8');
}

/** Codes and addresses are too guessable for a plain hash. */
export async function createKeyedHash({ secret, dataDir }) {
  const key = secret ?? (await trialSecret(dataDir));
  return (...parts) => createHmac('sha256', key).update(parts.join('\0')).digest('base64url');
}
