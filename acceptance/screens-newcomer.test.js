import { test } from 'node:test';

import { closeSheet, LONG_NAME, portraitFile, tourForTests } from './screenTour.js';
import {
  addPhotos,
  confirmTheAge,
  describeYourself,
  enterBirthDate,
  enterCode,
  introduceYourself,
  newEmail,
  proceed,
} from './support/newcomer.js';
import { assertAccessible, button, field, see } from './support/page.js';

const { app, open, look } = tourForTests();

test('the splash shows the wordmark while the other fonts load', async () => {
  const page = await open();
  await page.route(/Ionicons/, () => {});
  await page.reload({ waitUntil: 'domcontentloaded' });
  await page.locator('[style*=linear-gradient]').getByText('Adult Dating Chat').waitFor();
  // No picture, since a screenshot waits for the fonts.
  await assertAccessible(page);
});

test('signing in', async () => {
  const page = await open();
  const email = newEmail();
  await see(page, 'Continue with e-mail');
  await look(page, 'welcome');
  await button(page, 'Continue with phone').click();
  await field(page, 'Phone number').fill('12');
  await button(page, 'Send code').click();
  await page.getByRole('alert').waitFor();
  await look(page, 'phone-refused');
  await button(page, 'Use my e-mail instead').click();
  await field(page, 'E-mail address').fill(email);
  await look(page, 'e-mail');
  await button(page, 'Send code').click();
  await enterCode(page, '12');
  await page.getByRole('alert').waitFor();
  await look(page, 'code');
});

test('a minor is turned away', async () => {
  const page = await open({ member: await app.server.signIn() });
  await button(page, 'Back').click();
  await look(page, 'leave-onboarding');
  await closeSheet(page);
  await enterBirthDate(page, { year: String(new Date().getFullYear() - 16) });
  await confirmTheAge(page);
  await see(page, 'You must be 18 or older');
  await look(page, 'underage');
});

test('onboarding and age verification', async () => {
  const page = await open({ member: await app.server.signIn() });
  await see(page, 'When were you born?');
  await look(page, 'birth');
  await enterBirthDate(page);
  await look(page, 'birth-confirm');
  await confirmTheAge(page);
  await page.getByRole('radio', { name: 'Woman' }).scrollIntoViewIfNeeded();
  await look(page, 'identity');
  await introduceYourself(page, LONG_NAME);
  await look(page, 'character');
  for (const [name, question] of [
    ['intention', 'What are you looking for?'],
    ['interests', 'What are you into?'],
    ['lifestyle', 'How do you live?'],
  ]) {
    await page.getByRole('button', { name: question }).click();
    await look(page, name);
    await closeSheet(page);
  }
  await describeYourself(page);
  await look(page, 'photos-none');
  await addPhotos(page, [await portraitFile(), await portraitFile()]);
  await button(page, 'Photo 2 of 2').waitFor();
  await button(page, 'Remove photo').scrollIntoViewIfNeeded();
  await look(page, 'photos');
  await proceed(page);
  await button(page, 'Use my location').click();
  await see(page, 'Location is turned off');
  await look(page, 'location-denied');
  await button(page, 'Choose a city').click();
  await field(page, 'City').fill('Lisb');
  const lisbon = page.getByRole('button', { name: /^Lisbon, .*Portugal/ });
  await lisbon.waitFor();
  await look(page, 'city');
  await lisbon.click();
  await see(page, 'measured from the city centre');
  await look(page, 'location');
  await proceed(page);
  await look(page, 'rules');
  await button(page, 'Accept and start').click();

  await see(page, 'Verify your age');
  await look(page, 'verification');
  const camera = page.waitForEvent('filechooser');
  await button(page, 'Take a selfie').click();
  await (await camera).setFiles(await portraitFile());
  await page.getByRole('img', { name: 'Your selfie' }).scrollIntoViewIfNeeded();
  await look(page, 'selfie');
  await button(page, 'Send for review').click();
  await see(page, 'Your selfie is in review');
  await look(page, 'verification-pending');
});
