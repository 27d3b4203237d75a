import { MINUTE } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/app.js';
import { askForCode, enterCode, newEmail, signIn } from './support/newcomer.js';
import {
  assertAccessible,
  button,
  cutOffApi,
  field,
  goOffline,
  goOnline,
  see,
} from './support/page.js';

const app = appForTests();

const FIRST_STEP = 'When were you born?';

test('a bad address is explained and kept, and an untidy one works', async () => {
  const page = await app.open();
  await button(page, 'Continue with e-mail').waitFor();
  await assertAccessible(page);
  await button(page, 'Continue with e-mail').click();

  await field(page, 'E-mail address').fill('ana@example');
  await button(page, 'Send code').click();
  await see(page, 'Enter an e-mail address like');
  assert.equal(await field(page, 'E-mail address').inputValue(), 'ana@example');
  await assertAccessible(page);

  await field(page, 'E-mail address').fill('  Ana.Silva+1@Example.COM ');
  await page.keyboard.press('Enter');
  await see(page, 'printed in the server’s terminal');
  await assertAccessible(page);
  const code = await app.server.codeFor('ana.silva+1@example.com');
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await see(page, FIRST_STEP);
});

test('a phone number is read with the device’s region', async () => {
  const page = await app.open({ locale: 'en-GB' });
  await button(page, 'Continue with phone').click();
  await field(page, 'Phone number').fill('07400');
  await button(page, 'Send code').click();
  await see(page, 'That is not a full phone number.');

  await field(page, 'Phone number').fill('07400 123456');
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
  await enterCode(page, await app.server.codeFor('+447400123456'));
  await see(page, FIRST_STEP);
});

test('short, wrong and expired codes are told apart, and a new one works', async () => {
  const page = await app.open();
  const email = newEmail();
  await askForCode(page, email);
  const code = await app.server.codeFor(email);

  await enterCode(page, '123');
  await see(page, 'Enter the 6 digits of your code.');
  await enterCode(page, code === '000000' ? '111111' : '000000');
  await see(page, 'That code is not right.');
  app.server.clock.advance(11 * MINUTE);
  await enterCode(page, code);
  await see(page, 'That code has expired.');

  await button(page, 'Send a new code').click();
  await see(page, 'A new code is on its way');
  await enterCode(page, await app.server.codeFor(email));
  await see(page, FIRST_STEP);
});

test('signing in without a network says so and keeps the address', async () => {
  const page = await app.open();
  await button(page, 'Continue with e-mail').click();
  await field(page, 'E-mail address').fill(newEmail());
  await goOffline(page);
  await button(page, 'Send code').click();
  await see(page, 'We can’t reach the server.');

  await goOnline(page);
  await button(page, 'Send code').click();
  await field(page, 'Code').waitFor();
});

test('an ended session leads to Welcome, and a returning member skips onboarding', async () => {
  const member = await app.server.join();
  const page = await app.open({ member });
  await page.getByRole('tablist').waitFor();

  await member.post('/auth/sign-out');
  await see(page, 'Your session has ended.');
  await signIn(page, app.server, member.email);
  await page.getByRole('tablist').waitFor();
});

test('with the server unreachable the app starts from its cache, under a retry banner', async () => {
  const page = await app.open({ member: await app.server.join() });
  await page.getByRole('tablist').waitFor();
  const restoreApi = await cutOffApi(page);
  await page.reload();
  const banner = page.getByText('Can’t reach the server', { exact: true });
  await banner.waitFor();
  await page.getByRole('tablist').waitFor();
  await assertAccessible(page);

  const retried = page.waitForRequest('**/me');
  await button(page, 'Retry').click();
  await retried;
  await restoreApi();
  await banner.waitFor({ state: 'detached' });
});
