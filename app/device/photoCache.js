import { Image } from 'expo-image';

import { mediaRequest } from './mediaRequest';

/** An image source that can be shown now. On a phone expo-image fetches and caches by itself. */
export const readyPhoto = mediaRequest;

export async function loadPhoto(storageKey, token) {
  const source = mediaRequest(storageKey, token);
  await Image.prefetch(source.uri, { headers: source.headers, cachePolicy: 'memory-disk' });
  return source;
}

export const forgetPhotos = () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
