import {
  ENDED_CHAT_RETENTION,
  PAGE_SIZE,
  SUSPENSION_LENGTH,
} from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { codeOf, scenesOn, sees, userOf } from '../safety/testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer({
  env: { MODERATORS: 'moderator@example.com,second@example.com' },
});
after(() => server.close());
const { couple, itemsOn, queue, sanction } = scenesOn(server);
const moderator = await server.moderator();
const second = await server.join({ email: 'second@example.com' });

const lift = ({ id }, lifter = moderator) => lifter.delete(`/moderation/sanctions/${id}`);

const search = async (email) =>
  must(await moderator.post('/moderation/sanctions/search', { email })).items;

const actionsOn = ({ id }) =>
  server.db
    .selectFrom('moderationActions')
    .select(['moderatorId', 'subjectId', 'decision'])
    .where('itemId', '=', id)
    .execute();

test('a lifted suspension lets the member back at once, with their match', async () => {
  const { ana, matchId } = await couple({ displayName: 'Ana' });
  await sanction(ana, 'suspend');
  const [item] = await itemsOn('sanctions', ana);
  assert.deepEqual(
    [item.member.displayName, item.reason, item.suspendedUntil],
    ['Ana', 'harassment', (await userOf(ana)).suspendedUntil]
  );
  assert.equal(await sees(second, ana), false);

  must(await lift(item));
  must(await ana.get(`/matches/${matchId}`));
  assert.equal(await sees(second, ana), true);
  assert.deepEqual(await itemsOn('sanctions', ana), []);
  assert.deepEqual(await actionsOn(item), [
    { moderatorId: moderator.id, subjectId: ana.id, decision: 'lift_suspension' },
  ]);
});

test('of two moderators lifting a ban, one is recorded, and its matches stay ended', async () => {
  const { ana, matchId } = await couple();
  await sanction(ana, 'ban');
  const [item] = await itemsOn('sanctions', ana);
  assert.equal(item.suspendedUntil, null);
  const outcomes = await Promise.all([moderator, second].map((each) => codeOf(lift(item, each))));
  assert.deepEqual(outcomes.sort(), ['not_found', undefined]);
  assert.deepEqual(
    (await actionsOn(item)).map(({ decision }) => decision),
    ['lift_ban']
  );
  assert.equal((await userOf(ana)).status, 'active');
  assert.equal(await codeOf(ana.get(`/matches/${matchId}`)), 'match_not_found');
});

test('lifting a suspension does not lift the ban that has since replaced it', async () => {
  const ana = await server.join();
  await sanction(ana, 'suspend');
  const [suspension] = await itemsOn('sanctions', ana);
  await sanction(ana, 'ban');
  assert.equal(await codeOf(lift(suspension)), 'not_found');
  assert.equal((await userOf(ana)).status, 'banned');
});

test('a moderator cannot lift their own suspension, which leaves the list by the clock', async () => {
  await sanction(second, 'suspend');
  const [item] = await itemsOn('sanctions', second);
  assert.equal(await codeOf(lift(item, second)), 'suspended');
  server.clock.advance(SUSPENSION_LENGTH);
  assert.deepEqual(await itemsOn('sanctions', second), []);
  assert.equal(await codeOf(lift(item, second)), 'not_found');
});

test('the ban of a wiped account is found by its address, and lifted', async () => {
  const ana = await server.join();
  await sanction(ana, 'ban');
  must(await ana.delete('/me'));
  server.clock.advance(ENDED_CHAT_RETENTION);
  await server.runJobs();

  assert.deepEqual(await search('nobody@example.com'), []);
  const [item] = await search(` ${ana.email.toUpperCase()}`);
  assert.deepEqual([item.userId, item.member], [null, null]);
  must(await lift(item));
  assert.equal((await userOf(await server.signIn(ana.email))).status, 'active');
});

test('sanctions come newest first, across pages', async () => {
  const rows = Array.from({ length: 2 * PAGE_SIZE + 10 }, (_, place) => ({
    addressHash: `banned ${place}`,
    banned: true,
    createdAt: new Date(Math.floor(place / 3)),
  }));
  await server.db.insertInto('sanctions').values(rows).execute();
  const listed = (await queue('sanctions')).filter(({ userId }) => userId === null);
  assert.equal(new Set(listed.map(({ id }) => id)).size, rows.length);
  assert.deepEqual(
    listed.map(({ createdAt }) => new Date(createdAt)),
    rows.map(({ createdAt }) => createdAt).reverse()
  );
});
