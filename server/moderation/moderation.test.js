import { PAGE_SIZE, SUSPENSION_LENGTH } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import {
  canRead,
  codeOf,
  heard,
  report,
  scenesOn,
  sees,
  submitSelfie,
  userOf,
} from '../safety/testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer({
  env: { MODERATORS: 'moderator@example.com,second@example.com' },
});
after(() => server.close());
const { couple, decide, decideOn, hasFile, itemsOn, queue, sanction } = scenesOn(server);
const second = await server.join({ email: 'second@example.com' });

const takeDown = (moderator, { id }, storageKey) =>
  moderator.post(`/moderation/reports/${id}/take-down`, { storageKey });

const noticesOf = async (member) =>
  (await userOf(member)).notices.map(({ kind, reason }) => [kind, reason]);

test('a photo shows once approved; a rejected one never does, and its owner is told', async () => {
  const [ana, bo] = [await server.join({ photoCount: 2 }), await server.join()];
  const [kept, removed] = await itemsOn('photos', ana);
  assert.equal(await canRead(bo, kept.storageKey), false);
  must(await decide('photos', kept, 'approve'));
  must(await decide('photos', removed, 'reject', 'explicit_content'));
  assert.deepEqual(
    [await canRead(bo, kept.storageKey), await canRead(bo, removed.storageKey)],
    [true, false]
  );
  assert.deepEqual(await noticesOf(ana), [['photo_removed', 'explicit_content']]);
  assert.deepEqual(await itemsOn('photos', ana), []);
});

test('an approved photo is taken down from a report, once, and the report stays open', async () => {
  const [ana, bo] = [
    await server.join({ photoCount: 2, approvePhotos: true }),
    await server.join(),
  ];
  const [kept, explicit] = ana.profile.photos;
  await report(bo, ana, { reason: 'explicit_content' });
  const [item] = await itemsOn('reports', ana);
  const moderator = await server.moderator();
  const told = heard(await ana.connect(), 'me:changed');
  const outcomes = await Promise.all(
    [moderator, second].map((each) => codeOf(takeDown(each, item, explicit)))
  );
  assert.deepEqual(outcomes.sort(), ['not_found', undefined]);
  await told;

  must(await ana.put('/me/profile', ana.profile));
  const { cards } = must(await bo.get('/discover?limit=50'));
  assert.deepEqual(cards.find(({ id }) => id === ana.id).photos, [kept]);
  assert.deepEqual(
    [await canRead(bo, explicit), await canRead(moderator, explicit)],
    [false, true]
  );
  assert.deepEqual(await noticesOf(ana), [['photo_removed', 'explicit_content']]);
  const actions = await server.db
    .selectFrom('moderationActions')
    .select(['subjectId', 'reason'])
    .where('decision', '=', 'take_down')
    .execute();
  assert.deepEqual(actions, [{ subjectId: ana.id, reason: 'explicit_content' }]);

  assert.equal(await codeOf(takeDown(moderator, item, bo.profile.photos[0])), 'not_found');
  must(await decide('reports', item, 'warn'));
  assert.equal(await codeOf(takeDown(moderator, item, kept)), 'already_decided');
});

test('a warning reaches the member with the reason, and a dismissal leaves no sign', async () => {
  const ana = await server.join();
  await sanction(ana, 'dismiss');
  assert.deepEqual(await noticesOf(ana), []);
  const told = heard(await ana.connect(), 'me:changed');
  await sanction(ana, 'warn');
  await told;
  assert.deepEqual(await noticesOf(ana), [['warning', 'harassment']]);
  assert.equal((await userOf(ana)).status, 'active');
});

test('a suspension closes the socket, keeps the match and ends by the clock', async () => {
  const { ana, bo, matchId } = await couple();
  const viewer = await server.join();
  const events = [];
  const socket = (await bo.connect()).onAny((event) => events.push(event));
  const closed = heard(socket, 'disconnect');
  await sanction(bo, 'suspend');
  assert.deepEqual([await closed, events], ['io server disconnect', ['me:changed']]);
  const { status, sanctionReason } = await userOf(bo);
  assert.deepEqual(
    [status, sanctionReason, await sees(viewer, bo)],
    ['suspended', 'harassment', false]
  );
  await assert.rejects(bo.connect(), ({ data }) => data.code === 'suspended');
  must(await ana.get(`/matches/${matchId}`));

  server.clock.advance(SUSPENSION_LENGTH);
  must(await bo.get(`/matches/${matchId}`));
  assert.equal(await sees(viewer, bo), true);
});

