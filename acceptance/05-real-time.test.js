import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';

import { chatsTab, couple, inChat, openChat, rowOf, write } from './chatPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, field, screenshot, see } from './support/page.js';

const app = appForTests();

test('B sees A’s text within 2 seconds, and it becomes read when B opens the chat', async () => {
  const { ana, bruno } = await couple(app.server);
  const anaPage = await openChat(await app.open({ member: ana }), 'Bruno');
  const brunoPage = await app.open({ member: bruno });
  await chatsTab(brunoPage).click();
  await rowOf(brunoPage, 'Ana').waitFor();

  await write(anaPage, 'Coffee on Saturday?');
  await inChat(anaPage, 'Sent').waitFor();
  await brunoPage.getByRole('button', { name: /Coffee on Saturday\? 1 unread/ }).waitFor();
  await chatsTab(brunoPage).getByText('1', { exact: true }).waitFor();
  await assertAccessible(brunoPage);
  await screenshot(brunoPage, 'chats-unread');
  assert.equal(await inChat(anaPage, 'Read').count(), 0);

  await openChat(brunoPage, 'Ana');
  await inChat(anaPage, 'Read').waitFor();
  await field(brunoPage, 'Message').fill(
    'Yes! I know a place by the river with very good pastries.'
  );
  await brunoPage.keyboard.press('Enter');
  await inChat(brunoPage, 'Read').waitFor();
  await write(anaPage, 'See you at ten');
  await inChat(brunoPage, 'See you at ten').waitFor({ timeout: 2000 });
  await assertAccessible(anaPage);
  await screenshot(anaPage, 'chat');

  await button(brunoPage, 'Back').click();
  await brunoPage.getByRole('button', { name: /See you at ten$/ }).waitFor();
  await brunoPage.getByRole('tab', { name: 'Chats', exact: true }).waitFor();
});

test('a second device stays in step, and an overlong draft is explained and kept', async () => {
  const { ana } = await couple(app.server);
  const phone = await openChat(await app.open({ member: ana }), 'Bruno');
  const tablet = await openChat(await app.open({ member: ana }), 'Bruno');
  await write(phone, 'From my phone');
  await inChat(tablet, 'From my phone').waitFor();

  await field(phone, 'Message').fill('a'.repeat(1003));
  await phone.reload();
  await openChat(phone, 'Bruno');
  await see(phone, 'That’s 3 over the limit of 1000 characters.');
  assert.ok(await button(phone, 'Send').isDisabled());
});

test('scrolling up reaches the first message of a long chat', async () => {
  const { ana, bruno, matchId } = await couple(app.server);
  const socket = await bruno.connect();
  for (let number = 1; number <= 120; number += 1) {
    socket.emit('message:send', { id: randomUUID(), matchId, kind: 'text', body: `No. ${number}` });
    await once(socket, 'message:ack');
  }
  const page = await openChat(await app.open({ member: ana }), 'Bruno');
  await inChat(page, 'No. 120').waitFor();
  assert.equal(await inChat(page, 'No. 1').count(), 0);
  await page.waitForFunction(
    () => {
      const log = document.querySelector('[role=log]');
      log.scrollTop = log.scrollHeight;
      return /^No\. 1$/m.test(log.innerText);
    },
    null,
    { polling: 200 }
  );
});
