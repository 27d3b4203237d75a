import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { test } from 'node:test';
import pg from 'pg';

import { must } from '../testing/apiClient.js';
import { createTestDatabase } from '../testing/testDatabase.js';
import { startTestServer } from '../testing/testServer.js';

const FIXTURES = new URL('fixtures/', import.meta.url);
const SECRET = 'the key that hashed the fixture addresses';
const SOON_AFTER_THE_DUMP = Date.parse('2027-01-06T12:00:00Z');

const namesOf = (people) => people.map((person) => person.displayName);

async function opensWhole(t, fixture) {
  const database = await createTestDatabase(process.env.TEST_POSTGRES_URL);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile(new URL(fixture, FIXTURES), 'utf8'));
  await client.end();
  const server = await startTestServer({
    env: { DATABASE_URL: database.url, SECRET },
    clock: { now: () => SOON_AFTER_THE_DUMP },
  });
  t.after(() => server.close().then(database.drop));

  const ana = await server.signIn('ana@example.com');
  const read = async (path) => must(await ana.get(path));
  const { user } = await read('/me');
  assert.deepEqual(
    [user.bio, user.birthDate, user.isVip, user.verification, user.photos[0].moderation],
    ['Olá', '1995-05-17', true, 'approved', 'ok']
  );
  assert.deepEqual(user.preferences.vipFilters.intention, ['long_term']);
  assert.deepEqual(namesOf((await read('/discover')).cards), ['Cy', 'Flo']);
  assert.deepEqual(namesOf((await read('/likes')).cards), ['Cy']);
  assert.deepEqual(namesOf((await read('/blocks')).blocks), ['Ed']);

  const [match] = (await read('/matches')).matches;
  assert.deepEqual([match.member.displayName, match.unread], ['Bo', 2]);
  const { messages } = await read(`/matches/${match.id}/messages`);
  assert.deepEqual(
    messages.map(({ body }) => body),
    ['Hi Ana', 'Coffee? ☕']
  );

  const moderator = await server.moderator();
  const { items } = must(await moderator.get('/moderation/reports'));
  assert.deepEqual(
    items.map(({ note }) => note),
    ['Asked for money']
  );
  const bannedThenDeleted = await server.signIn('gus@example.com');
  assert.equal(must(await bannedThenDeleted.get('/me')).user.status, 'banned');
}

for (const fixture of await readdir(FIXTURES)) {
  test(`the database ${fixture} opens whole`, (t) => opensWhole(t, fixture));
}
