import { ENDED_CHAT_RETENTION } from '@adult-dating-chat/rules/limits';
import { HOUR } from '@adult-dating-chat/rules/time';
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { allRows } from '../platform/database/rows.js';
import {
  block,
  codeOf,
  heard,
  report,
  say,
  scenesOn,
  sees,
  submitSelfie,
  uploadKey,
  userOf,
} from '../safety/testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());
const scenes = scenesOn(server);

const hashOf = ({ email }) => server.services.keyedHash('address', email);

async function letPass(time) {
  server.clock.advance(time);
  await Promise.all([server.runJobs(), server.runJobs()]);
}

/** The names of the tables in which any of `texts` occurs. */
async function tablesHolding(...texts) {
  const tables = await allRows(
    server.db,
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`
  );
  const holding = [];
  for (const { tablename } of tables) {
    const rows = await allRows(
      server.db,
      sql`select t::text as line from ${sql.table(tablename)} t`
    );
    if (rows.some(({ line }) => texts.some((text) => line.includes(text)))) holding.push(tablename);
  }
  return holding;
}

test('deleting hides the member, ends sessions and chats, and frees the address', async () => {
  const [ana, bo, viewer] = [await server.join(), await server.join(), await server.join()];
  const matchId = await server.match(ana, bo);
  const selfieKey = await submitSelfie(bo);
  const otherDevice = await server.signIn(bo.email);
  const ended = heard(await ana.connect(), 'match:ended');
  const closed = heard(await otherDevice.connect(), 'disconnect');

  must(await bo.delete('/me'));
  assert.deepEqual([await ended, await closed], [{ id: matchId }, 'io server disconnect']);
  assert.equal(await codeOf(otherDevice.get('/me')), 'session_over');
  assert.deepEqual([await sees(viewer, bo), await scenes.hasFile(selfieKey)], [false, false]);
  assert.deepEqual(await tablesHolding(bo.email), []);
  for (const name of ['photos', 'verifications'])
    assert.deepEqual(await scenes.itemsOn(name, bo), []);

  const fresh = await userOf(await server.signIn(bo.email));
  assert.deepEqual([fresh.id === bo.id, fresh.onboarded], [false, false]);

  const newcomer = await server.signIn();
  const key = await uploadKey(newcomer);
  must(await newcomer.delete('/me'));
  assert.deepEqual([await tablesHolding(newcomer.id, key), await scenes.hasFile(key)], [[], false]);
});

test('the wipe leaves only the hash, and that only while something needs it', async () => {
  const traces = { displayName: 'Zebulon', bio: 'Keeps bees', birthDate: '1971-03-09' };
  const { ana, bo, matchId } = await scenes.couple({}, { ...traces, vip: true });
  const keys = [
    await uploadKey(bo),
    await uploadKey(bo),
    await uploadKey(ana),
    ...bo.profile.photos,
  ];
  await say(bo, matchId, 'Words of his own');
  await say(bo, matchId, { photoKey: keys[0] });
  await say(ana, matchId, 'Words of hers');
  await say(ana, matchId, { photoKey: keys[2] });
  await scenes.sanction(bo, 'warn');
  await report(bo, ana, { note: 'A note of his own' });
  await block(bo, await server.join());
  await scenes.sanction(bo, 'suspend');
  must(await bo.delete('/me'));

  await letPass(ENDED_CHAT_RETENTION - HOUR);
  assert.equal(must(await ana.get('/matches/past')).matches[0].userId, bo.id);
  await report(ana, bo);
  await block(ana, bo);
  const [against] = await scenes.itemsOn('reports', bo);
  assert.equal(against.evidence.messages.length, 4);
  const his = [bo.id, bo.email, ...Object.values(traces), 'of his own', keys[0], keys[1], keys[3]];
  assert.ok((await tablesHolding(...his)).length > 10);

  await letPass(HOUR);
  assert.deepEqual(await tablesHolding(...his), []);
  assert.deepEqual(await Promise.all(keys.map(scenes.hasFile)), [false, false, true, false]);
  assert.deepEqual(await tablesHolding(hashOf(bo)), ['blocks', 'reports']);
  const [byHim] = await scenes.itemsOn('reports', ana);
  assert.deepEqual(
    [byHim.note, byHim.evidence.messages.map(({ body }) => body)],
    [null, ['Words of hers', null]]
  );

  must(await scenes.decide('reports', byHim, 'dismiss'));
  must(await scenes.decide('reports', against, 'warn'));
  const { blocks } = must(await ana.get('/blocks'));
  must(await ana.delete(`/blocks/${blocks[0].userId}`));
  await letPass(0);
  assert.deepEqual(await tablesHolding(hashOf(bo), ...keys), []);
  assert.equal(await scenes.hasFile(keys[2]), false);
  assert.equal(await scenes.hasFile(ana.profile.photos[0]), true);
});

test('a report on a wiped member can still ban the address', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  await report(ana, bo);
  must(await bo.delete('/me'));
  await letPass(ENDED_CHAT_RETENTION);
  const [item] = await scenes.queue('reports');
  assert.deepEqual(
    [item.userId, item.member, item.evidence],
    [null, null, { profile: null, messages: [] }]
  );

  must(await scenes.decide('reports', item, 'ban'));
  await letPass(0);
  assert.deepEqual(await tablesHolding(hashOf(bo)), ['sanctions']);
  assert.equal((await userOf(await server.signIn(bo.email))).status, 'banned');
});

test('an ended chat is cleared after its retention, and a living one never', async () => {
  const [ended, living] = [await scenes.couple(), await scenes.couple()];
  const photoKey = await uploadKey(ended.bo);
  await say(ended.bo, ended.matchId, { photoKey });
  await say(living.bo, living.matchId, 'Still here');
  must(await ended.ana.delete(`/matches/${ended.matchId}`));

  await letPass(ENDED_CHAT_RETENTION - HOUR);
  assert.equal(await scenes.hasFile(photoKey), true);
  await letPass(HOUR);
  assert.deepEqual([await tablesHolding(photoKey), await scenes.hasFile(photoKey)], [[], false]);
  assert.deepEqual(await tablesHolding('Still here'), ['messages']);
});
