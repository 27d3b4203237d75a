import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createOutbox } from './createOutbox';
import { uploadPhoto } from '../../api/media';
import { liveSocket } from '../../api/socket';
import { newId } from '../../device/ids';
import { dropKeptPhoto, dropKeptPhotos, keepPhoto, keptPhotoUri } from '../../device/keptPhotos';
import { storage } from '../../device/storage';
import { useConnection } from '../../stores/connection';
import { onMemberCleared, useSession } from '../../stores/session';

const KEY = 'outbox';

const useOutbox = create(() => ({ entries: [] }));
const sentListeners = new Set();
let outbox = null;

function showEntries(entries) {
  const held = new Set(entries.map(({ id }) => id));
  for (const { id, kind } of useOutbox.getState().entries) {
    // Signing out removes whatever this leaves behind.
    if (kind === 'photo' && !held.has(id)) dropKeptPhoto(id).catch(() => {});
  }
  useOutbox.setState({ entries });
}

/** Sends what is waiting, and whatever is added, until the returned function is called. */
export function runOutbox() {
  const running = createOutbox({
    storage: {
      load: async () => JSON.parse(await storage.getItem(KEY)) ?? [],
      save: (entries) => storage.setItem(KEY, JSON.stringify(entries)),
    },
    socket: liveSocket,
    isOnline: () => useConnection.getState().online,
    upload: async ({ id, photo }) => uploadPhoto({ ...photo, uri: await keptPhotoUri(id) }),
    onChange: showEntries,
    onSent: (message) => sentListeners.forEach((listener) => listener(message)),
  });
  outbox = running;
  const stops = [useConnection.subscribe(running.resume), running.close];
  return () => stops.forEach((stop) => stop());
}

export function onMessageSent(listener) {
  sentListeners.add(listener);
  return () => sentListeners.delete(listener);
}

export const useUnsent = (matchId) =>
  useOutbox(useShallow(({ entries }) => entries.filter((entry) => entry.matchId === matchId)));

const queue = (fields) =>
  outbox.add({
    senderId: useSession.getState().user.id,
    sentAt: new Date().toISOString(),
    ...fields,
  });

export const queueText = (matchId, body) => queue({ id: newId(), matchId, kind: 'text', body });

export async function queuePhoto(matchId, { uri, width, height, mimeType, fileSize }) {
  const id = newId();
  await keepPhoto(id, uri);
  await queue({ id, matchId, kind: 'photo', photo: { width, height, mimeType, fileSize } });
}

export const retryUnsent = (id) => outbox.retry(id);

export const removeUnsent = (isGone) => outbox.remove(isGone);

onMemberCleared(() => {
  outbox?.close();
  useOutbox.setState({ entries: [] });
  return dropKeptPhotos().catch(() => {});
});
