// A viewer is a member with their history. It is read in the statement that checks their session,
// because each wait for the database costs more than ranking does.
import { likeWindowStart } from '@adult-dating-chat/rules/matching/likeAllowance';

import { batchLooseSwipes, findViewerById, findViewerBySession } from './historyQueries.js';
import { NUMBER_BYTES, unpackNumbers } from './index/NumberSet.js';
import { Search } from './index/Search.js';
import { lockMembers } from '../members/memberQueries.js';
import { inTransaction } from '../platform/database/rows.js';
import { Refusal } from '../platform/refusal.js';

export const SWIPES_PER_BATCH = 100;

const viewerReader =
  (find) =>
  ({ db, clock, members }, key, heldIds = []) =>
    find(db, {
      ...key,
      ...members.position(),
      heldIds,
      likesSince: new Date(likeWindowStart(clock.now())),
    });

export const viewerBySession = viewerReader(findViewerBySession);
export const viewerById = viewerReader(findViewerById);

/** Calls `ask(search)` on a fresh index, before anything else can change it. */
export async function askIndex({ db, clock, members }, viewer, ask) {
  if (viewer.lat === null) throw new Refusal('location_required');
  if (viewer.loose?.length >= SWIPES_PER_BATCH * NUMBER_BYTES) {
    await inTransaction(db, async (trx) => {
      await lockMembers(trx, [viewer.id]);
      await batchLooseSwipes(trx, viewer.id);
    });
  }
  if (viewer.indexIsBehind) await members.refresh();
  const skipped = unpackNumbers(viewer.batched, viewer.loose, viewer.blocked);
  return ask(new Search(members.index, viewer, clock.now()).skip(skipped));
}
