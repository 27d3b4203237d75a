import assert from 'node:assert/strict';
import { test } from 'node:test';

import { couple, inChat, openChat, write } from './chatPage.js';
import { appForTests, SMALL_PHONE } from './support/app.js';
import {
  assertAccessible,
  button,
  cutOffApi,
  goOffline,
  goOnline,
  screenshot,
  see,
} from './support/page.js';
import { plainPhoto } from '../server/testing/apiClient.js';

const app = appForTests();

/** Reloads the page with a socket that loses each `message:send` while `line.broken` is set. */
async function withBrokenLine(page) {
  const line = { broken: true, lost: 0 };
  await page.routeWebSocket(/socket\.io/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => {
      if (line.broken && frame.includes('message:send')) line.lost += 1;
      else server.send(frame);
    });
  });
  await page.reload();
  return line;
}

test('a message written offline shows as sending, and is delivered on reconnecting', async () => {
  const { ana, bruno, stored } = await couple(app.server);
  const anaPage = await openChat(await app.open({ member: ana }), 'Bruno');
  const brunoPage = await openChat(await app.open({ member: bruno }), 'Ana');
  await goOffline(anaPage);
  await write(anaPage, 'In the tunnel');
  await inChat(anaPage, 'Sending').waitFor();
  await write(brunoPage, 'Are you there?');
  await inChat(brunoPage, 'Sent').waitFor();
  assert.equal((await stored()).length, 1);

  await goOnline(anaPage);
  await inChat(brunoPage, 'In the tunnel').waitFor();
  await inChat(anaPage, 'Are you there?').waitFor();
  await inChat(anaPage, 'Read').waitFor();
  assert.equal(await inChat(anaPage, 'In the tunnel').count(), 1);
});

test('after three retries a message shows as failed, and Retry delivers it', async () => {
  const { ana, stored } = await couple(app.server);
  const page = await app.open({ member: ana, viewport: SMALL_PHONE });
  const line = await withBrokenLine(page);
  await write(await openChat(page, 'Bruno'), 'Hello?');
  await inChat(page, 'Failed').waitFor({ timeout: 90_000 });
  assert.equal(line.lost, 4);
  await assertAccessible(page);
  await screenshot(page, 'chat-failed');

  line.broken = false;
  await button(page, 'Retry sending').click();
  await inChat(page, 'Sent').waitFor();
  assert.deepEqual(
    (await stored()).map(({ body }) => body),
    ['Hello?']
  );
});

test('an unsent photo survives a reload, and arrives hidden until tapped', async () => {
  const { ana, bruno } = await couple(app.server);
  const page = await openChat(await app.open({ member: ana }), 'Bruno');
  await goOffline(page);
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const buffer = await plainPhoto('teal', 1600, 1200);
  await (await choosing).setFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });
  await button(page, 'Send photo').click();
  await see(page, 'Sending');
  await button(page, 'Send photo').waitFor({ state: 'detached' });

  const reconnect = await cutOffApi(page);
  await goOnline(page);
  await page.reload();
  await reconnect();
  const brunoPage = await openChat(await app.open({ member: bruno }), 'Ana');
  await button(brunoPage, 'Tap to see photo').click();
  await button(brunoPage, 'Open photo').locator('img').waitFor();
  await assertAccessible(brunoPage);
  await screenshot(brunoPage, 'chat-photo');
  await button(brunoPage, 'Open photo').click();
  await brunoPage.getByRole('dialog').getByRole('img', { name: 'Photo' }).waitFor();
});
