import { useInfiniteQuery } from '@tanstack/react-query';

/** A list that the server pages by cursor; `data` is every page's `field`, joined. */
export const usePagedList = (queryKey, fetchPage, field) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page[field]),
    // Nothing is kept for offline use, so being offline is an error to show and not a wait.
    networkMode: 'always',
    gcTime: 0,
  });
