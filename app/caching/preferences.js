import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { adoptUser } from './me';
import { countPeople } from '../api/discover';
import { putPreferences } from '../api/preferences';
import { useSettled } from '../utils/useSettled';

export const useSavePreferences = () =>
  useMutation({ mutationFn: (preferences) => adoptUser(putPreferences(preferences)) });

/** How many people a draft of the preferences would offer. `count` lags until `settled`. */
export function usePeopleCount(draft) {
  const asked = useSettled(draft);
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
