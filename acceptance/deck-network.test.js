import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import {
  decide,
  dialog,
  foundTown,
  openTab,
  recordSwipes,
  savedSwipes,
  seeCard,
  spendLikes,
  until,
} from './deckPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, cutOffApi, goOffline, goOnline, see } from './support/page.js';
import { FREE_LIKES } from '../rules/matching/likeAllowance.js';

const app = appForTests();

/** Runs in the page: swipes ten times a second, and returns who was on top each time. */
async function swipeFast(count) {
  const seen = [];
  for (let turn = 0; turn < count; turn += 1) {
    const top = document.querySelector('[role="group"]:not([aria-hidden="true"])');
    seen.push(top?.getAttribute('aria-label').replace('’s card', '') ?? null);
    document.querySelector(`[aria-label="${turn % 3 ? 'Pass' : 'Like'}"]`).click();
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  return seen;
}

test('100 fast swipes over a link with 300 ms of delay: none repeated, skipped or waited for', async () => {
  const { viewer, people, device } = await foundTown(app.server, 110);
  // All are alike, so the ranking is by id.
  const ranking = [...people].sort(([, a], [, b]) => (a.id < b.id ? -1 : 1)).slice(0, 100);
  const page = await app.open(device);
  const answered = recordSwipes(page);
  await seeCard(page, ranking[0][0]);
  await page.route(/\/(swipes|discover|media)/, async (route) => {
    await pause(300);
    await route.continue();
  });

  const seen = await page.evaluate(swipeFast, 100);

  assert.deepEqual(
    seen,
    ranking.map(([name]) => name)
  );
  await until(() => answered.length === 100);
  assert.deepEqual(
    answered.map(({ toId }) => toId),
    ranking.map(([, { id }]) => id)
  );
  assert.equal((await savedSwipes(app.server, viewer)).length, 100);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('offline swipes survive a restart, replay in order, and refused likes return with one notice', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 7);
  const idOf = (place) => people.get(order[place]).id;
  await people.get(order[1]).swipe(viewer, 'like');
  const page = await app.open(device);
  const answered = recordSwipes(page);
  await seeCard(page, order[0]);

  await goOffline(page);
  await see(page, 'You’re offline');
  await decide(page, 'Pass', order[0], order[1]);
  await button(page, 'Undo last pass').click();
  await decide(page, 'Like', order[1], order[2]);
  const reconnect = await cutOffApi(page);
  await goOnline(page);
  await page.reload();
  await see(page, 'Can’t reach the server');
  await decide(page, 'Like', order[3]);
  await decide(page, 'Pass', order[4]);
  await spendLikes(app.server, viewer, FREE_LIKES - 1);
  await reconnect();

  await see(page, `You and ${order[1]} like each other.`);
  await dialog(page, 'It’s a match!').getByRole('button', { name: 'Keep browsing' }).click();
  await see(page, '2 likes weren’t sent');
  await button(page, 'Keep browsing').click();
  assert.deepEqual(answered, [
    { action: 'pass', toId: idOf(0), status: 200 },
    { action: 'pass', toId: idOf(1), status: 200 },
    { action: 'undo', toId: undefined, status: 200 },
    { action: 'like', toId: idOf(1), status: 200 },
    { action: 'like', toId: idOf(2), status: 403 },
    { action: 'like', toId: idOf(3), status: 403 },
    { action: 'pass', toId: idOf(4), status: 200 },
  ]);
  await decide(page, 'Pass', order[2], order[3], order[5]);
});

test('a swipe in flight when the app is killed is sent again, and counts once', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 2);
  const page = await app.open(device);
  await page.route('**/swipes', (route) => route.fetch(), { times: 1 });
  await decide(page, 'Like', order[0]);
  await until(async () => (await savedSwipes(app.server, viewer)).length === 1);

  const answered = recordSwipes(page);
  await page.reload();
  await seeCard(page, order[1]);
  await until(() => answered.length === 1);
  assert.deepEqual(answered, [{ action: 'like', toId: people.get(order[0]).id, status: 200 }]);
  assert.equal((await viewer.get('/discover')).body.likesLeft, FREE_LIKES - 1);
});

test('matches made while away are shown on return, once each', async () => {
  const { viewer, people, device } = await foundTown(app.server, 2);
  for (const person of people.values()) {
    await viewer.swipe(person, 'like');
    await person.swipe(viewer, 'like');
  }
  const page = await app.open(device);
  await see(page, 'You and Person 1 like each other.');
  // The server does not hear that the second was shown.
  await page.route('**/seen', (route) => route.abort());
  await button(page, 'Keep browsing').click();
  await see(page, 'You and Person 2 like each other.');
  await button(page, 'Keep browsing').click();
  await page.unrouteAll();

  await page.reload();
  await until(async () => (await viewer.get('/matches/unseen')).body.matches.length === 0);
  await openTab(page, 'Chats');
  await page.getByRole('button', { name: /^Person 2 .*Matched/ }).waitFor();
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('running out of cards offline says so, and the deck fills on reconnecting', async () => {
  const { order, location, device } = await foundTown(app.server, 2);
  const page = await app.open(device);
  await seeCard(page, order[0]);
  await goOffline(page);
  await decide(page, 'Pass', ...order);
  await see(page, 'No more cards while you’re offline');
  await see(page, 'Your 2 swipes are kept on this device');
  await assertAccessible(page);

  await app.server.join({ displayName: 'Newcomer', location });
  await goOnline(page);
  await seeCard(page, 'Newcomer');
});

test('loading and a server error each look like themselves, never like an empty deck', async () => {
  const { viewer, order, device } = await foundTown(app.server, 1);
  const page = await app.open(device);
  await seeCard(page, order[0]);
  const { promise: failing, resolve: fail } = deferred();
  await page.route(/\/discover/, async (route) => {
    await failing;
    await route.fulfill({ status: 500, json: { error: { code: 'server_error' } } });
  });
  await viewer.put('/me/preferences', { ageMin: 18, ageMax: 98, maxKm: 50 });
  await page.reload();

  await see(page, 'Finding people near you');
  await assertAccessible(page);
  fail();
  await see(page, 'We couldn’t load people nearby');
  await see(page, 'Something went wrong on our side');
  await assertAccessible(page);

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await seeCard(page, order[0]);
});

function deferred() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}
