import { MemberIndex } from './MemberIndex.js';
import { dropForeignStamps, readChanges, readFeedStart, readMemberRange } from './feedQueries.js';

const LOAD_BATCH = 10_000;
const LOADS_AT_ONCE = 3;

async function loadEveryone({ db, clock }, index, lastNumber) {
  let loadedUpTo = 0;
  async function loadRanges() {
    while (loadedUpTo < lastNumber) {
      const members = await readMemberRange(db, loadedUpTo, (loadedUpTo += LOAD_BATCH));
      const now = clock.now();
      for (const member of members) index.put(member, now);
    }
  }
  await Promise.all(Array.from({ length: LOADS_AT_ONCE }, loadRanges));
}

/**
 * Builds the index and keeps it true. `refresh()` resolves, to the number of rows it read, once the
 * index holds everything that was committed before the call. `position()` says how far it has read.
 */
export async function followMembers({ db, clock }) {
  const index = new MemberIndex();
  await dropForeignStamps(db);
  // Taken before the load, so that whatever changes during it is read again.
  const start = await readFeedStart(db);
  await loadEveryone({ db, clock }, index, start.lastNumber);

  let { snapshot } = start;
  let latest = Promise.resolve();
  let waiting = null;

  function position() {
    const [, xmax, running] = snapshot.split(':');
    return { xmax, running };
  }

  async function applyChanges() {
    waiting = null;
    const feed = await readChanges(db, position());
    const now = clock.now();
    for (const { number, member } of feed.changes) {
      if (member) index.put(member, now);
      else index.remove(number);
    }
    snapshot = feed.snapshot;
    return feed.changes.length;
  }

  // A read already under way may have missed the caller's change, so callers share the next one.
  function refresh() {
    waiting ??= latest.then(applyChanges, applyChanges);
    latest = waiting;
    return waiting;
  }

  return { index, position, refresh };
}
