import axe from 'axe-core';
import assert from 'node:assert/strict';
import path from 'node:path';

const SCREENSHOTS = path.resolve(import.meta.dirname, '../screenshots');
const API_CALLS = ['xhr', 'fetch'];

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Waits until `text` is on the screen. */
export const see = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();

export const goOffline = (page) => page.context().setOffline(true);

export const goOnline = (page) => page.context().setOffline(false);

/** Leaves API calls unanswered while the app's own files still load. Returns the way to undo it. */
export async function cutOffApi(page) {
  const refuse = (route) =>
    API_CALLS.includes(route.request().resourceType()) ? route.abort() : route.fallback();
  await page.route('**/*', refuse);
  return () => page.unroute('**/*', refuse);
}

export const storedOnDevice = (page) => page.evaluate(() => ({ ...localStorage }));

// Spinners never finish, and a cancelled animation rejects.
const animationsEnded = (page) =>
  page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
        .map(({ finished }) => finished)
    ).then(() => {})
  );

export async function screenshot(page, name) {
  await animationsEnded(page);
  await page.screenshot({ path: path.join(SCREENSHOTS, `${name}.png`) });
}

/** The serious and critical faults that axe-core finds on the screen. */
export async function accessibilityFaults(page) {
  await animationsEnded(page);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`)
    );
}

export const assertAccessible = async (page) =>
  assert.deepEqual(await accessibilityFaults(page), []);
