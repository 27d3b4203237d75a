import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decide, dialog, openTab, savedSwipes, until } from './deckPage.js';
import { appForTests, LISBON } from './support/app.js';
import { assertAccessible, button, screenshot, see } from './support/page.js';

const app = appForTests();

test('A likes B, then B likes A: the Match modal appears and both see the match in their chats', async () => {
  const ana = await app.server.join({ displayName: 'Ana' });
  const bruno = await app.server.join({ displayName: 'Bruno' });
  const anaPage = await app.open({ member: ana, geolocation: LISBON });
  const brunoPage = await app.open({ member: bruno, geolocation: LISBON });

  await decide(anaPage, 'Like', 'Bruno');
  await until(async () => (await savedSwipes(app.server, ana)).length === 1);
  await openTab(anaPage, 'Chats');
  await see(anaPage, 'No matches yet');
  await assertAccessible(anaPage);
  assert.equal(await dialog(anaPage, 'It’s a match!').count(), 0);

  await decide(brunoPage, 'Like', 'Ana');
  for (const [page, other] of [
    [brunoPage, 'Ana'],
    [anaPage, 'Bruno'],
  ]) {
    await see(page, `You and ${other} like each other.`);
    await assertAccessible(page);
    await button(page, 'Keep browsing').click();
    await openTab(page, 'Chats');
    const row = page.getByRole('button', { name: new RegExp(`^${other} .*Matched`) });
    await row.waitFor();
    await assertAccessible(page);
    await screenshot(page, 'chats');
    await row.click();
    await button(page, `About ${other}`).click();
    await dialog(page, `About ${other}`).waitFor();
    assert.equal(await button(page, 'Like').count(), 0);
  }
});
