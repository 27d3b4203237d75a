import { MAX_UPLOAD_BYTES } from '@adult-dating-chat/rules/limits';
import { writeFileSync } from 'node:fs';

import { uploadPhoto } from './media';
import { newEmail, signInAs } from '../testing/app';
import {
  libraryPhoto,
  newFileUri,
  pathOf,
  phone,
  server,
  setOnline,
  sharp,
} from '../testing/phone';

function unreadableFile(fileSize) {
  const uri = newFileUri();
  writeFileSync(pathOf(uri), Buffer.alloc(fileSize, 'not a photo'));
  return { uri, width: 0, height: 0, mimeType: 'image/jpeg', fileSize };
}

beforeEach(async () => signInAs(await server.signIn(newEmail())));

test.each([
  { picked: [4000, 3000], sent: [1080, 810] },
  { picked: [3000, 4000], sent: [810, 1080] },
  { picked: [1081, 1081], sent: [1080, 1080] },
  { picked: [300, 400], sent: [300, 400] },
])('a photo of $picked leaves the phone as $sent', async ({ picked, sent }) => {
  const storageKey = await uploadPhoto(await libraryPhoto(...picked));

  expect(storageKey).toMatch(/^[\w-]+$/);
  const [part] = phone.uploads;
  expect(part).toMatchObject({ fieldName: 'file', name: 'photo', type: 'image/jpeg' });
  const { width, height } = await sharp(pathOf(part.uri)).metadata();
  expect([width, height]).toEqual(sent);
});

test('the server names a file that is no photo', async () => {
  const refusal = { code: 'not_an_image', status: 415, retryable: false };
  await expect(uploadPhoto(unreadableFile(100))).rejects.toMatchObject(refusal);
});

test('a file that cannot be shrunk below the limit is not sent', async () => {
  const tooLarge = unreadableFile(MAX_UPLOAD_BYTES + 1);
  await expect(uploadPhoto(tooLarge)).rejects.toMatchObject({ code: 'file_too_large' });
  expect(phone.uploads).toEqual([]);
});

test('an upload with no network is worth retrying', async () => {
  setOnline(false);
  const failure = { code: 'unreachable', retryable: true };
  await expect(uploadPhoto(await libraryPhoto())).rejects.toMatchObject(failure);
});
