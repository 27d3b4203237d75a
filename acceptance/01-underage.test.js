import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/app.js';
import { confirmTheAge, enterBirthDate, signIn } from './support/newcomer.js';
import { assertAccessible, button, field, see, storedOnDevice } from './support/page.js';

const app = appForTests();

const SEVENTEEN = { day: '1', month: '1', year: String(new Date().getUTCFullYear() - 17) };
const BLOCKED = 'You must be 18 or older';

test('a 17-year-old is blocked, and nothing is kept but a flag on the device', async () => {
  const page = await app.open();
  const email = await signIn(page, app.server);
  const { id } = JSON.parse((await storedOnDevice(page))['session-user']);

  await enterBirthDate(page, SEVENTEEN);
  await confirmTheAge(page);
  await see(page, BLOCKED);
  await assertAccessible(page);
  await page.waitForFunction(() => localStorage.getItem('session-owner') === null);

  const users = await app.server.db.selectFrom('users').selectAll().where('id', '=', id).execute();
  assert.deepEqual(users, []);
  const stored = JSON.stringify(await storedOnDevice(page));
  for (const trace of [`${SEVENTEEN.year}-01-01`, email, id, 'session-token']) {
    assert.ok(!stored.includes(trace), `the device still holds ${trace}`);
  }

  await page.reload();
  await see(page, BLOCKED);
  assert.equal(await page.getByRole('button').count(), 0);
});

test('an adult who mistypes the year can correct it before being blocked', async () => {
  const page = await app.open();
  await signIn(page, app.server);

  await enterBirthDate(page, SEVENTEEN);
  await see(page, 'Are you 17?');
  await button(page, 'Change the date').click();
  await enterBirthDate(page);
  await confirmTheAge(page);

  await field(page, 'Name').waitFor();
  assert.equal((await storedOnDevice(page)).underage, undefined);
});
