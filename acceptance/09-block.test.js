import assert from 'node:assert/strict';
import { test } from 'node:test';

import { inspect, offeredTo, openSettings, radio, row, sheetButton } from './accountPage.js';
import { foundTown, openTab, seeCard, topCard } from './deckPage.js';
import { appForTests } from './support/app.js';
import { button, see } from './support/page.js';

const app = appForTests();

async function openBoth(town) {
  const other = town.people.get('Person 1');
  return [other, await app.open(town.device), await app.open({ ...town.device, member: other })];
}

test('A blocks B: the chat disappears for both', async () => {
  const town = await foundTown(app.server, 1);
  await app.server.match(town.viewer, town.people.get('Person 1'));
  const [other, ...pages] = await openBoth(town);
  for (const page of pages) {
    await button(page, 'Keep browsing').click();
    await openTab(page, 'Chats');
  }
  await row(pages[0], 'Person 1').waitFor();
  await row(pages[1], 'Viewer').waitFor();

  await town.viewer.post('/blocks', { userId: other.id });
  for (const page of pages) await see(page, 'No matches yet');
});

test('A blocks B: neither appears in the other’s Discover, until A unblocks', async () => {
  const town = await foundTown(app.server, 1);
  const [other, page, otherPage] = await openBoth(town);
  await seeCard(page, 'Person 1');
  await seeCard(otherPage, 'Viewer');
  await openTab(otherPage, 'Chats');

  await row(page, 'Report').click();
  await radio(page, 'Harassment').click();
  await button(page, 'Send report').click();
  await sheetButton(page, 'Block').click();
  await see(page, 'Person 1 is blocked.');
  await see(page, 'No one new nearby');
  await openTab(otherPage, 'Discover');
  await see(otherPage, 'No one new nearby');
  assert.equal(await topCard(otherPage).count(), 0);
  assert.deepEqual([await offeredTo(town.viewer), await offeredTo(other)], [[], []]);

  await openSettings(page);
  await row(page, 'Blocked people').click();
  await button(page, 'Unblock Person 1').waitFor();
  await inspect(page, 'blocked-list');
  await button(page, 'Unblock Person 1').click();
  await sheetButton(page, 'Unblock').click();
  await see(page, 'Nobody is blocked');
  assert.deepEqual(await offeredTo(other), ['Viewer']);
});
