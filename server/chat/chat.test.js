import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const next = async (socket, event) => (await once(socket, event))[0];
const upTo = (count, first = 1) => Array.from({ length: count }, (_, index) => first + index);
const text = (matchId, body = 'Hello') => ({ id: randomUUID(), matchId, kind: 'text', body });

const send = (socket, message) =>
  new Promise((resolve) => {
    socket.on('message:ack', function onAck(ack) {
      if (ack.id !== (message?.id ?? null)) return;
      socket.off('message:ack', onAck);
      resolve(ack);
    });
    socket.emit('message:send', message);
  });

const refusalOf = async (socket, message) => (await send(socket, message)).error?.code;

const setVerification = ({ id }, verification) =>
  server.db.updateTable('users').set({ verification }).where('id', '=', id).execute();

async function couple() {
  const [ana, bo] = [await server.join(), await server.join()];
  for (const member of [ana, bo]) {
    await setVerification(member, 'approved');
    member.socket = await member.connect();
  }
  const matchId = await server.match(ana, bo);
  const history = async (query = '') =>
    must(await ana.get(`/matches/${matchId}/messages${query}`)).messages;
  const sideOf = async (member) => must(await member.get(`/matches/${matchId}`)).match;
  return { ana, bo, matchId, history, sideOf };
}

test('a message reaches the match and the sender’s other device, and is then read', async () => {
  const { ana, bo, matchId, history, sideOf } = await couple();
  const tablet = await ana.connect();
  const arrivals = Promise.all([next(bo.socket, 'message:new'), next(tablet, 'message:new')]);
  const ack = await send(ana.socket, text(matchId, '  Olá 👋\n'));
  const [stored] = await history();
  assert.deepEqual(ack, { id: stored.id, status: 'sent', seq: 1, sentAt: stored.sentAt });
  assert.deepEqual(await arrivals, [stored, stored]);
  assert.equal(stored.body, 'Olá 👋');
  assert.deepEqual([(await sideOf(ana)).unread, (await sideOf(bo)).unread], [0, 1]);

  bo.socket.emit('message:read', { matchId, seq: 99 });
  assert.deepEqual(await next(ana.socket, 'message:read'), { matchId, seq: 1, readerId: bo.id });
  assert.equal((await history())[0].status, 'read');
  assert.equal((await sideOf(bo)).unread, 0);
});

test('copies of a message, racing or late, are acknowledged alike and stored once', async () => {
  const { ana, bo, matchId, history } = await couple();
  const sockets = await Promise.all(upTo(4).map(() => ana.connect()));
  const messages = upTo(10).map(() => text(matchId));
  for (const message of messages) {
    const acks = await Promise.all(sockets.map((socket) => send(socket, message)));
    const late = await send(ana.socket, message);
    assert.deepEqual(acks, Array(4).fill(late));
  }
  assert.deepEqual(
    (await history()).map(({ seq }) => seq),
    upTo(10)
  );
  assert.equal(await refusalOf(bo.socket, messages[0]), 'message_id_taken');
});

test('order and unread counts hold while both send and read at once', async () => {
  const { ana, bo, matchId, history, sideOf } = await couple();
  const reader = await bo.connect();
  reader.on('message:new', ({ seq }) => seq <= 50 && reader.emit('message:read', { matchId, seq }));
  const readTo50 = new Promise((resolve) =>
    ana.socket.on('message:read', ({ seq }) => seq === 50 && resolve())
  );
  const burst = ({ socket }) => upTo(40).map((number) => send(socket, text(matchId, `${number}`)));
  await Promise.all([...burst(ana), ...burst(bo)]);
  reader.emit('message:read', { matchId, seq: 50 });
  await readTo50;

  const messages = await history();
  const fromAna = messages.filter(({ senderId }) => senderId === ana.id);
  assert.deepEqual(
    messages.map(({ seq }) => seq),
    upTo(80)
  );
  assert.deepEqual(
    fromAna.map(({ body }) => Number(body)),
    upTo(40)
  );
  assert.equal((await sideOf(bo)).unread, fromAna.filter(({ seq }) => seq > 50).length);
  assert.equal((await sideOf(ana)).unread, 40);
});

