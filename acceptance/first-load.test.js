import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { until } from './deckPage.js';
import { appForTests } from './support/app.js';
import { APP } from '../scripts/run.js';
import { exportWeb } from '../scripts/webBuild.js';

const BUDGET_BYTES = 1_500_000;
const SENTRY_DSN = 'http://key@127.0.0.1/1';

const app = appForTests();

async function assertWithinBudget(t, page) {
  await page.getByRole('button').first().waitFor();
  // So that a download which began before Welcome and ends after it counts too.
  await page.waitForLoadState('networkidle');
  const bytes = await page.evaluate(() =>
    performance.getEntries().reduce((sum, { transferSize = 0 }) => sum + transferSize, 0)
  );
  t.diagnostic(`${bytes} bytes`);
  assert.ok(bytes > 0 && bytes < BUDGET_BYTES, `${bytes} bytes were transferred`);
}

test('under 1.5 MB is transferred before Welcome shows', async (t) => {
  await assertWithinBudget(t, await app.open());
});

test('the same holds for a build with a Sentry DSN, which reports each crash once', async (t) => {
  const root = path.join(APP, '.expo/web-with-sentry');
  exportWeb(root, SENTRY_DSN);
  const site = Fastify({ forceCloseConnections: true });
  site.register(fastifyStatic, { root, preCompressed: true });
  t.after(() => site.close().then(() => rm(root, { recursive: true })));

  // A context of the test's own, where a page may throw.
  const page = await (await app.open()).context().browser().newPage();
  const reports = [];
  await page.route('**/api/1/envelope/**', (route) => {
    reports.push(route.request().postData());
    return route.fulfill({ headers: { 'access-control-allow-origin': '*' } });
  });
  await page.goto(await site.listen({ port: 0, host: '127.0.0.1' }));
  await assertWithinBudget(t, page);

  const types = ['TypeError', 'RangeError', 'URIError'];
  for (const [place, type] of types.entries()) {
    await page.addScriptTag({ content: `throw new ${type}('something' + ' private')` });
    await until(() => reports.length > place);
  }
  assert.deepEqual(
    reports.map((report) => /"type":"(\w+Error)"/.exec(report)?.[1]),
    types
  );
  assert.doesNotMatch(reports.join(), /private/);
});
