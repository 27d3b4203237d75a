// What the tests of safety, Profile, Settings and the console share.
import { openTab } from './deckPage.js';
import { assertAccessible, button, screenshot } from './support/page.js';

export const radio = (page, name) => page.getByRole('radio', { name, exact: true });

/** A row whose name begins with `title`. */
export const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const sheetButton = (page, name) => button(page.getByRole('dialog'), name);

export const accountOf = async (member) => (await member.get('/me')).body.user;

export const offeredTo = async (member) =>
  (await member.get('/discover')).body.cards.map((card) => card.displayName);

export async function openSettings(page) {
  await openTab(page, 'Profile');
  await row(page, 'Settings').click();
}

/** Checks the screen with axe-core, and keeps a picture of it. */
export async function inspect(page, name) {
  await assertAccessible(page);
  await screenshot(page, name);
}

/** Opens the case of `name` in one of the console's queues. */
export async function openCase(page, queue, name) {
  await radio(page, queue).click();
  await button(page, 'Refresh').click();
  await row(page, name).first().click();
}

/** Takes a decision that asks for confirmation, choosing `reason` if given. */
export async function decideAgainst(page, decision, reason) {
  await button(page, decision).click();
  if (reason) await radio(page, reason).click();
  await sheetButton(page, decision).click();
}
