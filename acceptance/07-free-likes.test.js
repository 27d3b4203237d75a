import assert from 'node:assert/strict';
import { test } from 'node:test';

import { foundTown, openTab, until } from './deckPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, screenshot, see } from './support/page.js';
import { hiddenCards } from './vipPage.js';

const app = appForTests();

function recordTraffic(page) {
  const traffic = { likes: [], decks: [], frames: [] };
  page.on('requestfinished', async (request) => {
    const list = { '/likes': traffic.likes, '/discover': traffic.decks }[
      new URL(request.url()).pathname
    ];
    // The page may close before the body is read.
    if (list)
      await request
        .response()
        .then((response) => response.json())
        .then(
          (body) => list.push(body),
          () => {}
        );
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => traffic.frames.push(String(payload)))
  );
  return traffic;
}

test('a free member with 3 likes sees "3" and blurred cards, which open the Paywall', async () => {
  const { viewer, people, device } = await foundTown(app.server, 4);
  const admirers = [...people.values()].slice(0, 3);
  const deckBefore = (await viewer.get('/discover')).body.cards;
  const page = await app.open(device);
  await openTab(page, 'Likes');
  await see(page, 'No likes waiting');
  await assertAccessible(page);

  const traffic = recordTraffic(page);
  await page.reload();
  await openTab(page, 'Likes');
  await until(() => traffic.frames.some((frame) => frame.startsWith('40')));
  for (const admirer of admirers) await admirer.swipe(viewer, 'like');
  await see(page, '3 people like you');
  assert.equal(await hiddenCards(page).count(), 3);
  await assertAccessible(page);
  await screenshot(page, 'likes-free');

  await hiddenCards(page).first().click();
  await page.getByRole('button', { name: /^Buy for/ }).waitFor();
  await assertAccessible(page);
  await screenshot(page, 'paywall');

  traffic.decks.length = 0;
  await page.reload();
  await until(() => traffic.decks.some(({ cards }) => cards.length === 4));
  assert.deepEqual(traffic.decks.find(({ cards }) => cards.length === 4).cards, deckBefore);
  assert.ok(traffic.likes.some(({ count }) => count === 3));
  for (const { count, ...rest } of traffic.likes) assert.deepEqual(rest, { cards: [], next: null });
  const events = traffic.frames.filter((frame) => frame.startsWith('42'));
  assert.deepEqual(new Set(events), new Set(['42["likes:changed"]']));
});
