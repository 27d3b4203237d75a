import { test } from 'node:test';

import { openSettings, radio, row } from './accountPage.js';
import { foundTown, openTab } from './deckPage.js';
import { closeSheet, LONG_NAME, tourForTests, WORDY } from './screenTour.js';
import { button, field, see } from './support/page.js';
import { must } from '../server/testing/apiClient.js';

const { app, open, look, portray } = tourForTests({ env: { SANDBOX_STORE: 'off' } });

const goBack = (page) => button(page, 'Back').click();

async function decideOnReport(member, decision) {
  const [reporter, moderator] = [await app.server.join(), await app.server.moderator()];
  must(await reporter.post('/reports', { userId: member.id, reason: 'harassment' }));
  const { items } = must(await moderator.get('/moderation/reports'));
  const { id } = items.find(({ userId }) => userId === member.id);
  must(await moderator.post(`/moderation/reports/${id}`, { decision }));
}

test('the profile, its editor, and the Paywall with the store off', async () => {
  const { viewer, device } = await foundTown(app.server, 0, {
    viewer: { ...WORDY, verified: false },
  });
  await portray(viewer);
  const page = await open(device);
  await openTab(page, 'Profile');
  await look(page, 'profile');
  await page.getByText('Here for').scrollIntoViewIfNeeded();
  await look(page, 'profile-facts');
  await row(page, 'Upgrade').click();
  await see(page, 'VIP is not on sale.');
  await button(page, 'Restore').waitFor();
  await look(page, 'paywall-store-off');
  await goBack(page);
  await button(page, 'Edit profile').click();
  await look(page, 'editor');
  await field(page, 'About you (optional)').fill(`${WORDY.bio}!`);
  await look(page, 'editor-bio');
  await goBack(page);
  await look(page, 'editor-discard');
});

test('Settings and the pages under it', async () => {
  const { viewer, people, device } = await foundTown(app.server, 1, { person: () => WORDY });
  const person = people.get(LONG_NAME);
  await app.server.match(viewer, person);
  must(await viewer.post('/blocks', { userId: person.id }));
  const page = await open(device);
  await openSettings(page);
  await look(page, 'settings');

  await row(page, 'Blocked people').click();
  await button(page, `Unblock ${LONG_NAME}`).waitFor();
  await look(page, 'blocked');
  await button(page, `Unblock ${LONG_NAME}`).click();
  await look(page, 'unblock');
  await button(page, 'Unblock').click();
  await see(page, 'Nobody is blocked');
  await look(page, 'blocked-none');
  await goBack(page);

  await row(page, 'Report a past match').click();
  await button(page, `Report ${LONG_NAME}`).waitFor();
  await look(page, 'past-matches');
  await button(page, `Report ${LONG_NAME}`).click();
  await radio(page, 'Scam').click();
  await button(page, 'Send report').click();
  await button(page, 'Not now').waitFor();
  await look(page, 'block-offer');
  await button(page, 'Not now').click();
  await goBack(page);

  await row(page, 'Safety rules').click();
  await look(page, 'safety-rules');
  await goBack(page);
  await button(page, 'Sign out').click();
  await look(page, 'sign-out');
  await closeSheet(page);
  await button(page, 'Delete account').click();
  await look(page, 'delete-account');
});

test('a warning, a suspension and a ban', async () => {
  for (const [decision, words] of [
    ['warn', 'A warning from our moderators'],
    ['suspend', 'Your account is suspended'],
    ['ban', 'Your account is banned'],
  ]) {
    const member = await app.server.join();
    await decideOnReport(member, decision);
    const page = await open({ member });
    await see(page, words);
    await look(page, decision);
  }
});
