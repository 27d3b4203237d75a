import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { dialog, foundTown, openTab, returnToApp, seeCard, until } from './deckPage.js';
import { appForTests } from './support/app.js';
import {
  assertAccessible,
  button,
  field,
  screenshot,
  see,
  storedOnDevice,
} from './support/page.js';
import { admiredIn, buy, hiddenCards } from './vipPage.js';

const app = appForTests();
const VIP = { viewer: { vip: true } };

test('a VIP passes on one admirer and likes another back, which is a match', async () => {
  const { device } = await admiredIn(app.server, 3, VIP);
  const page = await app.open(device);
  await openTab(page, 'Likes');
  await button(page, 'Pass: Person 1').click();
  await see(page, '2 people like you');
  await button(page, 'Like back: Person 2').click();
  await button(page, 'Say hi').waitFor();
  await screenshot(page, 'match');
  await button(page, 'Say hi').click();
  await field(page, 'Message').waitFor();
  await button(page, 'Back').click();
  await see(page, '1 person likes you');

  await page.getByRole('button', { name: /Person 3, / }).click();
  await dialog(page, 'About Person 3').getByRole('button', { name: 'Block' }).click();
  await dialog(page, 'Block Person 3?').getByRole('button', { name: 'Block' }).click();
  await see(page, 'No likes waiting');
});

test('a locked filter leads to the Paywall and back, and then narrows the deck', async () => {
  const person = (number) => ({ intention: number === 3 ? 'casual' : 'long_term' });
  const { device } = await foundTown(app.server, 3, { person });
  const page = await app.open(device);
  await button(page, 'Filters').click();
  await button(page, 'Looking for, Any, VIP only').click();
  await buy(page);
  await button(page, 'Looking for Any').click();
  await page.getByRole('checkbox', { name: /casual/i }).click();
  await button(page, 'Done').click();
  await see(page, '1 person fits');
  await assertAccessible(page);
  await screenshot(page, 'filters-vip');
  await button(page, 'Show people').click();
  await seeCard(page, 'Person 3');
});

test('a boost counts down, and says when the next is due', async () => {
  const { device } = await foundTown(app.server, 1, VIP);
  const page = await app.open(device);
  await button(page, 'Boost').click();
  await button(page, 'Start boost').click();
  await page.getByRole('button', { name: /^Boost, .* left$/ }).click();
  await see(page, /^2\d:\d\d left$/);
  await see(page, 'Your next boost is ready on');
  assert.equal(await button(page, 'Start boost').count(), 0);
  await assertAccessible(page);
  await screenshot(page, 'boost');
});

// Last, because it moves the server's clock.
test('when VIP runs out, the device drops the clear cards and locks the filters', async () => {
  const { viewer, device } = await admiredIn(app.server, 2);
  await viewer.post('/billing/purchase', { planId: 'vip_week' });
  const page = await app.open(device);
  const cachesAdmirer = async () => (await storedOnDevice(page)).cache?.includes('Person 1');
  await openTab(page, 'Likes');
  await until(cachesAdmirer);

  app.server.clock.advance(7 * DAY);
  await returnToApp(page);
  await hiddenCards(page).nth(1).waitFor();
  await until(async () => !(await cachesAdmirer()));
  await openTab(page, 'Discover');
  await button(page, 'Filters').click();
  await button(page, 'Verified only, Any, VIP only').waitFor();
  await assertAccessible(page);
});
