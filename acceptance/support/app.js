import assert from 'node:assert/strict';
import { after, afterEach, before } from 'node:test';

import { launchChromium } from './chromium.js';
import { startTestServer } from '../../server/testing/testServer.js';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const LISBON = { latitude: 38.72, longitude: -9.14 };

const PATIENCE = 30_000;

async function sessionOf(member, origin) {
  const { body } = await member.get('/me');
  const localStorage = [
    { name: 'session-token', value: member.token },
    { name: 'session-owner', value: body.user.id },
    { name: 'session-user', value: JSON.stringify(body.user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** The real server and a browser. `options` are the test server's. */
async function startApp(options) {
  const browser = await launchChromium();
  const server = await startTestServer(options);
  const pageErrors = [];

  /**
   * Opens the app on a device of its own and returns the page. With `member` it starts signed in.
   * Location is denied unless `geolocation` is given, and `textScale` multiplies the browser's font
   * size. Other options are Playwright's, for a context.
   */
  async function open({ member, textScale, ...device } = {}) {
    const context = await browser.newContext({
      viewport: PHONE,
      locale: 'en-US',
      permissions: device.geolocation ? ['geolocation'] : [],
      storageState: member && (await sessionOf(member, server.url)),
      ...device,
    });
    context.setDefaultTimeout(PATIENCE);
    context.on('weberror', (failure) => pageErrors.push(failure.error().stack));
    const page = await context.newPage();
    if (textScale) {
      const devTools = await context.newCDPSession(page);
      await devTools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    }
    await page.goto(server.url);
    return page;
  }

  /** Closes every device, and fails if a page threw. */
  async function closePages() {
    await Promise.all(browser.contexts().map((context) => context.close()));
    assert.deepEqual(pageErrors.splice(0), []);
  }

  async function close() {
    try {
      await closePages();
    } finally {
      await browser.close();
      await server.close();
    }
  }

  return { server, open, closePages, close };
}

/** One app for a test file, filled in before its first test; each test starts with no page open. */
export function appForTests(options) {
  const app = {};
  before(async () => Object.assign(app, await startApp(options)));
  afterEach(() => app.closePages());
  after(() => app.close());
  return app;
}
