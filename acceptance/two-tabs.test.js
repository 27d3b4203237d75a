import assert from 'node:assert/strict';
import { test } from 'node:test';

import { couple, inChat, openChat, write } from './chatPage.js';
import { decide, foundTown, savedSwipes, seeCard, until } from './deckPage.js';
import { appForTests } from './support/app.js';
import { button, see } from './support/page.js';

const app = appForTests();

const ELSEWHERE = 'The app is open in another tab';

async function openTabBeside(page) {
  const tab = await page.context().newPage();
  await tab.goto(app.server.url);
  await see(page, ELSEWHERE);
  return tab;
}

test('swipes queued in two tabs are all saved', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 3);
  const first = await app.open(device);
  await seeCard(first, order[0]);
  await first.context().route(/\/swipes/, (route) => route.abort());
  await decide(first, 'Like', order[0]);

  const second = await openTabBeside(first);
  await decide(second, 'Like', order[1]);
  await seeCard(second, order[2]);
  await second.close();

  await first.context().unrouteAll();
  await button(first, 'Use it here').click();
  await until(async () => (await savedSwipes(app.server, viewer)).length === 2);
  assert.deepEqual(
    new Set((await savedSwipes(app.server, viewer)).map(({ toId }) => toId)),
    new Set(order.slice(0, 2).map((name) => people.get(name).id))
  );
});

test('messages left unsent in two tabs are all delivered, in order', async () => {
  const { ana, stored } = await couple(app.server);
  const first = await app.open({ member: ana });
  const line = { broken: true };
  await first.context().routeWebSocket(/socket\.io/, (socket) => {
    if (!line.broken) socket.connectToServer();
  });
  await first.reload();
  await write(await openChat(first, 'Bruno'), 'From the first tab');
  await inChat(first, 'Sending').waitFor();

  const second = await openChat(await openTabBeside(first), 'Bruno');
  await inChat(second, 'From the first tab').waitFor();
  await write(second, 'From the second tab');
  await inChat(second, 'From the second tab').waitFor();

  line.broken = false;
  await button(first, 'Use it here').click();
  await see(second, ELSEWHERE);
  await until(async () => (await stored()).length === 2);
  assert.deepEqual(
    (await stored()).map(({ body }) => body),
    ['From the first tab', 'From the second tab']
  );
});
