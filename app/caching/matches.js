import { useInfiniteQuery } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { fetchMatches } from '../api/matches';

const MATCHES_KEY = ['matches'];

// A match that rose between two requests can be on both pages.
const flatten = ({ pages }) => [
  ...new Map(pages.flatMap((page) => page.matches).map((match) => [match.id, match])).values(),
];

export const useMatches = () =>
  useInfiniteQuery({
    queryKey: MATCHES_KEY,
    queryFn: ({ pageParam }) => fetchMatches(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: flatten,
    meta: { persist: true },
  });

export const refreshMatches = () => queryClient.invalidateQueries({ queryKey: MATCHES_KEY });
