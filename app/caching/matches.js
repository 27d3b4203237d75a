import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { fetchMatch, fetchMatches } from '../api/matches';
import { coalesce } from '../utils/coalesce';

const MATCHES_KEY = ['matches'];

// A match that rose between two requests can be on both pages.
const flatten = ({ pages }) => [
  ...new Map(pages.flatMap((page) => page.matches).map((match) => [match.id, match])).values(),
];

const LIST = {
  queryKey: MATCHES_KEY,
  queryFn: ({ pageParam }) => fetchMatches(pageParam ?? undefined),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
  meta: { persist: true },
};

export const useMatches = () => useInfiniteQuery({ ...LIST, select: flatten });

export const useUnreadTotal = () =>
  useInfiniteQuery({ ...LIST, select: ({ pages }) => pages[0].unreadTotal }).data ?? 0;

/** One match's query. The saved list stands in for it at first, and offline. */
export const useMatch = (id) =>
  useQuery({
    queryKey: ['match', id],
    queryFn: () => fetchMatch(id),
    initialData: () =>
      flatten(queryClient.getQueryData(MATCHES_KEY) ?? { pages: [] }).find(
        (match) => match.id === id
      ),
    initialDataUpdatedAt: 0,
  });

export const refreshMatch = (id) => queryClient.invalidateQueries({ queryKey: ['match', id] });

const refreshMatches = () => queryClient.invalidateQueries({ queryKey: MATCHES_KEY });

/** For events that come in bursts, where each refresh would cancel the one before. */
export const refreshMatchesInTurn = coalesce(refreshMatches);
