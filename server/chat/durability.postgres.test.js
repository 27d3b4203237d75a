import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';

import { clientFor, must } from '../testing/apiClient.js';
import { eventually, startDeployment } from '../testing/deployment.js';

const KILLS = 4;
const BATCH = 80;
const ACKS_BEFORE_A_KILL = 20;

const deployment = await startDeployment();
after(() => deployment.close());
const { db } = deployment;

const draftFor = (matchId) => ({ id: randomUUID(), matchId, kind: 'text', body: 'Hello' });

const storedIn = (matchId) =>
  db
    .selectFrom('messages')
    .select(['id', 'seq'])
    .where('matchId', '=', matchId)
    .orderBy('seq')
    .execute();

async function coupleOn(server) {
  const [ana, bo] = [await server.join({ verified: true }), await server.join({ verified: true })];
  return { ana, bo, matchId: await server.match(ana, bo) };
}

test('a server killed mid-conversation loses and doubles no acknowledged message', async () => {
  let server = await deployment.addProcess();
  const { ana, bo, matchId } = await coupleOn(server);
  const written = [];
  const acknowledged = new Map();
  const unanswered = () => written.filter(({ id }) => !acknowledged.has(id));

  async function send(drafts, onAck) {
    const socket = await clientFor(server.url, ana.token).connect();
    socket.on('message:ack', ({ id, status, seq }) => {
      assert.equal(status, 'sent');
      assert.equal(seq, acknowledged.get(id) ?? seq);
      acknowledged.set(id, seq);
      onAck();
    });
    for (const draft of drafts) socket.emit('message:send', draft);
    return socket;
  }

  for (let kills = 0; kills < KILLS; kills++) {
    while (unanswered().length < BATCH) written.push(draftFor(matchId));
    let acks = 0;
    const socket = await send(unanswered(), () => ++acks === ACKS_BEFORE_A_KILL && server.kill());
    await once(socket, 'disconnect');

    const stored = new Map((await storedIn(matchId)).map(({ id, seq }) => [id, seq]));
    for (const [id, seq] of acknowledged) assert.equal(stored.get(id), seq);
    server = await deployment.addProcess();
  }

  // As from a device that kept none of its acknowledgements.
  let acks = 0;
  const socket = await send(written, () => ++acks);
  await eventually(() => acks === written.length);
  socket.close();

  assert.deepEqual(
    await storedIn(matchId),
    written.map(({ id }, place) => ({ id, seq: place + 1 }))
  );
  const { match } = must(await clientFor(server.url, bo.token).get(`/matches/${matchId}`));
  assert.equal(match.unread, written.length);
});

test('a message that passed its checks is refused if the match ends before it is stored', async () => {
  const { ana, matchId } = await coupleOn(await deployment.addProcess());
  const socket = await ana.connect();
  const answered = once(socket, 'message:ack');

  await db.transaction().execute(async (trx) => {
    await sql`update matches set state = 'unmatched', ended_at = now() where id = ${matchId}`.execute(
      trx
    );
    socket.emit('message:send', draftFor(matchId));
    await eventually(
      async () => (await sql`select from pg_locks where not granted`.execute(db)).rows.length > 0
    );
  });

  assert.equal((await answered)[0].error?.code, 'match_not_found');
  assert.deepEqual(await storedIn(matchId), []);
  socket.close();
});
