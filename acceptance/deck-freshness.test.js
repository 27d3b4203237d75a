import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  decide,
  dialog,
  dragCard,
  foundTown,
  openTab,
  returnToApp,
  seeCard,
  until,
} from './deckPage.js';
import { appForTests, LISBON } from './support/app.js';
import { assertAccessible, button, goOffline, goOnline, screenshot, see } from './support/page.js';
import { must } from '../server/testing/apiClient.js';

const app = appForTests();

const block = (blocker, blocked) => blocker.post('/blocks', { userId: blocked.id }).then(must);

const slider = (page, name) => page.getByRole('slider', { name });
const preferencesOf = async (member) => (await member.get('/me')).body.user.preferences;

test('held cards drop out on returning to the tab, to the app and to the network', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 6);
  const leave = (place) => block(people.get(order[place]), viewer);
  const page = await app.open(device);
  await seeCard(page, order[0]);

  await openTab(page, 'Chats');
  await leave(0);
  await openTab(page, 'Discover');
  await seeCard(page, order[1]);

  await leave(1);
  await returnToApp(page);
  await seeCard(page, order[2]);

  await goOffline(page);
  await see(page, 'You’re offline');
  await leave(2);
  await leave(4);
  await goOnline(page);
  await decide(page, 'Pass', order[3]);
  await seeCard(page, order[5]);
});

test('the card under the finger stays until it is let go', async () => {
  const { viewer, people, order, device } = await foundTown(app.server, 3);
  const page = await app.open(device);
  await dragCard(page, 35);
  await block(people.get(order[0]), viewer);
  await block(people.get(order[1]), viewer);
  await returnToApp(page);

  await page.getByText(order[2]).waitFor();
  await seeCard(page, order[0]);
  await page.mouse.up();
  await seeCard(page, order[2]);
});

test('the filter sheet counts as it is edited, discards on closing and replaces the deck on saving', async () => {
  const year = new Date(app.server.clock.now()).getUTCFullYear();
  const { viewer, device } = await foundTown(app.server, 3, {
    person: (number) => ({ birthDate: `${year - 15 - number * 10}-01-01` }),
  });
  const page = await app.open(device);
  await button(page, 'Filters').click();
  await see(page, '3 people fit');
  await assertAccessible(page);
  await screenshot(page, 'filters');

  await slider(page, 'Youngest age').press('PageUp');
  await see(page, '2 people fit');
  await slider(page, 'Oldest age').press('Home');
  await see(page, 'No one new fits these filters');
  assert.equal(await slider(page, 'Youngest age').getAttribute('aria-valuenow'), '18');
  await button(page, 'Close').click();

  await button(page, 'Filters').click();
  await see(page, '3 people fit');
  await slider(page, 'Youngest age').press('PageUp');
  await slider(page, 'Youngest age').press('PageUp');
  await button(page, 'Increase: Youngest age').click();
  const { width, height } = await slider(page, 'Maximum distance').boundingBox();
  await slider(page, 'Maximum distance').click({ position: { x: width - 2, y: height / 2 } });
  await see(page, '1 person fits');

  await goOffline(page);
  await button(page, 'Show people').click();
  await see(page, 'We can’t reach the server');
  await goOnline(page);
  await button(page, 'Show people').click();
  await decide(page, 'Pass', 'Person 3');
  await see(page, 'No one new nearby');
  const { ageMin, ageMax, maxKm } = await preferencesOf(viewer);
  assert.deepEqual({ ageMin, ageMax, maxKm }, { ageMin: 39, ageMax: 99, maxKm: 300 });
});

test('the empty deck offers the nearest distance that has people, in one tap', async () => {
  const { viewer, location, device } = await foundTown(app.server, 1);
  await app.server.join({ displayName: 'Faraway', location: { ...location, lat: 1 } });
  const page = await app.open(device);
  await decide(page, 'Pass', 'Person 1');
  await see(page, 'No one new nearby — widen your distance.');
  await assertAccessible(page);
  await screenshot(page, 'empty-deck');

  await button(page, 'Widen to 112 km').click();
  await decide(page, 'Pass', 'Faraway');
  assert.equal((await preferencesOf(viewer)).maxKm, 112);
  await see(page, 'No one further out fits your filters either');
  await button(page, 'Change filters').click();
  await dialog(page, 'Filters').waitFor();
});

test('returning to the app somewhere else brings the people there', async () => {
  const there = await foundTown(app.server, 0, { viewer: { displayName: 'Local' } });
  const { device } = await foundTown(app.server, 1);
  const page = await app.open(device);
  await seeCard(page, 'Person 1');

  await page.context().setGeolocation(there.device.geolocation);
  await returnToApp(page);
  await seeCard(page, 'Local');
});

test('with no location the deck asks for one; round a city, a banner asks for permission', async () => {
  await app.server.join({ displayName: 'Lisboeta' });
  const member = await app.server.join({ location: null });
  const page = await app.open({ member });
  await see(page, 'Where should we look?');
  await assertAccessible(page);
  await button(page, 'Use my location').click();
  await see(page, 'Location is turned off');

  await button(page, 'Choose a city').click();
  await page.getByRole('textbox').or(page.getByRole('searchbox')).fill('Lisbon');
  await page.getByRole('button', { name: /^Lisbon.*Portugal/ }).click();
  await seeCard(page, 'Lisboeta');
  await see(page, 'Showing people near Lisbon');
  await button(page, 'Allow location').click();
  await dialog(page, 'We couldn’t locate you').waitFor();
  await button(page, 'Close').click();

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(LISBON);
  await button(page, 'Allow location').click();
  await page.getByText('Showing people near').waitFor({ state: 'detached' });
  await until(async () => (await member.get('/me')).body.user.location.cityId === null);
});
