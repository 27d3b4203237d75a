import assert from 'node:assert/strict';
import { test } from 'node:test';

import { foundTown, openTab, seeCard, topCard } from './deckPage.js';
import { appForTests } from './support/app.js';
import { assertAccessible, button, see } from './support/page.js';

const app = appForTests();

const LAPTOP = { width: 1280, height: 720 };

test('a wide window centres a phone-width column, and the keyboard stays out of hidden tabs', async () => {
  const { device } = await foundTown(app.server, 1);
  const page = await app.open({ ...device, viewport: LAPTOP });
  await seeCard(page);
  const { x, width } = await topCard(page).boundingBox();
  assert.ok(width < 440);
  assert.equal(x + width / 2, LAPTOP.width / 2);

  await button(page, 'View profile').click();
  await button(page, 'Close').waitFor();
  assert.ok(await page.getByTestId('card-stack').isVisible(), 'the deck stays behind the details');
  await button(page, 'Close').click();

  await openTab(page, 'Chats');
  await see(page, 'No matches yet');
  await assertAccessible(page);
  for (let presses = 0; presses < 12; presses += 1) {
    await page.keyboard.press('Shift+Tab');
    assert.equal(await page.locator('[aria-hidden=true] :focus').count(), 0);
  }
});
