import { useDeckStore } from './deckStore';
import { usePagedList } from './pagedList';
import { queryClient } from './queryClient';
import { swipe } from './swipeQueue';
import {
  deleteBlock,
  deleteMatch,
  fetchBlocks,
  fetchPastMatches,
  postBlock,
  postReport,
} from '../api/safety';

// Matches, likes, the deck and the lists in Settings can all show the person concerned.
const refreshPeople = () => queryClient.invalidateQueries();

/** With `passCard`, the reported person's card also leaves the deck as a pass. */
export async function reportMember(report, { passCard }) {
  await postReport(report);
  const card = useDeckStore.getState().cards.find(({ id }) => id === report.userId);
  if (passCard && card) swipe(card, 'pass');
}

export async function blockMember(userId) {
  await postBlock(userId);
  useDeckStore.setState(({ cards, lastPass }) => ({
    cards: cards.filter((card) => card.id !== userId),
    lastPass: lastPass?.card.id === userId ? null : lastPass,
  }));
  refreshPeople();
}

export async function unblockMember(userId) {
  await deleteBlock(userId);
  refreshPeople();
}

export async function unmatch(matchId) {
  await deleteMatch(matchId);
  refreshPeople();
}

export const useBlocks = () => usePagedList(['blocks'], fetchBlocks, 'blocks');

export const usePastMatches = () => usePagedList(['pastMatches'], fetchPastMatches, 'matches');
