import assert from 'node:assert/strict';
import { test } from 'node:test';

import { decide, foundTown, seeCard, spendLikes, topCard } from './deckPage.js';
import { closeSheet, LONG_NAME, tourForTests, WORDY } from './screenTour.js';
import { button, field, goOffline, see } from './support/page.js';
import { FREE_LIKES } from '../rules/matching/likeAllowance.js';

const { app, open, look, portray } = tourForTests();

async function wordyTown(viewer) {
  const town = await foundTown(app.server, 1, { viewer, person: () => WORDY });
  const [person] = town.people.values();
  await portray(town.viewer, person);
  return { ...town, person };
}

test('a card, its details, reporting and the match', async () => {
  const { viewer, person, device } = await wordyTown();
  await person.swipe(viewer);
  const page = await open(device);
  await topCard(page)
    .getByRole('img', { name: /photo 1/ })
    .waitFor();
  await look(page, 'deck');
  await button(page, 'Filters').click();
  await see(page, '1 person fits');
  await look(page, 'filters');
  await page.getByRole('button', { name: /^Verified only/ }).scrollIntoViewIfNeeded();
  await look(page, 'filters-locked');
  await closeSheet(page);

  const topOf = async (text) => (await page.getByText(text).boundingBox()).y;
  await page.getByText('% in common').first().click();
  await look(page, 'details-score');
  assert.ok((await topOf('50% of the score')) < (await topOf(WORDY.bio)));
  await closeSheet(page);
  await button(page, 'View profile').click();
  await look(page, 'details');
  assert.ok((await topOf(WORDY.bio)) < (await topOf('50% of the score')));
  await button(page, 'Block').click();
  await look(page, 'details-block');
  await closeSheet(page);
  await button(page.getByRole('dialog'), 'Report').click();
  await see(page, `Report ${LONG_NAME}`);
  await look(page, 'report');
  await field(page, 'What happened? (optional)').fill('They asked me for money.');
  await closeSheet(page);
  await look(page, 'report-discard');
  await button(page, 'Discard').click();

  await button(page.getByRole('dialog'), 'Like').click();
  await see(page, 'It’s a match!');
  await look(page, 'match');
  await button(page, 'Keep browsing').click();
  await see(page, 'No one new nearby');
  await look(page, 'deck-empty');
});

test('the deck without permission, likes or a network', async () => {
  const { viewer } = await wordyTown();
  await spendLikes(app.server, viewer, FREE_LIKES);
  const page = await open({ member: viewer });
  await see(page, 'No likes left');
  await look(page, 'deck-location-banner');
  await button(page, 'Allow location').click();
  await see(page, 'We couldn’t locate you');
  await look(page, 'not-located');
  await closeSheet(page);
  await decide(page, 'Like', LONG_NAME);
  await see(page, 'Out of likes');
  await look(page, 'out-of-likes');
  await closeSheet(page);
  await goOffline(page);
  await see(page, 'You’re offline');
  await look(page, 'deck-offline-card');
  await decide(page, 'Pass', LONG_NAME);
  await see(page, 'No more cards while you’re offline');
  await page.getByText(LONG_NAME, { exact: true }).waitFor({ state: 'detached' });
  await look(page, 'deck-offline');
});

test('the deck with no place, nobody near, or a failing server', async () => {
  const lost = await open({ member: await app.server.join({ location: null }) });
  await see(lost, 'Where should we look?');
  await look(lost, 'deck-no-location');

  const { location, device } = await foundTown(app.server, 0);
  await app.server.join({ location: { ...location, lat: 1 } });
  const page = await open(device);
  await see(page, 'The nearest new people');
  await look(page, 'deck-widen');
  await page.route(/\/discover/, (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'server_error' } } })
  );
  await page.getByRole('button', { name: /^Widen/ }).click();
  await see(page, 'Finding people near you');
  await look(page, 'deck-loading');
  await see(page, 'We couldn’t load people nearby');
  await look(page, 'deck-error');
});

test('a VIP’s boost and filters', async () => {
  const page = await open((await wordyTown({ vip: true })).device);
  await seeCard(page);
  await button(page, 'Boost').click();
  await look(page, 'boost');
  await button(page, 'Start boost').click();
  const running = page.getByRole('button', { name: /^Boost, / });
  await running.waitFor();
  await look(page, 'boost-running');
  await running.click();
  await look(page, 'boost-used');
  await closeSheet(page);
  await button(page, 'Filters').click();
  await page.getByRole('button', { name: /^Verified only/ }).click();
  await look(page, 'filter-verified');
});
