import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inspect, openSettings, radio, row, sheetButton } from './accountPage.js';
import { foundTown, savedSwipes, seeCard, topCard, until } from './deckPage.js';
import { appForTests, SMALL_PHONE } from './support/app.js';
import { button, cutOffApi, field, see } from './support/page.js';

const app = appForTests();
const NOTE = 'What happened? (optional)';

test('a report for fake identity gives a toast, and is open in the moderator’s queue', async () => {
  const { viewer, order, device } = await foundTown(app.server, 2);
  const page = await app.open(device);
  await seeCard(page, order[0]);
  await row(page, 'Report').click();
  assert.equal(await button(page, 'Send report').isDisabled(), true);
  await radio(page, 'Fake identity').click();
  await field(page, NOTE).fill('These are photos of an actor.');
  await inspect(page, 'report');
  await button(page, 'Send report').click();
  await see(page, 'Report sent.');
  await inspect(page, 'report-sent');
  await button(page, 'Not now').click();
  await seeCard(page, order[1]);
  await until(async () => (await savedSwipes(app.server, viewer))[0]?.action === 'pass');

  const desk = await app.open({ member: await app.server.moderator() });
  const report = row(desk, `${order[0]}.*Fake identity.*Open`);
  await report.waitFor();
  await inspect(desk, 'moderation-reports');
  await report.click();
  await see(desk, 'These are photos of an actor.');
  await button(desk, 'Dismiss').click();
  await see(desk, 'Nothing is waiting');
});

test('a past match can be reported, and the note outlives every mishap', async () => {
  const { viewer, people, device } = await foundTown(app.server, 1);
  await viewer.delete(`/matches/${await app.server.match(viewer, people.get('Person 1'))}`);
  const page = await app.open({ ...device, viewport: SMALL_PHONE });
  await openSettings(page);
  await row(page, 'Report a past match').click();
  await button(page, 'Report Person 1').click();
  await radio(page, 'Scam').click();

  await field(page, NOTE).fill('x'.repeat(501));
  await page.getByRole('alert').getByText('500').waitFor();
  assert.equal(await button(page, 'Send report').isDisabled(), true);
  await field(page, NOTE).fill('Asked me for money.');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  const restoreApi = await cutOffApi(page);
  await button(page, 'Send report').click();
  await see(page, 'We can’t reach the server.');
  await inspect(page, 'report-small');
  await restoreApi();
  await button(page, 'Send report').click();
  await see(page, 'Report sent.');

  const { body } = await (await app.server.moderator()).get('/moderation/reports');
  const { reason, note } = body.items.find(({ userId }) => userId === people.get('Person 1').id);
  assert.deepEqual([reason, note], ['scam', 'Asked me for money.']);
});

test('a report from the details closes them and passes the card', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 2);
  await people.get(order[1]).swipe(viewer);
  const page = await app.open(device);
  await topCard(page, order[0])
    .getByRole('button', { name: /in common/ })
    .click();
  await sheetButton(page, 'Report').click();
  await radio(page, 'Other').click();
  await button(page, 'Send report').click();
  await button(page, 'Not now').click();
  await seeCard(page, order[1]);
  await page.getByRole('tab', { name: 'Likes, 1 new' }).waitFor();
  assert.equal(await page.getByRole('dialog').count(), 0);
  await inspect(page, 'after-report');
});
