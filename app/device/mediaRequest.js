import { serverAddress } from './serverAddress';

export const mediaRequest = (storageKey, token) => ({
  uri: `${serverAddress()}/media/${storageKey}`,
  headers: { Authorization: `Bearer ${token}` },
});
