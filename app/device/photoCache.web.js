// An <img> cannot send a bearer header, so photos are fetched once and held as object URLs.
import { mediaRequest } from './mediaRequest';

const CAPACITY = 200;
const held = new Map();

function release(storageKey) {
  held.get(storageKey).loading.then(
    ({ uri }) => URL.revokeObjectURL(uri),
    () => {}
  );
  held.delete(storageKey);
}

function download(storageKey, token) {
  const { uri, headers } = mediaRequest(storageKey, token);
  const entry = {};
  // The browser's own cache would outlive signing out.
  entry.loading = fetch(uri, { headers, cache: 'no-store' }).then(async (response) => {
    if (!response.ok) throw new Error(`The photo was refused with ${response.status}`);
    entry.source = { uri: URL.createObjectURL(await response.blob()) };
    return entry.source;
  });
  entry.loading.catch(() => held.delete(storageKey));
  return entry;
}

export const readyPhoto = (storageKey) => held.get(storageKey)?.source;

export function loadPhoto(storageKey, token) {
  const entry = held.get(storageKey) ?? download(storageKey, token);
  // Inserting again keeps the map in order of last use.
  held.delete(storageKey);
  held.set(storageKey, entry);
  if (held.size > CAPACITY) release(held.keys().next().value);
  return entry.loading;
}

export const forgetPhotos = async () => [...held.keys()].forEach(release);
