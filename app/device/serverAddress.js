import Constants from 'expo-constants';

import { AppError } from '../utils/errors';

/** In development the server runs beside the bundler; a release talks only to a set HTTPS address. */
export function serverAddress() {
  const { hostUri, extra } = Constants.expoConfig;
  const configured = extra.apiUrl?.trim().replace(/\/+$/, '');
  if (__DEV__ && configured) return configured;
  if (__DEV__ && hostUri) return `http://${hostUri.replace(/:\d+$/, '')}:${extra.apiPort}`;
  if (!/^https:\/\//i.test(configured)) throw new AppError('server_address_missing');
  return configured;
}
