import { MAX_UPLOAD_BYTES } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/app.js';
import { addPhotos, newEmail, photoFile, reachPhotos } from './support/newcomer.js';
import { assertAccessible, button, cutOffApi, see, storedOnDevice } from './support/page.js';

const app = appForTests();

const TOO_MANY = 'You can have up to 6 photos.';

async function openPhotoStep(device) {
  const page = await app.open({ member: await app.server.signIn(newEmail()), ...device });
  await reachPhotos(page);
  return page;
}

const photoFiles = (count) => Promise.all(Array.from({ length: count }, () => photoFile()));

const draftPhotos = async (page) =>
  JSON.parse((await storedOnDevice(page)).onboarding).state.profile.photos;

test('Continue needs a photo, and a seventh is refused', async () => {
  const page = await openPhotoStep();
  assert.equal(await button(page, 'Continue').isDisabled(), true);
  await assertAccessible(page);

  await addPhotos(page, await photoFiles(6));
  await button(page, 'Photo 6 of 6').waitFor();
  await button(page, 'Continue').click({ trial: true });

  await button(page, 'Add photos').click();
  await see(page, TOO_MANY);
  assert.equal((await draftPhotos(page)).length, 6);
  await assertAccessible(page);

  for (let left = 6; left > 0; left -= 1) await button(page, 'Remove photo').click();
  assert.equal(await button(page, 'Continue').isDisabled(), true);
});

test('of seven photos chosen at once, six are kept', async () => {
  const page = await openPhotoStep();
  await addPhotos(page, await photoFiles(7));
  await see(page, TOO_MANY);
  await button(page, 'Continue').click({ trial: true });
  assert.equal((await draftPhotos(page)).length, 6);
});

test('a file that cannot be used is named with its cause, and the others stay', async () => {
  const page = await openPhotoStep();
  const fake = (name, size) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.alloc(size, 'x') });

  await addPhotos(page, [
    fake('broken.jpg', 99),
    await photoFile(),
    fake('huge.jpg', MAX_UPLOAD_BYTES + 1),
  ]);
  await see(page, 'broken.jpg: That file is not a photo we can read.');
  await see(page, 'huge.jpg: That photo is over 10 MB.');

  await addPhotos(page, [{ name: 'cv.txt', mimeType: 'text/plain', buffer: Buffer.from('Hello') }]);
  await see(page, 'cv.txt: That file is not a photo we can read.');
  assert.equal((await draftPhotos(page)).length, 1);
});

test('a failed upload can be sent again without choosing it again', async () => {
  const page = await openPhotoStep();
  const restoreApi = await cutOffApi(page);
  await addPhotos(page, [await photoFile({ name: 'me.jpg' })]);
  await see(page, 'me.jpg: We can’t reach the server.');

  await restoreApi();
  await button(page, 'Upload again').click();
  await button(page, 'Photo 1 of 1').waitFor();
});

test('photos are reordered by dragging or with buttons', async () => {
  const page = await openPhotoStep({ hasTouch: true });
  await addPhotos(page, await photoFiles(3));
  await button(page, 'Photo 3 of 3').waitFor();
  const [first, second, third] = await draftPhotos(page);
  const orderBecomes = (order) =>
    page.waitForFunction((keys) => localStorage.onboarding.includes(keys), JSON.stringify(order));

  const { x, y, width, height } = await button(page, 'Photo 1 of 3').boundingBox();
  const touch = await page.context().newCDPSession(page);
  const fingerAt = (type, slots) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width * (slots + 0.5), y: y + height / 2 }],
    });
  await fingerAt('touchStart', 0);
  await page.waitForFunction(
    (left) =>
      document.querySelector('[aria-label="Photo 1 of 3"]').getBoundingClientRect().x < left,
    x
  );
  for (let step = 1; step <= 20; step += 1) await fingerAt('touchMove', step / 10);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await orderBecomes([second, third, first]);

  await button(page, 'Move earlier').click();
  await orderBecomes([second, first, third]);
});

test('a photo whose type the browser does not know is still taken', async () => {
  const page = await openPhotoStep();
  await addPhotos(page, [
    { ...(await photoFile()), name: 'IMG_1', mimeType: 'application/octet-stream' },
  ]);
  await button(page, 'Photo 1 of 1').waitFor();
});
