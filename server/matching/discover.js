import { DISTANCE_KM } from '@adult-dating-chat/rules/limits';
import { likeAllowance } from '@adult-dating-chat/rules/matching/likeAllowance';
import { isVip } from '@adult-dating-chat/rules/standing';

import { cardsByNumber } from './cards.js';
import { askIndex } from './viewer.js';
import { parsePreferences } from '../members/placeOperations.js';

export async function dealDeck(services, viewer, { limit, exclude }) {
  const vip = isVip(viewer, services.clock.now());
  const { held, count, oldestAt } = viewer;
  const { winners, gone, km } = await askIndex(services, viewer, (search) => {
    const gone = exclude.filter((id) => !(id in held && search.offers(held[id])));
    const winners = search.skip(new Int32Array(Object.values(held))).best(limit);
    return { winners, gone, km: winners.length === 0 ? search.nearestKm(DISTANCE_KM.max) : null };
  });
  const cards = await cardsByNumber(services, viewer, winners);
  return {
    cards: [...cards.values()],
    gone,
    nearestKm: km && Math.ceil(km),
    ...likeAllowance({ vip, count, oldestAt }),
  };
}

export function countCandidates(services, viewer, body) {
  const draft = parsePreferences(viewer, body, services.clock.now());
  return askIndex(services, { ...viewer, ...draft }, (search) => ({ count: search.count() }));
}
