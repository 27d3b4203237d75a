// What the VIP tests share.
import { foundTown } from './deckPage.js';
import { button } from './support/page.js';

export const hiddenCards = (page) => button(page, 'Someone who likes you. See who with VIP');

/** A town in which everyone has liked the viewer. */
export async function admiredIn(server, count, options) {
  const town = await foundTown(server, count, options);
  for (const person of town.people.values()) await person.swipe(town.viewer, 'like');
  return town;
}

/** Presses Buy on the Paywall, then `answer` on the store's sheet. */
export async function buy(page, answer = 'Confirm purchase') {
  await page.getByRole('button', { name: /^Buy for/ }).click();
  await button(page, answer).click();
}
