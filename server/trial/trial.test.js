import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import sharp from 'sharp';

import { must } from '../testing/apiClient.js';
import { startServerProcess } from '../testing/serverProcess.js';

let server;
before(async () => (server = await startServerProcess({ SAMPLE_MEMBERS: '' })));
after(() => server.stop());

const deckOf = async (member) => must(await member.get('/discover?limit=50')).cards;

async function assertPromiseKept(member) {
  const cards = await deckOf(member);
  assert.ok(cards.filter((card) => card.isSample).length >= 20);
  const answers = [];
  for (const card of cards.slice(0, 10)) answers.push(must(await member.swipe(card)));
  assert.ok(answers.some(({ match }) => match?.member.isSample));
}

const NEWCOMERS = {
  'in Lisbon': {},
  'at the North Pole': { location: { lat: 90, lng: 0 }, gender: 'man', seekGenders: ['man'] },
  'on the date line': { location: { lat: -16.8, lng: 180 }, seekGenders: ['non_binary'] },
  'over a hundred years old': { location: { lat: 0, lng: 0 }, birthDate: '1915-02-28' },
  'with the narrowest filters': {
    location: { lat: 1.35, lng: 103.82 },
    preferences: { ageMin: 18, ageMax: 18, maxKm: 1 },
  },
};

for (const [who, options] of Object.entries(NEWCOMERS)) {
  test(`a newcomer ${who} gets 20 samples and a match within ten likes`, async () => {
    await assertPromiseKept(await server.join(options));
  });
}

test('a sample admirer is among the first ten even when real members fit better', async () => {
  const twin = { location: { lat: 48.86, lng: 2.35 }, lifestyle: ['vegan', 'night_owl'] };
  for (let count = 0; count < 11; count++) await server.join(twin);
  await assertPromiseKept(await server.join(twin));
});

test('samples are verified, differently named, and have pictures that load', async () => {
  const member = await server.join({ location: { lat: -33.87, lng: 151.21 } });
  const cards = await deckOf(member);
  assert.equal(new Set(cards.map((card) => card.displayName)).size, cards.length);
  assert.ok(cards.every((card) => card.verified && card.bio && card.photos.length >= 2));
  const picture = must(await member.get(`/media/${cards[0].photos[0]}`));
  assert.equal((await sharp(picture).metadata()).format, 'jpeg');
  assert.ok(must(await member.get('/likes')).count >= 3);
});

test('moving about replaces samples and does not pile them up', async () => {
  const countFiles = async () =>
    (await readdir(path.join(server.dataDir, 'media'), { recursive: true })).filter(
      (name) => name.length > 2
    ).length;
  const atFirst = await countFiles();
  const member = await server.join({ location: { lat: 60, lng: 10 } });
  for (const lng of [20, 30, 40]) must(await member.put('/me/location', { lat: 60, lng }));
  assert.ok((await countFiles()) - atFirst <= 1 + 30 * 3);
  await assertPromiseKept(member);
});

test('an uploaded SVG is still refused once samples have been drawn', async () => {
  const member = await server.join();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  assert.equal((await member.upload(Buffer.from(svg))).body.error.code, 'not_an_image');
});
