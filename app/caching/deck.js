import { SECOND } from '@adult-dating-chat/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { canFetch, criteriaChanged, FETCH_SIZE, ranked, unsavedIds, wantsCards } from './deckState';
import { changeDeck, useDeckStore } from './deckStore';
import { queryClient } from './queryClient';
import { fetchCards } from '../api/discover';
import { useSession } from '../stores/session';

const DECK_KEY = 'deck';
const LOOK_AGAIN_AFTER = 30 * SECOND;

// A change in any of these empties the deck. A new position only ranks it again, so that walking
// down the street does not take away the card on show.
const CRITERIA = ['preferences', 'gender', 'seekGenders', 'intention', 'interests', 'lifestyle'];

const criteriaOf = (user) =>
  JSON.stringify([...CRITERIA.map((name) => user[name]), user.location?.cityId]);

async function rankAgain({ signal }) {
  if (!canFetch(useDeckStore.getState())) return null;
  const inFlux = new Set(unsavedIds(useDeckStore.getState()));
  const stopWatching = useDeckStore.subscribe((deck) =>
    unsavedIds(deck).forEach((id) => inFlux.add(id))
  );
  try {
    const answer = await fetchCards({ limit: FETCH_SIZE, exclude: [...inFlux], signal });
    // A held card that the ranking lacks was either outranked or is gone, and the server knows which.
    const missing = useDeckStore
      .getState()
      .cards.map((card) => card.id)
      .filter((id) => !inFlux.has(id) && !answer.cards.some((card) => card.id === id));
    const { gone } =
      missing.length > 0 ? await fetchCards({ limit: 1, exclude: missing, signal }) : { gone: [] };
    if (!signal.aborted) changeDeck(ranked, { answer, gone, inFlux: [...inFlux] });
    return null;
  } finally {
    stopWatching();
  }
}

/** Checks the held cards and the like allowance with the server. */
export const recheckDeck = (options) =>
  queryClient.invalidateQueries({ queryKey: [DECK_KEY] }, options);

function statusOf({ located, hasCards, supply, query }) {
  if (!located) return 'noLocation';
  if (hasCards) return 'cards';
  if (query.isPaused) return 'offline';
  if (query.isError) return 'error';
  return supply === 'none' ? 'empty' : 'loading';
}

/** Keeps the deck filled and current while mounted. */
export function useDeck() {
  const user = useSession((session) => session.user);
  const criteria = criteriaOf(user);
  const restored = useDeckStore((deck) => deck.restored);
  const current = useDeckStore((deck) => deck.criteria === criteria);
  const hasCards = useDeckStore((deck) => deck.cards.length > 0);
  const supply = useDeckStore((deck) => deck.supply);
  const wanting = useDeckStore(wantsCards);
  const { location, isVip } = user;
  const enabled = current && Boolean(location);

  useEffect(() => {
    if (restored && !current) changeDeck(criteriaChanged, criteria);
  }, [restored, current, criteria]);

  const query = useQuery({
    queryKey: [DECK_KEY, criteria, location?.lat, location?.lng, isVip],
    queryFn: rankAgain,
    enabled,
    // Without data, react-query would let a first request stand in for a later recheck.
    initialData: null,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) => (state.error || !hasCards) && LOOK_AGAIN_AFTER,
  });

  const { refetch, dataUpdatedAt } = query;
  const refill = enabled && wanting && query.fetchStatus === 'idle' && !query.isError;
  useEffect(() => {
    if (refill) refetch({ cancelRefetch: false });
  }, [refill, refetch, dataUpdatedAt]);

  const status = statusOf({ located: location, hasCards: hasCards && current, supply, query });
  return { status, error: query.error };
}
