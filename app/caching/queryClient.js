import { DAY } from '@adult-dating-chat/rules/time';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { watchConnectivity } from '../device/connectivity';
import { storage } from '../device/storage';
import { useConnection } from '../stores/connection';
import { onMemberCleared } from '../stores/session';

const QUERY_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Collecting an unwatched query would also drop it from the saved cache.
      gcTime: Infinity,
      retry: (failures, error) => error.retryable === true && failures < QUERY_RETRIES,
    },
    // A form fails at once when offline. What should queue asks for networkMode 'online'.
    mutations: { networkMode: 'always' },
  },
});

/** Queries, and mutations still waiting to be saved, opt in with `meta: { persist: true }`. */
export const persistOptions = {
  persister: createAsyncStoragePersister({ storage, key: 'cache', throttleTime: 50 }),
  maxAge: 30 * DAY,
  dehydrateOptions: {
    // A failed refresh keeps its last data, which is what an offline start needs.
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.persist) && state.data !== undefined,
    shouldDehydrateMutation: ({ meta, state }) =>
      Boolean(meta?.persist) && state.status === 'pending',
  },
};

onlineManager.setEventListener((setOnline) =>
  watchConnectivity((online) => {
    useConnection.setState({ online });
    setOnline(online);
  })
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active')
  );
  return () => subscription.remove();
});

onMemberCleared(() => queryClient.clear());
