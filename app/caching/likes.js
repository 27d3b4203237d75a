import { useInfiniteQuery } from '@tanstack/react-query';

import { unsavedIds } from './deckState';
import { useDeckStore } from './deckStore';
import { refreshMe } from './me';
import { queryClient } from './queryClient';
import { useIsVip } from './vip';
import { fetchLikes } from '../api/likes';
import { onSocketEvent } from '../api/socket';

const COUNT_KEY = ['likes', 'count'];
const CARDS_KEY = ['likes', 'cards'];
const EVENTS = ['likes:changed', 'match:new', 'match:ended', 'connect', 'resync'];

async function fetchCards({ pageParam, signal }) {
  const page = await fetchLikes(pageParam ?? undefined, signal);
  // A count without cards is the answer to a free member.
  if (page.count > 0 && page.cards.length === 0) refreshMe();
  return page;
}

async function fetchCount({ signal }) {
  const { count } = await fetchLikes(undefined, signal);
  return { count, cards: [], next: null };
}

const cardsOf = (data) => [
  ...new Map(data?.pages.flatMap((page) => page.cards).map((card) => [card.id, card])).values(),
];

/** The `count` of admirers and, for a VIP, their `cards`, less those answered but not yet saved. */
export function useLikes() {
  const isVip = useIsVip();
  const answered = useDeckStore((deck) => (isVip ? unsavedIds(deck).join() : ''));
  const query = useInfiniteQuery({
    queryKey: isVip ? CARDS_KEY : COUNT_KEY,
    queryFn: isVip ? fetchCards : fetchCount,
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    meta: { persist: true },
  });
  const loaded = cardsOf(query.data);
  const cards = loaded.filter(({ id }) => !answered.includes(id));
  const total = query.data?.pages[0].count ?? 0;
  return { query, cards, count: Math.max(0, total - (loaded.length - cards.length)) };
}

const refreshLikes = () => queryClient.invalidateQueries({ queryKey: ['likes'] });

/** Takes an admirer off the cached list as the answer is saved, so that they never flash back. */
function followSavedSwipe({ queue }, before) {
  const [entry] = before.queue;
  const data = queryClient.getQueryData(CARDS_KEY);
  if (!data || !entry || queue.includes(entry)) return;
  if (entry.action !== 'undo') {
    if (!cardsOf(data).some(({ id }) => id === entry.card.id)) return;
    const pages = data.pages.map((page) => ({
      ...page,
      count: page.count - 1,
      cards: page.cards.filter(({ id }) => id !== entry.card.id),
    }));
    queryClient.setQueryData(CARDS_KEY, { ...data, pages });
  }
  refreshLikes();
}

/** Returns the way to stop. */
export function keepLikesCurrent() {
  const stops = [
    ...EVENTS.map((name) => onSocketEvent(name, refreshLikes)),
    useDeckStore.subscribe(followSavedSwipe),
  ];
  return () => stops.forEach((stop) => stop());
}

export const forgetAdmirers = () => queryClient.removeQueries({ queryKey: CARDS_KEY });
