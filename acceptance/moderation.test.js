import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  accountOf,
  decideAgainst,
  inspect,
  openCase,
  radio,
  row,
  sheetButton,
} from './accountPage.js';
import { openTab, returnToApp, until } from './deckPage.js';
import { appForTests, SMALL_PHONE } from './support/app.js';
import { photoFile } from './support/newcomer.js';
import { button, field, see } from './support/page.js';
import { SUSPENSION_LENGTH } from '../rules/limits.js';

const app = appForTests({
  env: { MODERATORS: 'moderator@example.com,mia@example.com,leaving@example.com' },
});

const openConsole = async (device) => app.open({ member: await app.server.moderator(), ...device });

async function openAs(displayName, device) {
  const member = await app.server.join({ displayName, photoCount: 2 });
  return { member, page: await app.open({ member, ...device }) };
}

async function report(member, reason) {
  const reporter = await app.server.join();
  assert.equal((await reporter.post('/reports', { userId: member.id, reason })).status, 204);
}

async function sendSelfie(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Take a selfie').click();
  assert.equal(await (await chooser).element().getAttribute('capture'), 'user');
  await (await chooser).setFiles(await photoFile());
  await button(page, 'Send for review').click();
  await see(page, 'Your selfie is in review');
}

test('a selfie is rejected, sent again and approved, and the member sees each state', async () => {
  const { page } = await openAs('Vera', { viewport: SMALL_PHONE });
  const desk = await openConsole();
  await openTab(page, 'Profile');
  await button(page, 'Verify').click();
  await inspect(page, 'verification-small');
  await sendSelfie(page);
  await inspect(page, 'verification-pending');

  await openCase(desk, 'Selfies', 'Vera');
  await desk.getByRole('img', { name: 'Selfie' }).waitFor();
  await desk.getByRole('img', { name: 'Photo 2 of 2' }).waitFor();
  await inspect(desk, 'moderation-selfie');
  await decideAgainst(desk, 'Reject', 'Other');
  await button(page, 'Try another selfie').click();
  await sendSelfie(page);

  await openCase(desk, 'Selfies', 'Vera');
  await button(desk, 'Approve').click();
  await see(page, 'You’re verified');
  await button(page, 'Done').click();
  await see(page, /^Verified$/);
});

test('a member is told of a removed photo and of a warning, each once and with its reason', async () => {
  const { member, page } = await openAs('Walter');
  const desk = await openConsole({ viewport: SMALL_PHONE });
  await openCase(desk, 'Photos', 'Walter');
  await desk.getByRole('img', { name: 'Photo under review' }).waitFor();
  await inspect(desk, 'moderation-photo-small');
  await button(desk, 'Reject').click();
  await radio(desk, 'Explicit content').click();
  await inspect(desk, 'moderation-decision-small');
  await sheetButton(desk, 'Reject').click();
  await see(page, 'A photo was removed');
  await see(page, 'Reason: Explicit content');
  await button(page, 'I understand').click();

  await report(member, 'harassment');
  await openCase(desk, 'Reports', 'Walter');
  await inspect(desk, 'moderation-report-small');
  await decideAgainst(desk, 'Warn');
  await see(page, 'A warning from our moderators');
  await see(page, 'Reason: Harassment');
  await inspect(page, 'warning');
  await button(page, 'I understand').click();
  await until(async () => (await accountOf(member)).notices.length === 0);
});

test('an approved photo is taken down from the report about it, which is then decided', async () => {
  const member = await app.server.join({ displayName: 'Tara', photoCount: 2, approvePhotos: true });
  const page = await app.open({ member });
  await report(member, 'explicit_content');
  const desk = await openConsole();
  await openCase(desk, 'Reports', 'Tara');
  await button(desk, 'Take down: Photo 2 of 2').click();
  await sheetButton(desk, 'Take down').click();
  await see(desk, 'No longer on the profile');
  await inspect(desk, 'moderation-take-down');

  await see(page, 'A photo was removed');
  const { photos } = await accountOf(member);
  assert.deepEqual(
    photos.map(({ moderation }) => moderation),
    ['ok', 'removed']
  );
  await decideAgainst(desk, 'Warn');
  await see(desk, 'Member warned.');
});

test('a ban is found by its address and lifted, and the member is back', async () => {
  const { member, page } = await openAs('Lena');
  await report(member, 'scam');
  const desk = await openConsole({ viewport: SMALL_PHONE });
  await openCase(desk, 'Reports', 'Lena');
  await decideAgainst(desk, 'Ban');
  await see(page, 'Your account is banned');

  await button(desk, 'Suspensions and bans').click();
  await row(desk, 'Lift: Lena').waitFor();
  await inspect(desk, 'moderation-sanctions-small');
  await field(desk, 'E-mail or phone number').fill('nobody@example.com');
  await button(desk, 'Search').click();
  await see(desk, 'That address is not suspended or banned');
  await field(desk, 'E-mail or phone number').fill(member.email);
  await button(desk, 'Search').click();
  await row(desk, 'Lift: Lena').click();
  await inspect(desk, 'moderation-lift-small');
  await sheetButton(desk, 'Lift').click();
  await see(desk, 'That address is not suspended or banned');

  await returnToApp(page);
  await page.getByRole('tablist').waitFor();
});

test('a suspended member sees why at once, and is let back in after seven days', async () => {
  const { member, page } = await openAs('Susana');
  await report(member, 'scam');
  const desk = await openConsole();
  await openCase(desk, 'Reports', 'Susana');
  await decideAgainst(desk, 'Suspend');
  await see(page, 'Your account is suspended');
  await see(page, 'Reason: Scam');
  assert.equal(await page.getByRole('tab').count(), 0);
  await inspect(page, 'suspended');

  app.server.clock.advance(SUSPENSION_LENGTH);
  await returnToApp(page);
  await page.getByRole('tablist').waitFor();
});

test('a banned member can still delete their account, and a second moderator is told', async () => {
  const { member, page } = await openAs('Boris');
  await report(member, 'underage');
  const desk = await openConsole();
  const mia = await app.open({ member: await app.server.join({ email: 'mia@example.com' }) });
  await openTab(mia, 'Profile');
  await row(mia, 'Moderation').click();
  for (const moderator of [desk, mia]) await openCase(moderator, 'Reports', 'Boris');

  await decideAgainst(desk, 'Ban');
  await see(page, 'Your account is banned');
  await button(mia, 'Dismiss').click();
  await see(mia, 'Another moderator has already decided this.');
  await see(mia, 'Nothing is waiting');

  await button(page, 'Delete account').click();
  await sheetButton(page, 'Delete for good').click();
  await button(page, 'Continue with e-mail').waitFor();
});

test('a moderator without a profile lands on the console and can sign out', async () => {
  const desk = await app.open({ member: await app.server.signIn('leaving@example.com') });
  await desk.getByRole('heading', { name: 'Moderation' }).waitFor();
  await button(desk, 'Sign out').click();
  await button(desk, 'Continue with e-mail').waitFor();
});
