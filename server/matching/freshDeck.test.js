import { DAY, HOUR, MINUTE } from '@adult-dating-chat/rules/time';
import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { deleteUser, updateUser } from '../members/memberQueries.js';
import { isInGoodStanding, readWorld } from '../testing/bruteForce.js';
import * as decks from '../testing/deckCheck.js';
import {
  addMembers,
  addReport,
  setSanction,
  setVipUntil,
  stoppedClock,
} from '../testing/population.js';
import { startTestServer } from '../testing/testServer.js';

const CENTRE = { lat: 64.5, lng: 179.9 };
const STEPS = 400;

const clock = stoppedClock(decks.START);
const servers = [];
let db, crowd;

before(async () => {
  servers.push(await startTestServer({ clock }));
  const { databaseUrl, dataDir } = servers[0].services.settings;
  const env = { DATABASE_URL: databaseUrl, DATA_DIR: dataDir };
  if (databaseUrl) servers.unshift(await startTestServer({ clock, env }));
  db = servers[0].db;
});
after(async () => {
  for (const server of servers) await server.close();
});

const later = (span) => new Date(clock.now() + span);

/** A member may well be refused, being banned or blocked by now, but never failed. */
const answered = async (request) => assert.ok((await request).status < 500);

const CHANGES = {
  edit: ({ who, profile }) => updateUser(db, who.id, profile),
  move: ({ client, place }) => answered(client.put('/me/location', place)),
  narrow: ({ client, ranges }) => answered(client.put('/me/preferences', ranges)),
  pause: ({ client, turn }) => answered(client.put('/me/paused', { paused: turn % 3 === 0 })),
  like: ({ client, other }) => answered(client.swipe(other, 'like')),
  pass: ({ client, other }) => answered(client.swipe(other, 'pass')),
  async passAndUndo({ client, other }) {
    const id = randomUUID();
    await answered(client.swipe(other, 'pass', id));
    await answered(client.get('/discover'));
    await answered(client.post('/swipes/undo', { id }));
  },
  block: ({ client, other }) => answered(client.post('/blocks', { userId: other.id })),
  unblock: ({ who }) => db.deleteFrom('blocks').where('blockerId', '=', who.id).execute(),
  boost: ({ other, span }) => updateUser(db, other.id, { boostUntil: later(span) }),
  suspend: ({ other, span }) => setSanction(db, other, { suspendedUntil: later(span) }),
  ban: ({ other, turn }) => setSanction(db, other, { banned: turn % 3 === 0 }),
  async report({ other }) {
    await addReport(db, other);
    await addReport(db, other);
  },
  dismiss: () => db.updateTable('reports').set({ state: 'dismissed' }).execute(),
  async filterAsVip({ who, client, span, ranges, vipFilters }) {
    await setVipUntil(db, who, later(span));
    await answered(client.put('/me/preferences', { ...ranges, vipFilters }));
  },
  leave({ other, turn }) {
    crowd = crowd.filter((member) => member !== other);
    return turn % 2 === 0
      ? updateUser(db, other.id, { deletedAt: later(0) })
      : deleteUser(db, other.id);
  },
  async join({ profile, place }) {
    crowd.push(...(await addMembers(db, [{ ...profile, ...place }])));
  },
  wait: ({ span }) => clock.advance(span),
};

const anyStep = fc.record({
  change: fc.constantFrom(...Object.keys(CHANGES)),
  turn: fc.nat(),
  whoPlace: fc.nat(),
  otherPlace: fc.nat(),
  span: fc.constantFrom(MINUTE, 30 * MINUTE, 5 * HOUR, DAY),
  profile: decks.anyProfile,
  place: decks.anyPlaceAround(CENTRE),
  ranges: decks.anyRanges,
  vipFilters: decks.anyVipFilters,
});

test('after any change, the next deck on every server equals brute force', async () => {
  const sample = (any, numRuns) => fc.sample(fc.noBias(any), { seed: decks.SEED, numRuns });
  crowd = await addMembers(db, sample(decks.anyMemberAround(CENTRE), 70));
  const held = new Map();
  const totals = { cards: 0, gone: 0 };

  for (const [count, step] of sample(anyStep, STEPS).entries()) {
    const who = crowd[step.whoPlace % crowd.length];
    // Mostly someone in their deck, so that the change is one they should notice.
    const known = crowd.filter(({ id }) => held.get(who)?.includes(id));
    const others = known.length > 0 ? known : crowd;
    const other = others[step.otherPlace % others.length];
    const client = who.at(servers[step.turn % servers.length]);
    await CHANGES[step.change]({ ...step, who, other, client });

    const world = await readWorld(db);
    for (const [place, viewer] of [who, other].entries()) {
      const row = world.users.find((user) => user.id === viewer.id);
      if (!row || !isInGoodStanding(world, row, clock.now())) continue;
      const reader = viewer.at(servers[(step.turn + place + 1) % servers.length]);
      const asked = { limit: 10, exclude: count % 2 === 0 ? held.get(viewer) : [] };
      const { cards, gone } = await decks
        .assertExactDeck(reader, world, clock.now(), asked)
        .catch((cause) => {
          throw new Error(`Step ${count} (${step.change}) of seed ${decks.SEED}`, { cause });
        });
      held.set(
        viewer,
        cards.map((card) => card.id)
      );
      totals.cards += cards.length;
      totals.gone += gone.length;
    }
  }
  assert.ok(totals.cards > STEPS && totals.gone > 10, JSON.stringify(totals));
});
