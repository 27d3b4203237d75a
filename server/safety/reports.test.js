import { ENDED_CHAT_RETENTION, NOTE_LENGTH } from '@adult-dating-chat/rules/limits';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { canRead, codeOf, report, say, scenesOn, sees, uploadKey } from './testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());
const { couple, decideOn, hasFile, itemsOn } = scenesOn(server);

const linesOf = ({ evidence }) =>
  evidence.messages.map(({ fromReported, body }) => [fromReported, body]);

test('a report needs a profile, a reason, a short note and someone else', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  const refusal = (fields, by = ana) =>
    codeOf(by.post('/reports', { userId: bo.id, reason: 'scam', ...fields }));
  assert.equal(await refusal({ reason: 'rude' }), 'reason_required');
  assert.equal(await refusal({ note: 'x'.repeat(NOTE_LENGTH.max + 1) }), 'note_length');
  assert.equal(await refusal({ userId: ana.id }), 'not_yourself');
  assert.equal(await refusal({}, await server.signIn()), 'profile_required');
  assert.deepEqual(await itemsOn('reports', bo), []);
  assert.equal(await refusal({ note: '🙂'.repeat(NOTE_LENGTH.max) }), undefined);
});

test('evidence outlasts an edit, an unmatch and the chat, and goes when the report closes', async () => {
  const { ana, bo, matchId } = await couple({}, { bio: 'Send me money' });
  const moderator = await server.moderator();
  const photoKey = await uploadKey(bo);
  await say(ana, matchId, 'Hello');
  await say(bo, matchId, { photoKey });
  assert.equal(await canRead(moderator, photoKey), false);

  must(await bo.delete(`/matches/${matchId}`));
  await report(ana, bo, { note: ' He asked for money ' });
  must(await bo.put('/me/profile', { ...bo.profile, bio: '', photos: [await uploadKey(bo)] }));
  server.clock.advance(ENDED_CHAT_RETENTION);
  await server.runJobs();

  const [item] = await itemsOn('reports', bo);
  assert.deepEqual(
    [item.note, item.member.bio, item.evidence.profile.bio],
    ['He asked for money', '', 'Send me money']
  );
  assert.deepEqual(linesOf(item), [
    [false, 'Hello'],
    [true, null],
  ]);
  const held = [item.evidence.messages[1].photoKey, ...item.evidence.profile.photos];
  assert.deepEqual(held, [photoKey, ...bo.profile.photos]);
  for (const key of held) assert.equal(await canRead(moderator, key), true);

  await decideOn('reports', bo, 'dismiss');
  for (const key of held) assert.equal(await hasFile(key), false);
  const kept = await server.db
    .selectFrom('reports')
    .select(['note', 'evidence'])
    .where('id', '=', item.id)
    .execute();
  assert.deepEqual(kept, [{ note: null, evidence: null }]);
});

test('a chat past its retention is no evidence, even before the job has cleared it', async () => {
  const { ana, bo, matchId } = await couple();
  await say(bo, matchId, 'Long ago');
  must(await ana.delete(`/matches/${matchId}`));
  server.clock.advance(ENDED_CHAT_RETENTION);
  await report(ana, bo);
  assert.deepEqual(linesOf((await itemsOn('reports', bo))[0]), []);
});

test('reporting again adds to the one open report, and a retry adds nothing', async () => {
  const { ana, bo, matchId } = await couple();
  await say(bo, matchId, 'One');
  await report(ana, bo, { note: 'Rude' });
  await say(bo, matchId, 'I am 16');
  const again = () => report(ana, bo, { reason: 'underage', note: 'Says he is 16' });
  await Promise.all([again(), again()]);

  const items = await itemsOn('reports', bo);
  assert.deepEqual(
    items.map(({ reason, note }) => [reason, note]),
    [['underage', 'Rude\n\nSays he is 16']]
  );
  assert.deepEqual(linesOf(items[0]), [
    [true, 'One'],
    [true, 'I am 16'],
  ]);
});

test('reporting someone who has signed up again keeps the chat with their old account', async () => {
  const { ana, bo, matchId } = await couple();
  await say(bo, matchId, 'A threat');
  await report(ana, bo);
  must(await bo.delete('/me'));
  const again = await server.join({ email: bo.email });
  await report(ana, again);
  assert.deepEqual((await itemsOn('reports', again)).map(linesOf), [[[true, 'A threat']]]);
});

test('three reporters hide a member, also under a new account, but not once dismissed', async () => {
  const [viewer, bo] = [await server.join(), await server.join()];
  const reporters = [await server.join(), await server.join(), await server.join()];
  for (const reporter of reporters) {
    assert.equal(await sees(viewer, bo), true);
    await report(reporter, bo);
    await report(reporter, bo);
  }
  assert.equal(await sees(viewer, bo), false);

  must(await bo.delete('/me'));
  const again = await server.join({ email: bo.email });
  assert.equal(await sees(viewer, again), false);
  await decideOn('reports', again, 'dismiss');
  assert.equal(await sees(viewer, again), true);

  for (const reporter of reporters) await report(reporter, again);
  assert.equal((await itemsOn('reports', again)).length, 3);
  assert.equal(await sees(viewer, again), true);
});
