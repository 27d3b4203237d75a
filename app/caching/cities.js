import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchCities } from '../api/cities';

const TYPING_PAUSE = 200;

/** The cities that match what is being typed, asked for whenever the typing pauses. */
export function useCitySearch(typed) {
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed.trim()), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);

  return useQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => searchCities(query, signal),
    enabled: query !== '',
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
  });
}
