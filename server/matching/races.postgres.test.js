// The embedded database runs one transaction at a time, so only PostgreSQL can show these.
import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { SWIPES_PER_BATCH } from './viewer.js';
import { updateUser } from '../members/memberQueries.js';
import { removePhoto } from '../moderation/decisionQueries.js';
import { must } from '../testing/apiClient.js';
import { eventually, startDeployment } from '../testing/deployment.js';
import { addMembers, alike } from '../testing/population.js';

// More at once would only queue for a connection, and use up the machine's open files.
const PAIRS_AT_ONCE = 50;

let deployment, db, east, west;
before(async () => {
  deployment = await startDeployment();
  db = deployment.db;
  [east, west] = await Promise.all([deployment.addProcess(), deployment.addProcess()]);
});
after(() => deployment.close());

/** Runs `race` on new pairs whose members are on different processes, and returns its answers. */
async function forPairs(count, race) {
  const answers = [];
  while (answers.length < count) {
    const members = await addMembers(db, alike(2 * PAIRS_AT_ONCE));
    const others = members.splice(PAIRS_AT_ONCE);
    const races = members.map((one, place) => race(one.at(east), others[place].at(west), one));
    answers.push(...(await Promise.all(races)));
  }
  return answers;
}

const matchesOf = async (member) => must(await member.get('/matches')).matches;
const countOf = (answers) => answers.filter(Boolean).length;

test('1,000 crossing likes make 1,000 matches, each announced once to each member', async () => {
  const outcomes = await forPairs(1000, async (one, other) => {
    const heard = [[], []];
    const sockets = await Promise.all([one.connect(), other.connect()]);
    sockets.forEach((socket, side) => socket.on('match:new', ({ id }) => heard[side].push(id)));
    const answers = await Promise.all([one.swipe(other), other.swipe(one)]);
    const made = answers.flatMap((answer) => must(answer).match?.id ?? []);
    if (made.length > 0) await eventually(() => heard.every((ids) => ids.length > 0));
    const listed = await Promise.all([one, other].map(matchesOf));
    sockets.forEach((socket) => socket.close());
    return { made, heard, listed: listed.map((matches) => matches.map((match) => match.id)) };
  });
  assert.equal(countOf(outcomes.map(({ made }) => made.length === 1)), 1000);
  for (const { made, heard, listed } of outcomes) {
    assert.deepEqual({ heard, listed }, { heard: [made, made], listed: [made, made] });
  }
});

test('100 likes at once from a free member save exactly 50', async () => {
  const targets = await addMembers(db, alike(100));
  const saved = [];
  for (const member of await addMembers(db, alike(5))) {
    const likes = targets.map((target, place) => member.at(place % 2 ? east : west).swipe(target));
    const refusals = (await Promise.all(likes)).flatMap(({ body }) => body.error?.code ?? []);
    assert.ok(refusals.every((code) => code === 'out_of_likes'));
    const swipes = db.selectFrom('swipes').innerJoin('users', 'number', 'fromNumber');
    const rows = await swipes.select('seq').where('users.id', '=', member.id).execute();
    assert.equal(rows.length, 100 - refusals.length);
    saved.push(rows.length);
  }
  assert.deepEqual(saved, [50, 50, 50, 50, 50]);
});

test('a like racing a block leaves no open match', async () => {
  const leftOpen = await forPairs(300, async (blocker, liker) => {
    must(await blocker.swipe(liker));
    const [like, block] = await Promise.all([
      liker.swipe(blocker),
      blocker.post('/blocks', { userId: liker.id }),
    ]);
    must(block);
    assert.ok(like.body.match || like.body.error.code === 'unavailable');
    const sides = db.selectFrom('matchSides').select('id').where('userId', '=', liker.id);
    return sides.where('state', '=', 'active').executeTakeFirst();
  });
  assert.equal(countOf(leftOpen), 0);
});

