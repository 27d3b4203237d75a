import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/app.js';
import { button, field, see } from './support/page.js';

const brokenGateway = () => Promise.reject(new Error('The gateway is down'));
const app = appForTests({ codeSenders: { phone: brokenGateway } });

test('a code that cannot be delivered is reported, and the number is kept', async () => {
  const page = await app.open();
  await button(page, 'Continue with phone').click();
  await field(page, 'Phone number').fill('(201) 555-0123');
  await button(page, 'Send code').click();

  await see(page, 'We could not send your code.');
  assert.equal(await field(page, 'Phone number').inputValue(), '(201) 555-0123');
});
