import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createThread, EMPTY_THREAD, unbroken } from './createThread';
import { onMessageSent, removeUnsent } from './outbox';
import { fetchMessages } from '../../api/matches';
import { liveSocket, onSocketEvent } from '../../api/socket';
import { storage } from '../../device/storage';
import { setDraft } from '../../stores/chatDrafts';
import { refreshMatch, refreshMatchesInTurn } from '../matches';

const SAVED_MESSAGES = 50;

// A key for each chat: Android cannot read back a single value of over 2 MB.
const keyOf = (matchId) => `chat:${matchId}`;

/** Removes all that the device holds of a chat that has ended. */
export function forgetChat(matchId) {
  setDraft(matchId, '');
  removeUnsent((entry) => entry.matchId === matchId);
  return storage.removeItem(keyOf(matchId));
}

/** A chat can end while the device is away. `matches` is the whole list. */
export async function forgetChatsOutside(matches) {
  const current = new Set(matches.map(({ id }) => keyOf(id)));
  const isEnded = (key) => key.startsWith(keyOf('')) && !current.has(key);
  removeUnsent(({ code }) => code === 'match_not_found');
  const ended = (await storage.getAllKeys()).filter(isEnded);
  await Promise.all(ended.map((key) => storage.removeItem(key)));
}

function follow(thread, matchId, onRead) {
  const catchUp = () => Promise.all([thread.catchUp(), refreshMatch(matchId)]);
  const ifHere = (handle) => (event) => (event.matchId ?? event.id) === matchId && handle(event);
  const stops = [
    onMessageSent(ifHere(thread.receive)),
    onSocketEvent('message:new', ifHere(thread.receive)),
    onSocketEvent('message:read', ifHere(onRead)),
    onSocketEvent('match:changed', ifHere(catchUp)),
    onSocketEvent('match:ended', ifHere(catchUp)),
    onSocketEvent('connect', catchUp),
    onSocketEvent('resync', catchUp),
    focusManager.subscribe((focused) => focused && catchUp()),
  ];
  storage
    .getItem(keyOf(matchId))
    .then((saved) => thread.restore(JSON.parse(saved) ?? []))
    .finally(thread.catchUp);
  return () => stops.forEach((stop) => stop());
}

/** A chat's stored messages, kept current, and `readSeqs`: the marks heard since, by member id. */
export function useThread(matchId) {
  const [state, setState] = useState(EMPTY_THREAD);
  const [readSeqs, setReadSeqs] = useState({});
  const [thread] = useState(() =>
    createThread({ fetchPage: (range) => fetchMessages(matchId, range), onChange: setState })
  );
  const { messages, loaded } = state;

  useEffect(
    () =>
      follow(thread, matchId, ({ readerId, seq }) =>
        setReadSeqs((seqs) => ({ ...seqs, [readerId]: Math.max(seqs[readerId] ?? 0, seq) }))
      ),
    [thread, matchId]
  );

  useEffect(() => {
    if (!loaded) return;
    const stored = new Set(messages.map(({ id }) => id));
    // The history proves a message stored even if its acknowledgement was lost.
    removeUnsent(({ id }) => stored.has(id));
    const latest = JSON.stringify(unbroken(messages).slice(-SAVED_MESSAGES));
    // Only a copy for reading offline.
    storage.setItem(keyOf(matchId), latest).catch(() => {});
  }, [matchId, messages, loaded]);

  return { ...state, readSeqs, catchUp: thread.catchUp, loadEarlier: thread.loadEarlier };
}

const watchFocus = (listener) => focusManager.subscribe(listener);
const isAppInFront = () => focusManager.isFocused();

/** Marks the other member's messages read while they are `onScreen` and the app is in front. */
export function useReadMark(match, messages, onScreen) {
  const inFront = useSyncExternalStore(watchFocus, isAppInFront);
  const seq = unbroken(messages).findLast(({ senderId }) => senderId === match.member.id)?.seq;
  const due = onScreen && inFront && seq > match.readSeq;
  const matchId = match.id;

  useEffect(() => {
    if (!due) return;
    const mark = () => liveSocket.emit('message:read', { matchId, seq }, refreshMatchesInTurn);
    mark();
    return onSocketEvent('connect', mark);
  }, [due, matchId, seq]);
}
