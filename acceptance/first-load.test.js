import assert from 'node:assert/strict';
import { test } from 'node:test';

import { appForTests } from './support/app.js';

const BUDGET_BYTES = 1_500_000;

const app = appForTests();

test('under 1.5 MB is transferred before Welcome shows', async (t) => {
  const page = await app.open();
  await page.getByRole('button').first().waitFor();
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0)
  );
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes < BUDGET_BYTES, `${bytes} bytes were transferred`);
});
