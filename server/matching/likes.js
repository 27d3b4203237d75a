import { isVip } from '@adult-dating-chat/rules/standing';

import { cardsByNumber } from './cards.js';
import { findLikesHistory } from './historyQueries.js';
import { unpackNumbers } from './index/NumberSet.js';
import { Search } from './index/Search.js';
import { FIRST_ID, PAGE_FETCH, readCursor, toPage } from '../platform/paging.js';

const BEFORE_THE_BEST = [Number.MAX_SAFE_INTEGER, FIRST_ID];

/** Those who like the viewer and await an answer. A free member learns only how many. */
export async function listLikes(services, viewer, query) {
  const { db, clock, members } = services;
  const after = readCursor(query, BEFORE_THE_BEST);
  const [history] = await Promise.all([findLikesHistory(db, viewer), members.refresh()]);
  const vip = isVip(viewer, clock.now());

  // If a pass lowered the count while it could be undone, passing and undoing would name admirers.
  const stillCounted = vip ? null : history.undoable;
  const swiped = unpackNumbers(history.batched, history.loose);
  const { count, entries } = new Search(members.index, viewer, clock.now())
    .skip(swiped.filter((number) => number !== stillCounted))
    .skip(unpackNumbers(history.blocked))
    .rankAmong(unpackNumbers(history.admirers), { limit: vip ? PAGE_FETCH : 0, after });

  const numbers = entries.map((entry) => entry.number);
  const cards = await cardsByNumber(services, viewer, numbers);
  const { rows, next } = toPage(
    entries.filter((entry) => cards.has(entry.number)),
    ({ rank, number }) => [rank, cards.get(number).id]
  );
  return { count, cards: rows.map((entry) => cards.get(entry.number)), next };
}