test('a ban ends matches, empties the review queues, and outlasts a later suspension and deleting', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  const matchId = await server.match(ana, bo);
  const selfieKey = await submitSelfie(bo);
  const ended = heard(await ana.connect(), 'match:ended');
  await decideOn('verifications', bo, 'ban', 'underage');
  assert.deepEqual(await ended, { id: matchId });
  assert.deepEqual([await itemsOn('photos', bo), await hasFile(selfieKey)], [[], false]);

  await sanction(bo, 'suspend');
  must(await bo.delete('/me'));
  server.clock.advance(SUSPENSION_LENGTH);
  await server.runJobs();
  const { status, sanctionReason } = await userOf(await server.signIn(bo.email));
  assert.deepEqual([status, sanctionReason], ['banned', 'underage']);
});

test('of two moderators deciding at once, one is recorded and the other told', async () => {
  const ana = await server.join();
  await submitSelfie(ana);
  await report(second, ana);
  for (const [name, decision] of Object.entries({
    reports: 'warn',
    verifications: 'reject',
    photos: 'reject',
  })) {
    const [item] = await itemsOn(name, ana);
    const outcomes = await Promise.all([
      codeOf(decide(name, item, decision)),
      codeOf(second.post(`/moderation/${name}/${item.id}`, { decision })),
    ]);
    assert.deepEqual(outcomes.sort(), ['already_decided', undefined]);
    const actions = await server.db
      .selectFrom('moderationActions')
      .select(['subjectId', 'queue', 'decision'])
      .where('itemId', '=', item.id)
      .execute();
    assert.deepEqual(actions, [{ subjectId: ana.id, queue: name, decision }]);
  }
  assert.equal((await noticesOf(ana)).length, 3);
});

test('a moderator neither sees nor decides their own case', async () => {
  await submitSelfie(second);
  await report(await server.join(), second);
  for (const name of ['reports', 'verifications', 'photos']) {
    const [item] = await itemsOn(name, second);
    const { items } = must(await second.get(`/moderation/${name}`));
    assert.equal(
      items.some(({ id }) => id === item.id),
      false
    );
    assert.equal(
      await codeOf(second.post(`/moderation/${name}/${item.id}`, { decision: 'ban' })),
      'own_case'
    );
  }
  const [against] = await itemsOn('reports', second);
  assert.equal(await codeOf(takeDown(second, against, second.profile.photos[0])), 'own_case');
});

test('a decision must suit its queue and name a real item', async () => {
  const [photo] = await itemsOn('photos', await server.join());
  assert.equal(await codeOf(decide('photos', photo, 'warn')), 'invalid_request');
  assert.equal(await codeOf(decide('photos', photo, 'reject', 'ugly')), 'reason_required');
  assert.equal(await codeOf(decide('reports', photo, 'warn')), 'not_found');
  assert.equal(await codeOf(decide('constructor', photo, 'ban')), 'not_found');
});

test('reports come underage first and then oldest first, across pages', async () => {
  const rows = Array.from({ length: 2 * PAGE_SIZE + 10 }, (_, place) => ({
    id: randomUUID(),
    reporterHash: 'reporter',
    reportedHash: `reported ${place}`,
    reason: place % 2 ? 'underage' : 'scam',
    createdAt: new Date(place),
  }));
  await server.db.insertInto('reports').values(rows).execute();
  const expected = ['underage', 'scam'].flatMap((reason) =>
    rows.filter((row) => row.reason === reason)
  );
  const listed = (await queue('reports')).filter(({ userId }) => userId === null);
  assert.deepEqual(
    listed.map(({ id }) => id),
    expected.map(({ id }) => id)
  );
});
