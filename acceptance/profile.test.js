import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  accountOf,
  inspect,
  offeredTo,
  openSettings,
  radio,
  row,
  sheetButton,
} from './accountPage.js';
import { foundTown, openTab, seeCard, until } from './deckPage.js';
import { appForTests, SMALL_PHONE } from './support/app.js';
import { addPhotos, answer, photoFile } from './support/newcomer.js';
import { button, cutOffApi, field, see } from './support/page.js';

const app = appForTests();

async function openEditor(page) {
  await button(page, 'Your profile').click();
  await button(page, 'Edit profile').click();
}

test('an edit shows on Profile and changes the next deck', async () => {
  const person = (number) => ({ intention: number === 1 ? 'long_term' : 'casual' });
  const { viewer, device } = await foundTown(app.server, 2, { person });
  const page = await app.open(device);
  await seeCard(page, 'Person 1');
  await openEditor(page);
  assert.equal(await button(page, 'Save').isDisabled(), true);
  await inspect(page, 'profile-editor');
  await field(page, 'Name').fill('  Maria   João ');
  await radio(page, 'Non-binary').click();
  await answer(page, 'What are you looking for?', ['Casual dates'], 'radio');
  await field(page, 'About you (optional)').fill('Up early for the waves.');
  await button(page, 'Save').click();

  await page.getByRole('heading', { name: /^Maria João, \d+/ }).waitFor();
  await see(page, 'Up early for the waves.');
  await inspect(page, 'profile');
  assert.equal((await accountOf(viewer)).gender, 'non_binary');
  await openTab(page, 'Discover');
  await seeCard(page, 'Person 2');
});

test('photos are added, dragged and removed, and show their review state', async () => {
  const { viewer, device } = await foundTown(app.server, 0, { viewer: { photoCount: 2 } });
  const [first, second] = viewer.profile.photos;
  const page = await app.open(device);
  await openEditor(page);
  await see(page, 'Approved');
  await addPhotos(page, [await photoFile()]);
  await button(page, 'Photo 3 of 3').hover();
  const target = await button(page, 'Photo 1 of 3').boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();
  await see(page, 'Not saved yet');
  await see(page, /^Main photo$/);
  await button(page, 'Photo 2 of 3').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await see(page, 'One photo awaits review.');

  const { photos } = await accountOf(viewer);
  assert.deepEqual(
    photos.map(({ moderation }) => moderation),
    ['pending', 'ok']
  );
  assert.equal(photos[1].storageKey, second);
  assert.equal((await viewer.get(`/media/${first}`)).status, 404);
});

test('a failed save keeps the edits, and leaving asks first', async () => {
  const { viewer, device } = await foundTown(app.server, 0);
  const page = await app.open({ ...device, viewport: SMALL_PHONE });
  await openEditor(page);
  await field(page, 'Name').fill('Renamed');
  const restoreApi = await cutOffApi(page);
  await button(page, 'Save').click();
  await see(page, 'We can’t reach the server.');
  await restoreApi();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  assert.equal(await field(page, 'Name').inputValue(), 'Renamed');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.getByRole('heading', { name: /^Viewer, / }).waitFor();
  await inspect(page, 'profile-small');
  assert.equal((await accountOf(viewer)).displayName, 'Viewer');
});

test('Settings pauses and resumes the profile, shows the rules and signs out', async () => {
  const { viewer, people, device } = await foundTown(app.server, 1);
  const page = await app.open(device);
  const pause = page.getByRole('switch', { name: 'Pause my profile' });
  await openSettings(page);
  await pause.click();
  await until(async () => (await offeredTo(people.get('Person 1'))).length === 0);
  await page.reload();
  await openSettings(page);
  await pause.and(page.locator('[aria-checked=true]')).waitFor();
  await inspect(page, 'settings');
  await pause.click();
  await until(async () => (await offeredTo(people.get('Person 1'))).length === 1);

  await row(page, 'Safety rules').click();
  await page.getByRole('heading', { name: 'Safety rules' }).waitFor();
  await inspect(page, 'safety-rules');
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await sheetButton(page, 'Sign out').click();
  await button(page, 'Continue with e-mail').waitFor();
  await until(async () => (await viewer.get('/me')).status === 401);
});

test('a notification toggle stays off, and says why, until the browser allows it', async () => {
  const { device } = await foundTown(app.server, 0);
  const page = await app.open(device);
  const toggle = (name, checked) => page.getByRole('switch', { name, checked });
  await openSettings(page);
  await toggle('New messages', false).click();
  await see(page, 'Notifications are turned off for this app.');

  await page.context().grantPermissions(['notifications']);
  await toggle('New messages', false).click();
  await toggle('New messages', true).waitFor();
  await page.reload();
  await openSettings(page);
  await toggle('New messages', true).waitFor();
  await toggle('New matches', false).waitFor();
});