test('history is paged backwards and forwards, for its two members only', async () => {
  const { ana, matchId, history } = await couple();
  for (const number of upTo(130)) await send(ana.socket, text(matchId, `${number}`));
  const seqs = async (query) => (await history(query)).map(({ seq }) => seq);
  assert.deepEqual(await seqs(), upTo(100, 31));
  assert.deepEqual(await seqs('?before=31'), upTo(30));
  assert.deepEqual(await seqs('?after=0'), upTo(100));
  assert.deepEqual(await seqs('?after=125&before='), upTo(5, 126));
  assert.deepEqual(await seqs('?after=3&before=6'), [4, 5]);
  const path = `/matches/${matchId}/messages`;
  assert.equal((await ana.get(`${path}?after=x`)).body.error.code, 'cursor_invalid');
  assert.equal((await (await server.join()).get(path)).status, 404);
});

test('bad messages are refused by name, and leave no gap', async () => {
  const { ana, matchId } = await couple();
  const outsider = (await couple()).ana;
  for (const [message, code] of [
    [text(matchId, ' \n '), 'message_length'],
    [text(matchId, 'a'.repeat(1001)), 'message_length'],
    [text(matchId, 'a\0b'), 'text_invalid'],
    [{ ...text(matchId), kind: 'voice' }, 'invalid_request'],
    [text('nonsense'), 'invalid_request'],
    [text(randomUUID()), 'match_not_found'],
    [null, 'invalid_request'],
    ['hello', 'invalid_request'],
  ]) {
    assert.equal(await refusalOf(ana.socket, message), code);
  }
  assert.equal(await refusalOf(outsider.socket, text(matchId)), 'match_not_found');
  ana.socket.emit('message:read', { matchId, seq: 'last' });
  assert.equal((await send(ana.socket, text(matchId, '😀'.repeat(1000)))).seq, 1);
});

test('every send checks verification, standing, the match and the session', async () => {
  const { ana, bo, matchId } = await couple();
  const refusals = async () => [
    await refusalOf(ana.socket, text(matchId)),
    await refusalOf(bo.socket, text(matchId)),
  ];
  await setVerification(ana, 'pending');
  assert.deepEqual(await refusals(), ['you_unverified', 'they_unverified']);
  await setVerification(ana, 'approved');

  // Written straight to the database, so that the sockets stay open.
  const { db } = server;
  const user = db.selectFrom('users').select('addressHash').where('id', '=', ana.id);
  const suspendedUntil = new Date(server.clock.now() + DAY);
  await db
    .insertInto('sanctions')
    .values({ addressHash: user, suspendedUntil, reason: 'scam' })
    .execute();
  assert.deepEqual(await refusals(), ['suspended', 'unavailable']);
  server.clock.advance(2 * DAY);
  assert.deepEqual(await refusals(), [undefined, undefined]);

  await db.deleteFrom('sessions').where('userId', '=', ana.id).execute();
  assert.deepEqual(await refusals(), ['session_over', undefined]);
  must(await bo.delete(`/matches/${matchId}`));
  assert.equal(await refusalOf(bo.socket, text(matchId)), 'match_not_found');
});

test('a photo serves one message, from its uploader, for the two members', async () => {
  const { ana, bo, matchId, history } = await couple();
  const photoKey = must(await ana.upload()).storageKey;
  const photo = () => ({ id: randomUUID(), matchId, kind: 'photo', photoKey });
  assert.equal(await refusalOf(bo.socket, photo()), 'photo_unusable');
  const message = photo();
  assert.deepEqual(await send(ana.socket, message), await send(ana.socket, message));
  assert.equal(await refusalOf(ana.socket, photo()), 'photo_unusable');
  assert.deepEqual(
    (await history()).map(({ seq }) => seq),
    [1]
  );
  assert.equal((await bo.get(`/media/${photoKey}`)).status, 200);
  assert.equal((await (await server.join()).get(`/media/${photoKey}`)).status, 404);
});

test('a flood is refused, and another chat goes on', async () => {
  const [loud, quiet] = [await couple(), await couple()];
  const flood = upTo(800).map(() => refusalOf(loud.ana.socket, text(loud.matchId)));
  assert.equal((await send(quiet.ana.socket, text(quiet.matchId))).status, 'sent');
  const codes = await Promise.all(flood);
  assert.deepEqual(new Set(codes), new Set([undefined, 'too_many_requests']));
  assert.equal((await loud.sideOf(loud.bo)).unread, codes.filter((code) => !code).length);
});

test('a burst of 200 sends is stored whole and in order', async () => {
  const { ana, matchId } = await couple();
  const acks = await Promise.all(upTo(200).map(() => send(ana.socket, text(matchId))));
  assert.deepEqual(
    acks.map(({ seq }) => seq),
    upTo(200)
  );
});
