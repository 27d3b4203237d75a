import { DISTANCE_KM } from '@adult-dating-chat/rules/limits';
import { likeAllowance } from '@adult-dating-chat/rules/matching/likeAllowance';
import { isVip } from '@adult-dating-chat/rules/standing';

import { cardsByNumber } from './cards.js';
import { findDeckHistory } from './historyQueries.js';
import { unpackNumbers } from './index/NumberSet.js';
import { Search } from './index/Search.js';
import { parsePreferences } from '../members/placeOperations.js';
import { Refusal } from '../platform/refusal.js';

/** Calls `ask(search, history)` on a fresh index, before anything else can change it. */
async function askIndex({ db, clock, members }, viewer, heldIds, ask) {
  if (viewer.lat === null) throw new Refusal('location_required');
  const [history] = await Promise.all([
    findDeckHistory(db, viewer, heldIds, clock.now()),
    members.refresh(),
  ]);
  const search = new Search(members.index, viewer, clock.now())
    .skip(unpackNumbers(history.swiped))
    .skip(unpackNumbers(history.blocked));
  return ask(search, history);
}

export async function dealDeck(services, viewer, { limit, exclude }) {
  const vip = isVip(viewer, services.clock.now());
  const { winners, ...rest } = await askIndex(services, viewer, exclude, (search, history) => {
    const { held, count, oldestAt } = history;
    const gone = exclude.filter((id) => !(id in held && search.offers(held[id])));
    const winners = search.skip(Object.values(held)).best(limit);
    const km = winners.length === 0 ? search.nearestKm(DISTANCE_KM.max) : null;
    return {
      winners,
      gone,
      nearestKm: km && Math.ceil(km),
      ...likeAllowance({ vip, count, oldestAt }),
    };
  });
  const cards = await cardsByNumber(services, viewer, winners);
  return { cards: [...cards.values()], ...rest };
}

export function countCandidates(services, viewer, body) {
  const draft = parsePreferences(viewer, body, services.clock.now());
  return askIndex(services, { ...viewer, ...draft }, [], (search) => ({ count: search.count() }));
}
