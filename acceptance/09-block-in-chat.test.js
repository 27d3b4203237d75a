import assert from 'node:assert/strict';
import { test } from 'node:test';

import { couple, inChat, openChat, write } from './chatPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, screenshot, see, storedOnDevice } from './support/page.js';

const app = appForTests();

for (const action of ['Block', 'Unmatch']) {
  test(`${action} makes the chat disappear for both, and a report stays possible`, async () => {
    const { ana, bruno } = await couple(app.server);
    const anaPage = await openChat(await app.open({ member: ana }), 'Bruno');
    const brunoPage = await openChat(await app.open({ member: bruno }), 'Ana');
    await write(brunoPage, 'Something private');
    await inChat(anaPage, 'Something private').waitFor();

    await button(anaPage, 'Chat options').click();
    await assertAccessible(anaPage);
    await screenshot(anaPage, 'chat-menu');
    await button(anaPage, action).click();
    await button(anaPage.getByRole('dialog', { name: `${action} Bruno?` }), action).click();
    await see(anaPage, 'No matches yet');

    await see(brunoPage, 'This chat has ended');
    assert.ok(await button(brunoPage, 'Report').isEnabled());
    await assertAccessible(brunoPage);
    await button(brunoPage, 'Back to chats').click();
    await see(brunoPage, 'No matches yet');
    const saved = Object.keys(await storedOnDevice(brunoPage));
    assert.deepEqual(
      saved.filter((key) => key.startsWith('chat:')),
      []
    );
  });
}

test('a chat that ended while the app was away leaves the device', async () => {
  const { ana, bruno, matchId } = await couple(app.server);
  const page = await openChat(await app.open({ member: ana }), 'Bruno');
  await write(page, 'Hello');
  await inChat(page, 'Sent').waitFor();
  await page.waitForFunction((key) => key in localStorage, `chat:${matchId}`);
  await page.goto('about:blank');
  await bruno.post('/blocks', { userId: ana.id });
  await page.goto(app.server.url);
  await page.waitForFunction((key) => !(key in localStorage), `chat:${matchId}`);
});
