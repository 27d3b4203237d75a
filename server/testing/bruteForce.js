// Discover as the rules word it, over whole tables. It shares no code with the server or rules/,
// and measures distance by another formula.

const TABLES = ['users', 'sanctions', 'entitlements', 'reports', 'blocks', 'swipes'];

export async function readWorld(db) {
  const world = {};
  for (const table of TABLES) world[table] = await db.selectFrom(table).selectAll().execute();
  return world;
}

function pointOnSphere({ lat, lng }) {
  const [phi, lambda] = [lat, lng].map((degrees) => (Number(degrees) * Math.PI) / 180);
  return [Math.cos(phi) * Math.cos(lambda), Math.cos(phi) * Math.sin(lambda), Math.sin(phi)];
}

export function kmBetween(one, other) {
  const [from, to] = [one, other].map(pointOnSphere);
  const chord = Math.hypot(...from.map((value, axis) => value - to[axis]));
  return 2 * 6371.0088 * Math.asin(Math.min(1, chord / 2));
}

function ageOf({ birthDate }, now) {
  const today = new Date(now).toISOString();
  const hadBirthday = today.slice(5, 10) >= birthDate.slice(5);
  return today.slice(0, 4) - birthDate.slice(0, 4) - (hadBirthday ? 0 : 1);
}

function wants(one, other, now) {
  const age = Math.min(99, ageOf(other, now));
  return one.seekGenders.includes(other.gender) && age >= one.ageMin && age <= one.ageMax;
}

function jaccard(mine, theirs) {
  const all = new Set([...mine, ...theirs]).size;
  return all && mine.filter((tag) => theirs.includes(tag)).length / all;
}

function passes({ intention, interests, lifestyle, verifiedOnly }, other) {
  const anyOf = (wanted, held) => wanted.length === 0 || wanted.some((tag) => held.includes(tag));
  return (
    anyOf(intention, [other.intention]) &&
    anyOf(interests, other.interests) &&
    anyOf(lifestyle, other.lifestyle) &&
    (!verifiedOnly || other.verification === 'approved')
  );
}

export const isInGoodStanding = ({ sanctions }, user, now) =>
  !user.deletedAt &&
  !sanctions.some(
    (row) => row.addressHash === user.addressHash && (row.banned || row.suspendedUntil > now)
  );

function isOnShow(world, user, now) {
  const reports = world.reports.filter(
    (row) =>
      row.reportedHash === user.addressHash && row.state === 'open' && row.countsTowardsHiding
  );
  const isComplete = user.onboardedAt !== null && user.lat !== null;
  return isComplete && !user.paused && reports.length < 3 && isInGoodStanding(world, user, now);
}

function fitsButForDistance(world, me, other, now) {
  const blocks = (one, two) =>
    world.blocks.some((row) => row.blockerId === one.id && row.blockedHash === two.addressHash);
  const isVip = world.entitlements.some((row) => row.userId === me.id && row.expiresAt > now);
  return (
    other.id !== me.id &&
    isOnShow(world, other, now) &&
    wants(me, other, now) &&
    wants(other, me, now) &&
    !blocks(me, other) &&
    !blocks(other, me) &&
    !world.swipes.some(
      (row) => row.fromNumber === me.number && row.toNumber === other.number && !row.undone
    ) &&
    (!isVip || !me.vipFilters || passes(me.vipFilters, other))
  );
}

/** What GET /discover and POST /discover/count must answer. */
export function expectedDeck(world, viewerId, now, { limit, exclude }) {
  const me = world.users.find((user) => user.id === viewerId);
  const fitting = world.users
    .filter((other) => fitsButForDistance(world, me, other, now))
    .map((other) => {
      const km = kmBetween(me, other);
      const score =
        0.5 * jaccard(me.interests, other.interests) +
        0.2 * (me.intention === other.intention) +
        0.15 * jaccard(me.lifestyle, other.lifestyle) +
        0.15 * (1 - km / me.maxKm);
      const rank = Number((score * (other.boostUntil > now ? 1.5 : 1)).toFixed(9));
      const card = {
        id: other.id,
        age: ageOf(other, now),
        distanceKm: Math.max(1, Math.round(km)),
        compatibility: Math.round(Number((score * 100).toFixed(7))),
      };
      return { id: other.id, km, rank, card };
    })
    .sort((a, b) => b.rank - a.rank || (a.id < b.id ? -1 : 1));

  const offered = fitting.filter(({ km }) => km <= me.maxKm);
  const isNew = ({ id }) => !exclude.includes(id);
  const cards = offered.filter(isNew).map(({ card }) => card);
  const nearest = Math.min(...fitting.filter(isNew).map(({ km }) => km));
  return {
    cards: cards.slice(0, limit),
    gone: exclude.filter((id) => !offered.some((other) => other.id === id)),
    nearestKm: cards.length === 0 && nearest <= 300 ? Math.ceil(nearest) : null,
    count: offered.length,
  };
}
