import assert from 'node:assert/strict';
import { test } from 'node:test';

import { couple, inChat, openChat, write } from './chatPage.js';
import { appForTests, SMALL_PHONE } from './support/app.js';
import { assertAccessible, button, screenshot, see } from './support/page.js';
import { must } from '../server/testing/apiClient.js';

const app = appForTests();

test('with verification pending, Send is disabled with an explanation until approval', async () => {
  const { ana, bruno } = await couple(app.server, { anaVerified: false });
  const anaPage = await openChat(await app.open({ member: ana, viewport: SMALL_PHONE }), 'Bruno');
  const brunoPage = await openChat(await app.open({ member: bruno }), 'Ana');
  await see(anaPage, 'Verify your age to start chatting.');

  must(await ana.post('/verification', { selfieKey: must(await ana.upload()).storageKey }));
  await anaPage.reload();
  await openChat(anaPage, 'Bruno');
  await see(anaPage, 'Your age verification is pending.');
  await see(brunoPage, 'Ana hasn’t been verified yet.');
  for (const page of [anaPage, brunoPage]) {
    assert.ok(await button(page, 'Send').isDisabled());
    assert.ok(await button(page, 'Add a photo').isDisabled());
  }
  await assertAccessible(anaPage);
  await screenshot(anaPage, 'chat-unverified');

  const moderator = await app.server.moderator();
  const [{ id }] = must(await moderator.get('/moderation/verifications')).items;
  must(await moderator.post(`/moderation/verifications/${id}`, { decision: 'approve' }));
  await write(anaPage, 'Verified at last');
  await write(brunoPage, 'Welcome');
  await inChat(brunoPage, 'Verified at last').waitFor();
  await inChat(anaPage, 'Welcome').waitFor();
});
