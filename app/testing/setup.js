import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';

import { resetPhone } from './phone';
import { phoneNetwork } from './phoneNetwork';
import { http } from '../api/client';
import { queryClient } from '../caching/queryClient';
import { useConnection } from '../stores/connection';
import { endSession, useSession } from '../stores/session';

http.defaults.adapter = phoneNetwork;

configure({ asyncUtilTimeout: 30_000 });

// The timer that collects a finished mutation would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ queries, mutations: { ...mutations, gcTime: Infinity } });

// A real server answers when it will, outside any act(); the tests wait for what they expect.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  cleanup();
  await endSession();
  await AsyncStorage.clear();
  useSession.setState(useSession.getInitialState());
  useConnection.setState(useConnection.getInitialState());
  resetPhone();
});
