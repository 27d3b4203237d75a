import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openSettings, row } from './accountPage.js';
import { openTab, until } from './deckPage.js';
import { appForTests } from './support/app.js';
import { PAGE_SIZE } from '../rules/limits.js';
import { must } from '../server/testing/apiClient.js';
import { addMembers } from '../server/testing/population.js';

const app = appForTests();
const NAMES = Array.from({ length: PAGE_SIZE + 10 }, (_, place) => `Person ${place + 1}`);

async function addPeople() {
  const rows = NAMES.map((displayName) => ({ displayName }));
  return (await addMembers(app.server.db, rows)).map((member) => member.at(app.server));
}

/** Scrolls with the wheel until every name has been in one of the `rows`, and never twice at once. */
async function assertScrollsThroughAll(page, rows) {
  const seen = new Set();
  await rows.first().hover();
  await until(async () => {
    const texts = await rows.evaluateAll((all) => all.map((one) => one.ariaLabel ?? one.innerText));
    const names = texts.map((text) => text.match(/Person \d+/)[0]);
    assert.equal(new Set(names).size, names.length);
    names.forEach((name) => seen.add(name));
    await page.mouse.wheel(0, 600);
    return seen.size === NAMES.length;
  });
}

test('Likes, and then the chats, load the rows past their first page', async () => {
  const people = await addPeople();
  const member = await app.server.join({ vip: true });
  for (const person of people) must(await person.swipe(member));
  const likes = await app.open({ member });
  await openTab(likes, 'Likes');
  await assertScrollsThroughAll(likes, likes.getByRole('button', { name: /^Like back/ }));
  await likes.close();

  for (const person of people) {
    const { match } = must(await member.swipe(person));
    must(await member.post(`/matches/${match.id}/seen`));
  }
  const chats = await app.open({ member });
  await openTab(chats, 'Chats');
  await assertScrollsThroughAll(chats, row(chats, 'Person'));
});

test('the blocked list loads the rows past its first page', async () => {
  const people = await addPeople();
  const member = await app.server.join();
  for (const { id } of people) must(await member.post('/blocks', { userId: id }));
  const page = await app.open({ member });
  await openSettings(page);
  await row(page, 'Blocked people').click();
  await assertScrollsThroughAll(page, row(page, 'Unblock'));
});
