import { MAX_UPLOAD_BYTES } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import sharp from 'sharp';

import { must, plainPhoto } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server, ana;
before(async () => {
  server = await startTestServer();
  ana = await server.join();
});
after(() => server.close());

const refusalOf = async (content) => (await ana.upload(content)).body.error?.code;
const asStored = async (content) =>
  sharp(must(await ana.get(`/media/${must(await ana.upload(content)).storageKey}`)));
const firstPixel = async (image) =>
  [...(await image.raw().toBuffer()).subarray(0, 3)].map((level) => Math.round(level / 255));

test('a sideways phone photo is turned upright, shrunk and stripped of its position', async () => {
  const redCorner = { input: await plainPhoto('red', 200, 200), gravity: 'southwest' };
  const photo = await sharp(await plainPhoto('blue', 2160, 1440))
    .composite([redCorner])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const stored = await asStored(photo);
  const { format, width, height, exif } = await stored.metadata();
  assert.deepEqual([format, width, height, exif], ['jpeg', 720, 1080, undefined]);
  assert.deepEqual(await firstPixel(stored), [1, 0, 0]);
});

test('a sideways HEIC comes back upright, as a JPEG without its position', async () => {
  // heif-enc's copy of a small JPEG like the one above, with an `irot` box added, as phones write.
  const photo = await readFile(new URL('../testing/fixtures/sideways.heic', import.meta.url));
  const original = await sharp(photo).metadata();
  assert.deepEqual([original.compression, Boolean(original.exif)], ['hevc', true]);

  const stored = await asStored(photo);
  const { format, width, height, exif, xmp } = await stored.metadata();
  assert.deepEqual([format, width, height, exif, xmp], ['jpeg', 64, 96, undefined, undefined]);
  assert.deepEqual(await firstPixel(stored), [1, 0, 0]);
  assert.equal(await refusalOf(photo.subarray(0, photo.indexOf('mdat') + 10)), 'not_an_image');
});

test('transparent PNG and WebP come back on white', async () => {
  const create = { width: 8, height: 8, channels: 4, background: '#00000000' };
  for (const format of ['png', 'webp']) {
    const stored = await asStored(await sharp({ create }).toFormat(format).toBuffer());
    assert.deepEqual(await firstPixel(stored), [1, 1, 1]);
  }
});

test('10 MB is taken, and one byte more is not', async () => {
  const photo = await plainPhoto();
  assert.equal(await refusalOf(Buffer.concat([photo], MAX_UPLOAD_BYTES)), undefined);
  for (const size of [MAX_UPLOAD_BYTES + 1, 2 * MAX_UPLOAD_BYTES]) {
    assert.equal(await refusalOf(Buffer.concat([photo], size)), 'file_too_large');
  }
});

test('a picture of over 120 megapixels is refused from its header', async () => {
  const photo = await plainPhoto();
  const sizeAt = photo.indexOf(Buffer.from([0xff, 0xc0])) + 5;
  photo.writeUInt16BE(11_000, sizeAt);
  photo.writeUInt16BE(11_000, sizeAt + 2);
  assert.equal(await refusalOf(photo), 'too_many_pixels');
});

test('whatever is not a whole photo is named as such', async () => {
  const photo = await plainPhoto('teal', 800, 800);
  const tiff = await sharp(photo).tiff().toBuffer();
  for (const content of [Buffer.alloc(0), Buffer.from('%PDF-1.7'), photo.subarray(0, 200), tiff]) {
    assert.equal(await refusalOf(content), 'not_an_image');
  }
  assert.equal((await ana.post('/media', { file: 'x' })).body.error.code, 'file_required');
});

test('who may read a photo follows its use, its review and blocks', async () => {
  const [owner, moderator] = [await server.join({ approvePhotos: true }), await server.moderator()];
  const readersOf = async (key) => {
    const readers = Object.entries({ owner, moderator, ana, visitor: server.visitor });
    const answers = await Promise.all(readers.map(([, reader]) => reader.get(`/media/${key}`)));
    return readers.filter((_, place) => answers[place].status === 200).map(([name]) => name);
  };
  const [approved] = owner.profile.photos;
  const { storageKey } = must(await owner.upload());
  assert.deepEqual(await readersOf(storageKey), ['owner']);
  must(await owner.put('/me/profile', { ...owner.profile, photos: [approved, storageKey] }));
  assert.deepEqual(await readersOf(storageKey), ['owner', 'moderator']);
  assert.deepEqual(await readersOf(approved), ['owner', 'moderator', 'ana']);
  must(await ana.post('/blocks', { userId: owner.id }));
  assert.deepEqual(await readersOf(approved), ['owner', 'moderator']);
});