test('a like racing an undo has the outcome of one order or the other', async () => {
  const impossible = await forPairs(300, async (one, other, member) => {
    const id = randomUUID();
    must(await other.swipe(one));
    must(await one.swipe(other, 'pass', id));
    const undoing = one.post('/swipes/undo', { id });
    const liking = [east, west, east, west, east, west].map((at) => member.at(at).swipe(other));
    const [undo, ...likes] = await Promise.all([undoing, ...liking]);
    if ([undo, ...likes].some(({ status }) => status !== 200)) return true;
    // Before the undo a like changes nothing. After it, the first is paid for and matches.
    const spent = 50 - must(await one.get('/discover?limit=1')).likesLeft;
    const made = countOf(likes.map(({ body }) => body.match));
    return made !== spent || (await matchesOf(other)).length !== spent;
  });
  assert.equal(countOf(impossible), 0);
});

test('an undo racing the batching of a long history brings the card back', async () => {
  const earlier = (await addMembers(db, alike(SWIPES_PER_BATCH))).map((member) => member.id);
  const lost = await forPairs(300, async (one, other, member) => {
    await sql`insert into swipes (id, from_number, to_number, action, created_at)
      select them.id, me.number, them.number, 'pass', now() from users me, users them
      where me.id = ${one.id} and them.id = any(${earlier})`.execute(db);
    const id = randomUUID();
    must(await one.swipe(other, 'pass', id));
    const deck = () => member.at(west).get(`/discover?limit=1&exclude=${other.id}`);
    (await Promise.all([one.post('/swipes/undo', { id }), deck()])).forEach(must);
    return must(await deck()).gone.length > 0;
  });
  assert.equal(countOf(lost), 0);
});

test('a change that commits after a later one still reaches the next deck', async () => {
  const [viewer, slow, quick] = await addMembers(db, alike(3, { lat: 10, lng: 10 }));
  const decks = () =>
    Promise.all(
      [east, west].map(async (server) =>
        must(await viewer.at(server).get('/discover')).cards.map((card) => card.id)
      )
    );
  await db.transaction().execute(async (trx) => {
    await updateUser(trx, slow.id, { paused: true });
    await updateUser(db, quick.id, { paused: true });
    assert.deepEqual(await decks(), [[slow.id], [slow.id]]);
  });
  assert.deepEqual(await decks(), [[], []]);
});

test('killing a process loses no acknowledged swipe', async () => {
  const doomed = await deployment.addProcess();
  const members = await addMembers(db, alike(60));
  const targets = members.splice(20);
  const acknowledged = [];
  async function swipeUntilCutOff(member) {
    for (const target of targets) {
      const id = randomUUID();
      const swiped = member.at(doomed).swipe(target, 'like', id);
      if ((await swiped.catch(() => null))?.status !== 200) return;
      if (acknowledged.push(id) === 300) doomed.kill();
    }
  }
  await Promise.all(members.map(swipeUntilCutOff));
  assert.ok(acknowledged.length >= 300 && acknowledged.length < 800);
  const saved = await db
    .selectFrom('swipes')
    .select('id')
    .where('id', 'in', acknowledged)
    .execute();
  assert.equal(saved.length, acknowledged.length);
});

test('an edit racing the removal of a photo shows both on the card', async () => {
  const staleCards = await forPairs(300, async (one, other) => {
    const photo = { storageKey: randomUUID(), position: 0, createdAt: new Date() };
    await db.insertInto('media').values({ storageKey: photo.storageKey }).execute();
    await db
      .insertInto('photos')
      .values({ ...photo, userId: one.id, moderation: 'ok' })
      .execute();
    must(await one.swipe(other));
    await Promise.all([
      updateUser(db, one.id, { bio: 'Edited' }),
      removePhoto(db, one.id, photo.storageKey),
    ]);
    const { bio, photos } = must(await other.swipe(one)).match.member;
    return bio !== 'Edited' || photos.length > 0;
  });
  assert.equal(countOf(staleCards), 0);
});
