import { REFUSALS } from '@adult-dating-chat/rules/refusals';
import { jsonValue, sample } from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { callRoute, pathOf, routeTable } from './testing/routeTable.js';
import { heard, report, say, scenesOn } from './testing/scenes.js';
import { FIRST_ID } from '../platform/paging.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const SEED = 20270106;
const RANDOM_VALUES = 12;

const AWKWARD = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], [[]], [null], ['a', 'a'], {}],
  ...['', ' ', '\0', '\ud800', '%', "'", 'NaN', '1e999', '__proto__', 'x'.repeat(2000)],
  ...[
    '0000-00-00',
    FIRST_ID,
    `9999999999999_${FIRST_ID}`,
    `9999999999999_9999999999999_${FIRST_ID}`,
  ],
  { toString: null, valueOf: null },
  { length: 1e9 },
];
const VALUES = [
  ...AWKWARD,
  ...sample(jsonValue({ maxDepth: 2, stringUnit: 'binary' }), {
    seed: SEED,
    numRuns: RANDOM_VALUES,
  }),
];
const RAW_BODIES = ['{', '{"__proto__":{"a":1}}', '['.repeat(5000), 'x'.repeat(40_000)];
const CONTENT_TYPES = [
  'application/json',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];

// Fields that the well-formed requests leave out.
const OTHER_FIELDS = {
  'POST /auth/start': [{ email: '' }],
  'POST /auth/verify': [{ email: 'someone@example.com', code: '123456' }],
  'POST /moderation/sanctions/search': [{ email: '' }],
  'PUT /me/location': [{ cityId: '' }],
};

const asText = (value) =>
  (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed();

/** Copies of `fields`, each with one field missing or wrong. */
const spoilt = (fields, values) =>
  Object.keys(fields).flatMap((key) => values.map((value) => ({ ...fields, [key]: value })));

function variantsOf(name, row) {
  const bodies = row.body ? [row.body, ...(OTHER_FIELDS[name] ?? [])] : [];
  const texts = VALUES.map(asText);
  const twice = Object.entries(row.query ?? {}).flatMap((pair) => [pair, pair]);
  return [
    ...spoilt(row.params ?? {}, texts).map((params) => ({ params })),
    ...[...spoilt(row.query ?? {}, texts), twice].map((query) => ({ query })),
    ...bodies
      .flatMap((body) => [...VALUES, ...spoilt(body, [undefined, ...VALUES])])
      .map((body) => ({ body })),
  ].map((change) => ({ ...row, ...change }));
}

const server = await startTestServer();
after(() => server.close());
const { couple, itemsOn } = scenesOn(server);

// A verified VIP who moderates, so that requests get past every gate.
const EMAIL = 'moderator@example.com';
const { ana, bo } = await couple();
await server.join({ email: EMAIL, vip: true });
const caller = await server.moderator();
await server.db
  .updateTable('users')
  .set({ verification: 'approved' })
  .where('id', '=', caller.id)
  .execute();
const matchId = await server.match(caller, bo);
await report(bo, ana);
const table = routeTable({ ana, matchId, reportId: (await itemsOn('reports', ana))[0].id });

test('socket events are refused or ignored, and the socket still works', async () => {
  const socket = await caller.connect();
  const text = { id: randomUUID(), matchId, kind: 'text', body: 'Hello' };
  const photo = { id: randomUUID(), matchId, kind: 'photo', photoKey: randomUUID() };
  const values = [undefined, Buffer.from('bytes'), ...VALUES];
  const marks = [...values, ...spoilt({ matchId, seq: 1 }, values)];
  const fresh = (message) => (message.id === text.id ? { ...message, id: randomUUID() } : message);
  const messages = [...values, ...spoilt(text, values).map(fresh), ...spoilt(photo, values)];

  // A read mark has no answer, so a fault in one would show only in the log.
  const faults = test.mock.method(server.services.log, 'error');
  for (const [place, message] of messages.entries()) {
    socket.emit('message:read', marks[place % marks.length]);
    socket.emit('message:send', message);
    const { error } = await heard(socket, 'message:ack');
    assert.ok(!error || REFUSALS[error.code].status < 500, JSON.stringify(message));
  }
  assert.equal(faults.mock.callCount(), 0);
  await say(caller, matchId, 'Still working');
});

test('a handshake with a malformed token is refused', async () => {
  for (const token of AWKWARD) {
    await assert.rejects(
      server.visitor.connect({ auth: { token } }),
      ({ data }) => data.code === 'session_over'
    );
  }
  server.visitor.disconnect();
});

for (const [name, row] of Object.entries(table)) {
  test(`${name} never answers 5xx`, async () => {
    const client = row.endsSession ? await server.join() : caller;
    const [method] = name.split(' ');
    const faults = [];
    if (method !== 'GET') {
      for (const body of RAW_BODIES) {
        for (const type of CONTENT_TYPES) {
          const headers = { authorization: `Bearer ${client.token}`, 'content-type': type };
          const response = await fetch(server.url + pathOf(name, row), { method, headers, body });
          await response.arrayBuffer();
          if (response.status >= 500) faults.push({ type, body: body.slice(0, 30) });
        }
      }
    }
    for (const request of variantsOf(name, row)) {
      if ((await callRoute(client, name, request)).status >= 500) faults.push(request);
    }
    assert.deepEqual(faults, []);
    must(await caller.get('/me'));
  });
}
