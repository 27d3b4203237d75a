import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { callRoute, routeNames, routeTable } from './testing/routeTable.js';
import { block, heard, report, say, scenesOn, submitSelfie } from './testing/scenes.js';
import { must } from '../testing/apiClient.js';
import { startTestServer } from '../testing/testServer.js';

const PRIVATE_FIELDS = new Set([
  'lat',
  'lng',
  'location',
  'cityId',
  'cityName',
  'birthDate',
  'email',
  'phone',
  'address',
  'authId',
  'addressHash',
  'reportedHash',
  'reporterHash',
  'reporterId',
  'blockedHash',
  'preferences',
  'ageMin',
  'ageMax',
  'maxKm',
  'vipFilters',
  'seekGenders',
]);
const PRIVATE_VALUES = /1983-11-2|38\.77|-9\.19|@example\.com/;
const SECRETS = { birthDate: '1983-11-23', location: { lat: 38.77, lng: -9.19 } };

// The refusal that each kind of caller meets at each gate; none where they pass.
const VISITOR = 'session_over';
const REFUSED = {
  public: {},
  anySession: { visitor: VISITOR },
  signedIn: { visitor: VISITOR, suspended: 'suspended', banned: 'banned' },
};
REFUSED.onboarded = {
  ...REFUSED.signedIn,
  newcomer: 'profile_required',
  moderator: 'profile_required',
};
REFUSED.moderator = {
  ...REFUSED.signedIn,
  newcomer: 'moderators_only',
  stranger: 'moderators_only',
  blocked: 'moderators_only',
};

const server = await startTestServer();
after(() => server.close());
const { couple, itemsOn, sanction } = scenesOn(server);

const { ana, bo, matchId } = await couple(SECRETS, SECRETS);
const callers = {
  visitor: server.visitor,
  newcomer: await server.signIn(),
  stranger: await server.join({ vip: true }),
  blocked: await server.join({ vip: true }),
  suspended: await server.join(),
  banned: await server.join(),
  moderator: await server.moderator(),
};
await say(ana, matchId, 'Between us');
await report(bo, ana);
await block(ana, callers.blocked);
await sanction(callers.suspended, 'suspend');
await sanction(callers.banned, 'ban');
must(await ana.swipe(callers.stranger));
const table = routeTable({ ana, matchId, reportId: (await itemsOn('reports', ana))[0].id });

function assertNothingPrivate(answer, where) {
  const text = JSON.stringify(answer, (field, value) => {
    assert.ok(!PRIVATE_FIELDS.has(field), `${where} holds ${field}`);
    return value;
  });
  assert.doesNotMatch(text, PRIVATE_VALUES, where);
}

test('every route has a row, and every row a route', () => {
  assert.deepEqual(routeNames(server).sort(), Object.keys(table).sort());
});

test('what only a match or a moderator receives holds nothing private either', async () => {
  const cy = await server.join(SECRETS);
  await submitSelfie(cy);
  const announced = heard(await bo.connect(), 'match:new');
  await server.match(cy, bo);
  const answers = [
    await announced,
    must(await bo.get(`/matches/${matchId}`)).match,
    must(await bo.get(`/matches/${matchId}/messages`)).messages[0],
    (await itemsOn('verifications', cy))[0],
    (await itemsOn('photos', cy))[0],
  ];
  await block(bo, cy);
  answers.push(must(await bo.get('/matches/past')).matches[0]);
  for (const answer of answers) {
    assert.ok(answer.id);
    assertNothingPrivate(answer, 'An answer');
  }
});

for (const [name, row] of Object.entries(table)) {
  test(name, async () => {
    for (const [kind, caller] of Object.entries(callers)) {
      const client = row.endsSession && caller.email ? await server.signIn(caller.email) : caller;
      const { status, body } = await callRoute(client, name, row);
      const where = `The answer to the ${kind}`;
      const refusal = REFUSED[row.gate][kind];
      if (refusal) assert.equal(body.error?.code, refusal, where);
      else assert.equal(status, row[kind] ?? row.status, where);

      if (row.isOwn && !refusal) assert.equal(body.user?.id, caller.id, where);
      else assertNothingPrivate(body, where);
    }
  });
}
