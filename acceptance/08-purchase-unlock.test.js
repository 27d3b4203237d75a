import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openTab } from './deckPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, screenshot, see } from './support/page.js';
import { admiredIn, buy, hiddenCards } from './vipPage.js';

const app = appForTests();

async function openPaywall(device) {
  const page = await app.open(device);
  await openTab(page, 'Likes');
  await hiddenCards(page).first().click();
  await button(page, 'Restore').waitFor();
  return page;
}

test('buying VIP clears the cards and unlocks the filters, and Restore does so on a second device', async () => {
  const { viewer, device } = await admiredIn(app.server, 3);
  const first = await openPaywall(device);
  const second = await openPaywall({ ...device, member: await app.server.signIn(viewer.email) });

  await buy(first);
  await see(first, 'Welcome to VIP');
  await button(second, 'Restore').click();
  await see(second, 'Your VIP is restored');

  for (const page of [first, second]) {
    await see(page, 'Person 3,');
    assert.equal(await hiddenCards(page).count(), 0);
    await assertAccessible(page);
    await screenshot(page, 'likes-vip');
    await openTab(page, 'Discover');
    await button(page, 'Filters').click();
    await button(page, 'Interests Any').waitFor();
    assert.equal(await page.getByRole('button', { name: /VIP only/ }).count(), 0);
  }
});

test('a cancel, a refusal or an empty restore leaves the member free; a lost answer is paid once', async () => {
  const { viewer, device } = await admiredIn(app.server, 1);
  const me = async () => (await viewer.get('/me')).body.user;
  const page = await openPaywall(device);

  await buy(page, 'Cancel');
  await buy(page, 'Simulate a refused payment');
  await see(page, 'The store refused the payment');
  await button(page, 'Restore').click();
  await see(page, 'There is no current purchase to restore.');
  assert.equal((await me()).isVip, false);

  const loseAnswer = async (route) => route.fetch().then(() => route.abort());
  await page.route('**/billing/purchase', loseAnswer, { times: 1 });
  await buy(page);
  await see(page, 'Check your connection and try again');
  const { vipUntil } = await me();
  assert.ok(vipUntil);
  await buy(page);
  await see(page, 'Person 1,');
  assert.equal((await me()).vipUntil, vipUntil);
});
