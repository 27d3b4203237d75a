import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import {
  canRead,
  codeOf,
  heard,
  scenesOn,
  submitSelfie,
  uploadKey,
  userOf,
} from './testing/scenes.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.close());
const { decideOn, hasFile, itemsOn } = scenesOn(server);

const refusalOf = (member, selfieKey) => codeOf(member.post('/verification', { selfieKey }));

test('a selfie must be an unused upload of your own, and one waits at a time', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  assert.equal(await refusalOf(ana, await uploadKey(bo)), 'photo_unusable');
  assert.equal(await refusalOf(ana, ana.profile.photos[0]), 'photo_unusable');
  assert.equal((await userOf(ana)).verification, 'none');

  const keys = [await uploadKey(ana), await uploadKey(ana)];
  const outcomes = await Promise.all(keys.map((key) => refusalOf(ana, key)));
  assert.deepEqual(outcomes.sort(), ['verification_pending', undefined]);
  assert.equal((await userOf(ana)).verification, 'pending');
});

test('only moderators see a selfie; approval deletes it and tells the member and their match', async () => {
  const [ana, bo] = [await server.join(), await server.join()];
  const matchId = await server.match(ana, bo);
  const key = await submitSelfie(ana);
  const [item] = await itemsOn('verifications', ana);
  assert.deepEqual(
    [item.selfieKey, item.member.photos, item.member.age],
    [key, ana.profile.photos, (await userOf(ana)).age]
  );
  const readers = [await server.moderator(), ana, bo];
  assert.deepEqual(await Promise.all(readers.map((one) => canRead(one, key))), [
    true,
    false,
    false,
  ]);

  const told = [
    heard(await ana.connect(), 'me:changed'),
    heard(await bo.connect(), 'match:changed'),
  ];
  await decideOn('verifications', ana, 'approve');
  assert.deepEqual((await Promise.all(told))[1], { id: matchId });
  assert.equal((await userOf(ana)).verification, 'approved');
  assert.equal(await hasFile(key), false);
  assert.equal(await refusalOf(ana, await uploadKey(ana)), 'already_verified');
});

test('a rejected member is told why and may try again', async () => {
  const ana = await server.join();
  const key = await submitSelfie(ana);
  await decideOn('verifications', ana, 'reject', 'fake_identity');
  const { verification, notices } = await userOf(ana);
  assert.deepEqual(
    [verification, notices[0].kind, notices[0].reason],
    ['rejected', 'verification_rejected', 'fake_identity']
  );
  assert.equal(await hasFile(key), false);
  await submitSelfie(ana);
  assert.equal((await itemsOn('verifications', ana)).length, 1);
});
