import { INTEREST_COUNT } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests, LISBON, SMALL_PHONE } from './support/app.js';
import {
  addPhotos,
  answer,
  confirmTheAge,
  enterBirthDate,
  introduceYourself,
  newEmail,
  onboard,
  photoFile,
  proceed,
  reachPhotos,
} from './support/newcomer.js';
import { assertAccessible, button, cutOffApi, field, see, storedOnDevice } from './support/page.js';

const app = appForTests();

async function openAsNewcomer(device) {
  const member = await app.server.signIn(newEmail());
  const saved = async () => (await member.get('/me')).body.user;
  return { page: await app.open({ member, ...device }), saved };
}

test('on a small phone, every answer reaches the profile and the draft is dropped', async () => {
  const { page, saved } = await openAsNewcomer({ viewport: SMALL_PHONE, geolocation: LISBON });
  await onboard(page);

  const user = await saved();
  assert.deepEqual(
    [user.birthDate, user.displayName, user.gender, user.intention, user.photos.length],
    ['1992-04-27', 'Marta', 'woman', 'long_term', 1]
  );
  assert.deepEqual(
    new Set([...user.seekGenders, ...user.interests, ...user.lifestyle]),
    new Set(['woman', 'man', 'hiking', 'cooking', 'travel', 'non_smoker', 'early_bird'])
  );
  assert.deepEqual([user.location.lat, user.location.lng], [LISBON.latitude, LISBON.longitude]);
  await page.waitForFunction(() => localStorage.getItem('onboarding') === null);
});

test('bad answers get their reason and stay on the screen', async () => {
  const { page } = await openAsNewcomer();
  await enterBirthDate(page, { day: '31', month: '2' });
  await see(page, 'That date does not exist.');
  assert.equal(await field(page, 'Day').inputValue(), '31');
  await assertAccessible(page);
  await enterBirthDate(page);
  await confirmTheAge(page);

  await field(page, 'Name').fill('M');
  await field(page, 'Name').blur();
  await see(page, 'Your name needs 2 to 30 characters.');
  assert.equal(await button(page, 'Continue').isDisabled(), true);
  await assertAccessible(page);
  await introduceYourself(page, '美咲');

  await field(page, 'About you (optional)').fill('x'.repeat(301));
  await see(page, 'Keep your bio to 300 characters.');
  await see(page, '301 of 300 characters');
  await assertAccessible(page);
});

test('a chip sheet holds its limits, and closing it discards the draft', async () => {
  const { page } = await openAsNewcomer();
  await enterBirthDate(page);
  await confirmTheAge(page);
  await introduceYourself(page);

  await page.getByRole('button', { name: 'What are you into?' }).click();
  assert.equal(await button(page, 'Done').isDisabled(), true);
  for (let chip = 0; chip <= INTEREST_COUNT.max; chip += 1) {
    await page.getByRole('checkbox').nth(chip).click();
  }
  await see(page, 'You can choose up to 10.');
  assert.equal(await page.getByRole('checkbox', { checked: true }).count(), INTEREST_COUNT.max);
  await assertAccessible(page);
  await button(page, 'Close').click();
  await button(page, 'What are you into? Choose 3 to 10 interests').waitFor();

  await answer(page, 'How do you live?', ['Smoker', 'Night owl', 'Non-smoker']);
  await button(page, 'How do you live? Non-smoker, Night owl').waitFor();
});

test('it resumes where it was left, falls back to a city, and survives a failed save', async () => {
  const { page, saved } = await openAsNewcomer();
  await reachPhotos(page);
  await addPhotos(page, [await photoFile()]);
  await button(page, 'Photo 1 of 1').waitFor();
  await page.reload();
  await button(page, 'Photo 1 of 1').waitFor();
  await proceed(page);

  await button(page, 'Use my location').click();
  await see(page, 'Location is turned off for this app.');
  await assertAccessible(page);
  await button(page, 'Choose a city').click();
  await field(page, 'City').fill('qqqqq');
  await see(page, 'No city found');
  await field(page, 'City').fill('sao paulo');
  await page
    .getByRole('button', { name: /^São Paulo,/ })
    .first()
    .click();
  await proceed(page);

  const restoreApi = await cutOffApi(page);
  await button(page, 'Accept and start').click();
  await see(page, 'We can’t reach the server.');
  await assertAccessible(page);
  await restoreApi();
  await button(page, 'Accept and start').click();
  await button(page, 'Browse first').click();
  await page.getByRole('tablist').waitFor();

  const { displayName, location } = await saved();
  assert.deepEqual([displayName, location.cityName], ['Marta', 'São Paulo']);
});

test('signing out from the first step leaves nothing of the draft', async () => {
  const { page } = await openAsNewcomer();
  await enterBirthDate(page);
  await confirmTheAge(page);
  await field(page, 'Name').fill('Marta');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();

  await button(page, 'Continue with e-mail').waitFor();
  await page.waitForFunction(() => localStorage.getItem('session-owner') === null);
  assert.doesNotMatch(JSON.stringify(await storedOnDevice(page)), /Marta|1992|session/);
});
