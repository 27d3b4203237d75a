import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { EMPTY_DECK } from './deckState';
import { storage } from '../device/storage';
import { onMemberCleared } from '../stores/session';

// Cards and queue are one record, written on every change and not on a timer, so that no kill can
// leave a card both held and swiped, or neither.
export const useDeckStore = create(
  persist(() => ({ ...EMPTY_DECK, restored: false }), {
    name: 'deck',
    storage: createJSONStorage(() => storage),
    partialize: ({ criteria, cards, queue, refused, lastPass, allowance, limitNotice }) => ({
      criteria,
      cards,
      queue,
      refused,
      lastPass,
      allowance,
      limitNotice,
    }),
    onRehydrateStorage: () => () => useDeckStore.setState({ restored: true }),
  })
);

/** Applies a transition of deckState. */
export const changeDeck = (transition, detail) =>
  useDeckStore.setState((deck) => transition(deck, detail));

onMemberCleared(() => useDeckStore.setState(EMPTY_DECK));
