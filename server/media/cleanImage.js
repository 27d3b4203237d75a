import { MAX_UPLOAD_PIXELS, PHOTO_LONG_EDGE } from '@adult-dating-chat/rules/limits';
import { Semaphore } from 'async-mutex';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp from 'sharp';

import { Refusal } from '../platform/refusal.js';

const LOADERS = ['Jpeg', 'Png', 'Webp', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`);
const DECODES_AT_ONCE = 2;

const decoding = new Semaphore(DECODES_AT_ONCE);

/** Keeps uploads away from the parsers that we have no use for, such as SVG and TIFF. */
function allowOnlyPhotoFormats() {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: LOADERS });
  sharp.cache(false);
}
allowOnlyPhotoFormats();

async function openHeic(upload) {
  const worker = new Worker(new URL('./decodeHeic.js', import.meta.url), {
    workerData: upload,
    execArgv: [],
  });
  const [{ data, width, height }] = await once(worker, 'message');
  return sharp(data, { raw: { width, height, channels: 4 } });
}

async function reencode(upload) {
  const { width, height, compression } = await sharp(upload, {
    limitInputPixels: false,
  }).metadata();
  if (width * height > MAX_UPLOAD_PIXELS) throw new Refusal('too_many_pixels');

  return decoding.runExclusive(async () => {
    const image =
      compression === 'hevc' ? await openHeic(upload) : sharp(upload, { failOn: 'error' });
    return image
      .autoOrient()
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer();
  });
}

/** An upload as an upright JPEG of at most 1080 px, with no metadata. */
export const cleanImage = (upload) =>
  reencode(upload).catch((error) => {
    throw error instanceof Refusal ? error : new Refusal('not_an_image');
  });
