import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { startApp } from './support/app.js';
import { button, field, see } from './support/page.js';

test('a code that cannot be delivered is reported, and the number is kept', async (t) => {
  const gateway = createServer((_, response) => response.writeHead(502).end());
  await once(gateway.listen(0, '127.0.0.1'), 'listening');
  t.after(() => gateway.close());
  const app = await startApp({
    env: { SMS_WEBHOOK_URL: `http://127.0.0.1:${gateway.address().port}` },
  });
  t.after(app.close);

  const page = await app.open();
  await button(page, 'Continue with phone').click();
  await field(page, 'Phone number').fill('(201) 555-0123');
  await button(page, 'Send code').click();

  await see(page, 'We could not send your code.');
  assert.equal(await field(page, 'Phone number').inputValue(), '(201) 555-0123');
});
