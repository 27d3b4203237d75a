// What the deck's tests share: people to fill it with, and ways to read and swipe it.
import { setTimeout as pause } from 'node:timers/promises';

import { button } from './support/page.js';

const PATIENCE = 45_000;
const DEGREES_BETWEEN_TOWNS = 8;
let towns = 0;

/** A viewer and `count` people, too far from every other test's to meet them. */
export async function foundTown(server, count, { viewer: traits, person = () => ({}) } = {}) {
  const location = { lat: 0, lng: DEGREES_BETWEEN_TOWNS * ++towns - 180 };
  const viewer = await server.join({
    displayName: 'Viewer',
    location,
    approvePhotos: true,
    ...traits,
  });
  const people = new Map();
  for (let number = 1; number <= count; number += 1) {
    const profile = {
      displayName: `Person ${number}`,
      location,
      approvePhotos: true,
      ...person(number),
    };
    people.set(profile.displayName, await server.join(profile));
  }
  const geolocation = { latitude: location.lat, longitude: location.lng };
  const { body } = await viewer.get('/discover?limit=50');
  const order = body.cards.map((card) => card.displayName);
  return { viewer, people, order, location, device: { member: viewer, geolocation } };
}

/** Only the top card is in the accessibility tree. */
export const topCard = (page, name) =>
  page.getByRole('group', { name: name ? `${name}’s card` : /’s card$/ });

export const seeCard = (page, name) => topCard(page, name).waitFor();

export const dialog = (page, name) => page.getByRole('dialog', { name });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Presses Like or Pass on the card of each name in turn. */
export async function decide(page, action, ...names) {
  for (const name of names) {
    await seeCard(page, name);
    await button(page, action).click();
  }
}

/** Drags the top card sideways and keeps hold of it. */
export async function dragCard(page, distance) {
  await topCard(page).hover();
  const { x, y, width, height } = await topCard(page).boundingBox();
  const start = { x: x + width / 2 - Math.sign(distance) * 60, y: y + height / 3 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 8 });
}

export async function until(condition) {
  const deadline = Date.now() + PATIENCE;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Still not true: ${condition}`);
    await pause(50);
  }
}

/** Every swipe and undo that the server answers from now on, as `{ action, toId, status }`. */
export function recordSwipes(page) {
  const answered = [];
  page.on('response', (response) => {
    if (!response.url().includes('/swipes')) return;
    const { action = 'undo', toId } = response.request().postDataJSON();
    answered.push({ action, toId, status: response.status() });
  });
  return answered;
}

export const savedSwipes = (server, member) =>
  server.db
    .selectFrom('swipes')
    .innerJoin('users as swiper', 'swiper.number', 'swipes.fromNumber')
    .innerJoin('users as target', 'target.number', 'swipes.toNumber')
    .select(['target.id as toId', 'action'])
    .where('swiper.id', '=', member.id)
    .where('undone', '=', false)
    .execute();

/** Likes `count` strangers from far away, through the API. */
export async function spendLikes(server, member, count) {
  for (let spent = 0; spent < count; spent += 1) {
    await member.swipe(await server.join({ location: { lat: 60, lng: 0 } }), 'like');
  }
}

/** Leaves the app and comes back to it. */
export async function returnToApp(page) {
  for (const value of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
}
