import { MAX_UPLOAD_BYTES } from '@adult-dating-chat/rules/limits';
import { HOUR } from '@adult-dating-chat/rules/time';
import multipart from '@fastify/multipart';
import { buffer } from 'node:stream/consumers';

import { cleanImage } from './cleanImage.js';
import { readImage, storeImage } from './mediaOperations.js';
import { parseId } from '../platform/parse.js';
import { createRateLimit } from '../platform/rateLimit.js';
import { Refusal } from '../platform/refusal.js';

const UPLOADS_PER_HOUR = 300;
const LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1024 };

async function receiveFile(request) {
  const part = await request.file().catch(() => undefined);
  // Not `part.toBuffer()`, which lets a file pass that ends just over the limit.
  const content = part?.file && (await buffer(part.file).catch(() => undefined));
  if (!content || part.fieldname !== 'file') throw new Refusal('file_required');
  if (part.file.truncated) throw new Refusal('file_too_large');
  return content;
}

export async function mediaRoutes(app, services) {
  const config = { access: 'signedIn' };
  const takeUpload = createRateLimit(UPLOADS_PER_HOUR, HOUR, 'too_many_uploads');
  await app.register(multipart, { limits: LIMITS });

  app.post('/media', { config }, async (request) => {
    await takeUpload(request.member.id);
    const image = await cleanImage(await receiveFile(request));
    return { storageKey: await storeImage(services, request.member.id, image) };
  });

  app.get('/media/:storageKey', { config }, async ({ member, params }, reply) => {
    const image = await readImage(services, member, parseId(params.storageKey));
    return reply.type('image/jpeg').send(image);
  });
}
