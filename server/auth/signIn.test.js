import { DAY, HOUR, MINUTE } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';

import { networkOf } from './addresses.js';
import { clientFor, must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer({ env: { TRUST_PROXY: 'on' } })));
after(() => server.close());

const from = (network = 1) => ({ 'x-forwarded-for': `192.0.2.${network}` });
const start = (body, network) => server.visitor.post('/auth/start', body, from(network));
const verify = (body, network) => server.visitor.post('/auth/verify', body, from(network));
const refusalOf = async (request) => (await request).body.error?.code;
const notThe = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function codeSentTo(email) {
  must(await start({ email }));
  return server.codeFor(email);
}

test('every spelling of an address reaches one account', async () => {
  const spellings = {
    'ana@example.com': [{ email: ' Ana@Example.com ' }, { email: 'ana@example.com' }],
    '+12015550123': [
      { phone: '(201) 555-0123', region: 'us' },
      { phone: '00 1 201-555-0123', region: 'GB' },
      { phone: '＋1 201 555 0123' },
    ],
  };
  for (const [address, typings] of Object.entries(spellings)) {
    const ids = new Set();
    for (const typed of typings) {
      must(await start(typed));
      ids.add(must(await verify({ ...typed, code: server.codeFor(address) })).user.id);
    }
    assert.equal(ids.size, 1);
  }
  assert.equal(await refusalOf(start({ phone: '555-0123' })), 'phone_invalid');
  assert.equal(await refusalOf(start({})), 'address_required');
});

test('a code works once, and for ten minutes', async () => {
  const email = 'once@example.com';
  const code = await codeSentTo(email);
  const answers = await Promise.all([verify({ email, code }), verify({ email, code })]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
  const late = await codeSentTo(email);
  server.clock.advance(10 * MINUTE);
  assert.equal(await refusalOf(verify({ email, code: late })), 'code_expired');
});

test('five wrong tries lock a stranger out, and not the owner', async () => {
  const email = 'guessed@example.com';
  const code = await codeSentTo(email);
  const guesses = Array.from({ length: 8 }, () => verify({ email, code: notThe(code) }, 2));
  const refusals = await Promise.all(guesses.map(refusalOf));
  assert.equal(refusals.filter((refusal) => refusal === 'code_wrong').length, 5);
  assert.equal(await refusalOf(verify({ email, code }, 2)), 'too_many_tries');
  must(await start({ email }, 2));
  assert.ok(must(await verify({ email, code })).token);
});

test('an address gets five codes an hour from one network, and twenty from all', async () => {
  const email = 'flooded@example.com';
  for (const network of [1, 2, 3, 4]) {
    for (let count = 0; count < 5; count++) must(await start({ email }, network));
    assert.equal(await refusalOf(start({ email }, network)), 'too_many_codes');
  }
  assert.equal(await refusalOf(start({ email }, 5)), 'too_many_codes');
  server.clock.advance(HOUR);
  assert.equal((await start({ email })).status, 204);
});

test('one IPv6 customer is one network', () => {
  assert.equal(networkOf('2001:db8:1:2::1'), networkOf('2001:db8:1:2:ffff::9'));
  assert.notEqual(networkOf('::ffff:192.0.2.1'), networkOf('::ffff:192.0.2.2'));
});

test('neither a code nor a token is stored as it is', async () => {
  const { token } = await server.signIn();
  const code = await codeSentTo('hashed@example.com');
  const rowsOf = (table) => server.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rowsOf('sessions'), await rowsOf('signInCodes')]);
  assert.ok(!stored.includes(token) && !stored.includes(code) && !stored.includes('hashed@'));
});

test('signing out ends that session and its socket, and no other', async () => {
  const phone = await server.signIn('two@example.com');
  const laptop = await server.signIn('two@example.com');
  const closed = once(await phone.connect(), 'disconnect');
  must(await phone.post('/auth/sign-out'));
  await closed;
  assert.deepEqual([(await phone.get('/me')).status, (await laptop.get('/me')).status], [401, 200]);
  await assert.rejects(phone.connect(), ({ data }) => data.code === 'session_over');
});

test('a session ends after 30 days unused, and use renews it', async () => {
  const member = await server.signIn();
  const statuses = [];
  for (const days of [29, 29, 30]) {
    server.clock.advance(days * DAY);
    statuses.push((await member.get('/me')).status);
  }
  assert.deepEqual(statuses, [200, 200, 401]);
});

test('all routes but three need a session', async () => {
  const stranger = clientFor(server.url, 'not-a-token');
  const open = [];
  for (const { method, url } of server.routes) {
    const call = stranger[String(method).toLowerCase()];
    if (call && (await call(url)).status !== 401) open.push(url);
  }
  assert.deepEqual(open.sort(), ['/auth/start', '/auth/verify', '/health']);
});
