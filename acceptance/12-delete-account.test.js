import assert from 'node:assert/strict';
import { test } from 'node:test';

import { accountOf, inspect, offeredTo, openSettings } from './accountPage.js';
import { foundTown, until } from './deckPage.js';
import { appForTests } from './support/app.js';
import { button, see, storedOnDevice } from './support/page.js';
import { statusOf } from '../rules/standing.js';

const app = appForTests();

test('confirming deletion signs the member out, marks them deleting and hides them from Discover', async () => {
  const { viewer, people, device } = await foundTown(app.server, 1);
  const neighbour = people.get('Person 1');
  const page = await app.open(device);
  await openSettings(page);
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  assert.equal((await accountOf(viewer)).status, 'active');
  assert.deepEqual(await offeredTo(neighbour), ['Viewer']);

  await button(page, 'Delete account').click();
  await inspect(page, 'delete-account');
  await button(page, 'Delete for good').click();
  await button(page, 'Continue with e-mail').waitFor();
  await see(page, 'Your account is being deleted.');

  const stored = await app.server.db
    .selectFrom('members')
    .selectAll()
    .where('id', '=', viewer.id)
    .executeTakeFirst();
  assert.equal(statusOf(stored, app.server.clock.now()), 'deleting');
  assert.equal((await viewer.get('/me')).status, 401);
  assert.deepEqual(await offeredTo(neighbour), []);
  await until(
    async () => !/Viewer|Person 1|session-token/.test(JSON.stringify(await storedOnDevice(page)))
  );
});
