import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { adoptUser } from './me';
import { countPeople } from '../api/discover';
import { putPreferences } from '../api/preferences';

const PAUSE_IN_EDITING_MS = 200;

export const useSavePreferences = () =>
  useMutation({ mutationFn: (preferences) => adoptUser(putPreferences(preferences)) });

/** How many people a draft of the preferences would offer. `count` lags until `settled`. */
export function usePeopleCount(draft) {
  const [asked, setAsked] = useState(draft);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(draft), PAUSE_IN_EDITING_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const query = useQuery({
    queryKey: ['peopleCount', asked],
    queryFn: ({ signal }) => countPeople(asked, signal),
    placeholderData: keepPreviousData,
    gcTime: 0,
    retry: false,
  });
  return {
    count: query.data,
    settled: asked === draft && !query.isFetching,
    unavailable: query.isError || query.isPaused,
  };
}
