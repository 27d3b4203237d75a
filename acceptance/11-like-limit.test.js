import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  decide,
  dialog,
  dragCard,
  foundTown,
  recordSwipes,
  returnToApp,
  savedSwipes,
  seeCard,
  spendLikes,
  until,
} from './deckPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, screenshot, see } from './support/page.js';
import { buy } from './vipPage.js';
import { FREE_LIKES, LIKE_WINDOW } from '../rules/matching/likeAllowance.js';

const app = appForTests();

const likesOf = async (member) =>
  (await savedSwipes(app.server, member)).filter(({ action }) => action === 'like').length;

test('like 51 shows "Out of likes", is not saved, and leaves its card until likes return', async () => {
  const { viewer, order, device } = await foundTown(app.server, 4);
  await spendLikes(app.server, viewer, FREE_LIKES - 1);
  const page = await app.open(device);
  const answered = recordSwipes(page);
  await see(page, '1 like left');

  await decide(page, 'Like', order[0], order[1]);
  await dialog(page, 'Out of likes').waitFor();
  await see(page, /Likes start coming back (today|tomorrow) at \d/);
  await assertAccessible(page);
  await screenshot(page, 'out-of-likes');
  await button(page, 'Keep browsing').click();

  await dragCard(page, 180);
  await page.mouse.up();
  await button(page, 'Keep browsing').click();
  await decide(page, 'Pass', order[1]);
  await until(() => answered.length === 2);
  assert.equal(await likesOf(viewer), FREE_LIKES);

  app.server.clock.advance(LIKE_WINDOW);
  await returnToApp(page);
  await page.getByText('No likes left').waitFor({ state: 'detached' });
  await decide(page, 'Like', order[2]);
  await until(async () => (await likesOf(viewer)) === FREE_LIKES + 1);
});

test('when the likes went on another device, the server refuses like 51 and its card comes back', async () => {
  const { viewer, order, device } = await foundTown(app.server, 2);
  const page = await app.open(device);
  const answered = recordSwipes(page);
  await seeCard(page, order[0]);
  await spendLikes(app.server, viewer, FREE_LIKES);

  await decide(page, 'Like', order[0]);
  await see(page, 'Your last like wasn’t sent');
  await see(page, /Likes start coming back/);
  await button(page, 'Keep browsing').click();

  await seeCard(page, order[0]);
  assert.deepEqual(
    answered.map(({ status }) => status),
    [403]
  );
  assert.equal(await likesOf(viewer), FREE_LIKES);
});

test('"Out of likes" leads to the Paywall, and a VIP likes on', async () => {
  const { viewer, order, device } = await foundTown(app.server, 2);
  await spendLikes(app.server, viewer, FREE_LIKES);
  const page = await app.open(device);
  await see(page, 'No likes left');
  await decide(page, 'Like', order[0]);
  await button(page, 'Get unlimited likes').click();
  await buy(page);
  await decide(page, 'Like', order[0]);
  await until(async () => (await likesOf(viewer)) === FREE_LIKES + 1);
});
