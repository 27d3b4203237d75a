import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { searchCities } from '../api/cities';
import { useSettled } from '../utils/useSettled';

/** The cities that match what is being typed, asked for whenever the typing pauses. */
export function useCitySearch(typed) {
  const query = useSettled(typed.trim());
  return useQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => searchCities(query, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
  });
}
