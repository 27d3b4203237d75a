import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { onMemberCleared } from './session';
import { storage } from '../device/storage';

/** Text typed and not yet sent, by match id. */
export const useChatDrafts = create(
  persist(() => ({}), { name: 'chat-drafts', storage: createJSONStorage(() => storage) })
);

export const setDraft = (matchId, text) =>
  // If the disk is full, the draft still lasts until the app closes.
  useChatDrafts.setState({ [matchId]: text || undefined })?.catch(() => {});

onMemberCleared(() => useChatDrafts.setState({}, true));
