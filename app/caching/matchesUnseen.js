import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { fetchUnseenMatches, postMatchSeen } from '../api/matches';
import { storage } from '../device/storage';
import { onMemberCleared } from '../stores/session';

const REMEMBERED = 200;
const NO_NEWS = { waiting: [], showing: false, shownIds: [] };

// One match can arrive by a swipe's answer, by the socket and in the list of unseen ones, and the
// server may not hear that it was shown. So the device remembers too.
export const useMatchNews = create(
  persist(() => NO_NEWS, {
    name: 'shown-matches',
    storage: createJSONStorage(() => storage),
    partialize: ({ shownIds }) => ({ shownIds }),
  })
);

// If this is lost, the match is listed as unseen again and the report is repeated.
const reportSeen = (id) => postMatchSeen(id).catch(() => {});

export function announceMatch({ id, member }) {
  const { waiting, shownIds } = useMatchNews.getState();
  if (shownIds.includes(id) || waiting.some((match) => match.id === id)) return;
  useMatchNews.setState({ waiting: [...waiting, { id, member }] });
}

export const withdrawMatch = (id) =>
  useMatchNews.setState(({ waiting, shownIds }) => ({
    waiting: waiting.filter((match) => match.id !== id),
    shownIds: [...shownIds, id].slice(-REMEMBERED),
  }));

/** The oldest match that waits, if any. The Match screen is taken until `stopShowingMatches`. */
export function showNextMatch() {
  useMatchNews.setState({ showing: true });
  return useMatchNews.getState().waiting[0];
}

export const stopShowingMatches = () => useMatchNews.setState({ showing: false });

export function markMatchShown(id) {
  withdrawMatch(id);
  reportSeen(id);
}

async function collectUnseen({ signal }) {
  const matches = await fetchUnseenMatches(signal);
  for (const match of matches) {
    if (useMatchNews.getState().shownIds.includes(match.id)) reportSeen(match.id);
    else announceMatch(match);
  }
  return null;
}

/** Asks for the matches made while away: on start, on reconnecting and on coming to the front. */
export const useUnseenMatches = () =>
  useQuery({ queryKey: ['unseenMatches'], queryFn: collectUnseen });

onMemberCleared(() => useMatchNews.setState(NO_NEWS));
