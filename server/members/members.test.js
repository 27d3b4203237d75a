import { DAY } from '@adult-dating-chat/rules/time';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { must, PROFILE } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const refusalOf = async (request) => (await request).body.error?.code;
const keyFrom = async (member) => must(await member.upload()).storageKey;
const isStored = (key) => server.services.files.get(key).then(Boolean, () => false);
const exists = async ({ id }) =>
  Boolean(await server.db.selectFrom('users').select('id').where('id', '=', id).executeTakeFirst());

test('an under-18 birth date erases the account, its session and its uploads', async () => {
  const child = await server.signIn();
  const key = await keyFrom(child);
  const birthDate = `${new Date().getUTCFullYear() - 16}-01-01`;
  assert.equal(await refusalOf(child.put('/me/profile', { birthDate })), 'underage');
  assert.equal((await child.get('/me')).status, 401);
  assert.deepEqual([await exists(child), await isStored(key)], [false, false]);
});

test('a mistyped date keeps the account and its uploads', async () => {
  const member = await server.signIn();
  const photos = [await keyFrom(member)];
  const save = (birthDate) => member.put('/me/profile', { ...PROFILE, photos, birthDate });
  assert.equal(await refusalOf(save('1990-02-30')), 'birth_date_invalid');
  assert.equal(await refusalOf(save('2990-02-03')), 'birth_date_future');
  assert.equal(await refusalOf(member.get('/discover')), 'profile_required');
  assert.equal(must(await save('1990-02-03')).user.birthDate, '1990-02-03');
  assert.equal(await refusalOf(save('2020-02-03')), 'birth_date_locked');
  assert.ok(await exists(member));
});

test('editing photos keeps reviews and order, and removes dropped files', async () => {
  const member = await server.join({ photoCount: 2, approvePhotos: true });
  const [dropped, kept] = member.profile.photos;
  const added = await keyFrom(member);
  const { user } = must(await member.put('/me/profile', { ...PROFILE, photos: [added, kept] }));
  assert.deepEqual(user.photos, [
    { storageKey: added, moderation: 'pending' },
    { storageKey: kept, moderation: 'ok' },
  ]);
  assert.equal(await isStored(dropped), false);
});

test('another member’s upload is refused, and nothing of that edit is saved', async () => {
  const [ana, ben] = [await server.join(), await server.join()];
  const edit = { ...PROFILE, displayName: 'Changed', photos: [await keyFrom(ben)] };
  assert.equal(await refusalOf(ana.put('/me/profile', edit)), 'photo_unusable');
  assert.equal(must(await ana.get('/me')).user.displayName, ana.displayName);
});

test('a position is rounded before it is stored', async () => {
  const { id } = await server.join({ location: { lat: 38.72499, lng: -9.135 } });
  const [{ lat, lng }] = await server.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .execute();
  assert.deepEqual([lat, lng].map(Number), [38.72, -9.14]);
});

test('cities are found without accents or case, largest first, and can be chosen', async () => {
  const member = await server.signIn();
  const search = async (q) => must(await member.get(`/cities?q=${encodeURIComponent(q)}`)).cities;
  for (const [typed, name, country] of [
    [' SAO paulo', 'São Paulo', 'BR'],
    ['lodz', 'Łódź', 'PL'],
    ['paris', 'Paris', 'FR'],
    ['Paris, TX', 'Paris', 'US'],
    ['St. Petersburg', 'Saint Petersburg', 'RU'],
  ]) {
    const [city] = await search(typed);
    assert.deepEqual([city.name, city.country], [name, country]);
  }
  const nearOf = async (q) =>
    (await search(q)).filter(({ name }) => q.startsWith(`${name},`)).map(({ near }) => near);
  assert.deepEqual(await nearOf('Lisbon, Portugal'), [null]);
  assert.deepEqual(await nearOf('Valence, France'), ['Grenoble', 'Toulouse']);
  assert.deepEqual([await search(''), await search('%')], [[], []]);
  const [{ id }] = await search('tokyo');
  const { location } = must(await member.put('/me/location', { cityId: id })).user;
  assert.deepEqual([location.cityName, location.lat], ['Tokyo', 35.69]);
  assert.equal(await refusalOf(member.put('/me/location', { cityId: '0' })), 'location_invalid');
});

test('a free member can save empty VIP filters only', async () => {
  const member = await server.join();
  const save = (vipFilters) =>
    member.put('/me/preferences', { ageMin: 20, ageMax: 40, maxKm: 5, vipFilters });
  assert.equal(await refusalOf(save({ verifiedOnly: true })), 'vip_required');
  assert.equal(must(await save({ interests: [] })).user.preferences.maxKm, 5);
});

test('abandoned sign-ups and unattached uploads go after a day, but no moderator', async () => {
  const accounts = [await server.signIn(), await server.moderator(), await server.join()];
  const keys = [await keyFrom(accounts[2]), ...accounts[2].profile.photos];
  server.clock.advance(DAY);
  await server.runJobs();
  assert.deepEqual(await Promise.all(accounts.map(exists)), [false, true, true]);
  assert.deepEqual(await Promise.all(keys.map(isStored)), [false, true]);
});
