// The app's own outbox and thread, against the real server, over a line that keeps failing.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { createOutbox } from '../../app/caching/chat/createOutbox.js';
import { createThread, withUnsent } from '../../app/caching/chat/createThread.js';
import { must } from '../testing/apiClient.js';
import { createTestDatabase } from '../testing/testDatabase.js';
import { startTestServer } from '../testing/testServer.js';

const COUNT = 1000;
const SEED = 20_270_106;
const SERVER_RESTARTS_AT = [250, 700];
const APP_RESTARTS_AT = [100, 500, 900];
// Every try of these is lost, so they must be marked failed.
const DOOMED = ['50', '450', '850'];
const TIMING = { patience: 150, retryDelays: [10, 20, 40] };
const RECONNECTING = { reconnection: true, reconnectionDelay: 10, reconnectionDelayMax: 50 };

function seededRandom(seed) {
  return () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
}

async function until(holds) {
  while (!holds()) await pause(5);
}

async function restartableServer(t) {
  const cluster = process.env.TEST_POSTGRES_URL;
  const database = cluster && (await createTestDatabase(cluster));
  const dataDir = await mkdtemp(path.join(tmpdir(), 'dating-faults-'));
  const env = { DATA_DIR: dataDir, DATABASE_URL: database?.url };
  let server = await startTestServer({ env });
  t.after(async () => {
    await server.close();
    await database?.drop();
    await rm(dataDir, { recursive: true, force: true });
  });
  async function restart() {
    await server.close();
    server = await startTestServer({ env: { ...env, PORT: new URL(server.url).port } });
  }
  return { ...server, restart };
}

/** One member's device, whose line loses events and drops while `faults.on` is set. */
async function deviceOf(member, matchId, faults) {
  const socket = await member.connect(RECONNECTING);
  const device = { unsent: [], messages: [], everFailed: new Set() };
  const strikes = (kind, chance) => faults.on && faults.random() < chance && ++faults[kind];
  const lostAcks = new WeakSet();
  socket.on('message:ack', (ack) => strikes('lostAcks', 0.03) && lostAcks.add(ack));
  let disk = '[]';

  const thread = createThread({
    fetchPage: async (range) =>
      must(await member.get(`/matches/${matchId}/messages?${new URLSearchParams(range)}`)).messages,
    onChange: (state) => Object.assign(device, state),
  });
  await thread.catchUp();
  socket.on('connect', thread.catchUp);
  socket.on('message:new', (message) => strikes('lostEvents', 0.03) || thread.receive(message));

  const line = {
    isConnected: () => socket.connected,
    emit(name, message) {
      if (faults.on && DOOMED.includes(message.body)) return;
      if (!strikes('lostEvents', 0.01)) socket.emit(name, message);
      if (strikes('drops', 0.03)) socket.io.engine.close();
    },
    on(name, handler) {
      const listener = (payload) => lostAcks.has(payload) || handler(payload);
      socket.on(name, listener);
      return () => socket.off(name, listener);
    },
  };
  device.launch = () => {
    device.outbox?.close();
    device.outbox = createOutbox({
      storage: {
        load: async () => JSON.parse(disk),
        save: async (all) => (disk = JSON.stringify(all)),
      },
      socket: line,
      isOnline: () => true,
      timing: TIMING,
      onSent: thread.receive,
      onChange(entries) {
        device.unsent = entries;
        for (const { id, status } of entries) if (status === 'failed') device.everFailed.add(id);
      },
    });
  };
  device.launch();
  function close() {
    device.outbox.close();
    socket.close();
  }
  return Object.assign(device, { thread, close });
}

test('1,000 messages are stored and shown once, in order', { timeout: 600_000 }, async (t) => {
  const devices = [];
  t.after(() => devices.forEach((device) => device.close()));
  const server = await restartableServer(t);
  const [ana, bo] = [await server.join({ verified: true }), await server.join({ verified: true })];
  const matchId = await server.match(ana, bo);
  const faults = { on: true, random: seededRandom(SEED), drops: 0, lostAcks: 0, lostEvents: 0 };
  devices.push(await deviceOf(ana, matchId, faults), await deviceOf(bo, matchId, faults));
  const [sender, reader] = devices;
  const sending = () => sender.unsent.filter(({ status }) => status === 'sending').length;

  const written = [];
  for (let number = 1; number <= COUNT; number += 1) {
    const message = {
      id: randomUUID(),
      matchId,
      senderId: ana.id,
      kind: 'text',
      body: `${number}`,
    };
    await sender.outbox.add(message);
    written.push(message.id);
    if (APP_RESTARTS_AT.includes(number)) sender.launch();
    if (SERVER_RESTARTS_AT.includes(number)) await server.restart();
    await until(() => sending() < 20);
  }

  faults.on = false;
  await until(() => {
    for (const { id, status } of sender.unsent) if (status === 'failed') sender.outbox.retry(id);
    return sender.unsent.length === 0;
  });
  assert.ok(faults.drops > 0 && faults.lostAcks > 0 && faults.lostEvents > 0);
  assert.ok(sender.everFailed.size >= DOOMED.length);
  t.diagnostic(`${JSON.stringify(faults)}; ${sender.everFailed.size} marked failed`);

  const stored = [];
  while (stored.length < COUNT) {
    const { messages } = must(await bo.get(`/matches/${matchId}/messages?after=${stored.length}`));
    assert.notEqual(messages.length, 0);
    stored.push(...messages.map(({ id }) => id));
  }
  assert.equal(must(await bo.get(`/matches/${matchId}`)).match.unread, COUNT);
  assert.deepEqual(stored.toSorted(), written.toSorted());
  const neverFailed = (id) => !sender.everFailed.has(id);
  assert.deepEqual(stored.filter(neverFailed), written.filter(neverFailed));

  for (const device of [sender, reader]) {
    // As when the chat comes to the front, and is scrolled to its top.
    await device.thread.catchUp();
    while (device.messages[0].seq > 1) await device.thread.loadEarlier();
    assert.deepEqual(
      withUnsent(device.messages, device.unsent).map(({ id }) => id),
      stored
    );
  }
});
