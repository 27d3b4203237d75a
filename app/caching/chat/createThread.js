import { MESSAGE_PAGE_SIZE } from '@adult-dating-chat/rules/limits';

import { coalesce } from '../../utils/coalesce.js';

export const EMPTY_THREAD = { messages: [], loaded: false, error: null, earlier: null };

const merge = (held, incoming) =>
  [...new Map([...held, ...incoming].map((message) => [message.seq, message])).values()].sort(
    (one, other) => one.seq - other.seq
  );

/** The messages before the first gap in their seqs. */
export function unbroken(messages) {
  const gap = messages.findIndex(({ seq }, place) => seq !== messages[0].seq + place);
  return gap < 0 ? messages : messages.slice(0, gap);
}

/** What a chat shows, oldest first: stored messages, then those of the outbox not among them. */
export function withUnsent(messages, unsent) {
  const stored = new Set(messages.map(({ id }) => id));
  return [...messages, ...unsent.filter(({ id }) => !stored.has(id))];
}

/**
 * One chat's stored messages, from some point up to the latest. `fetchPage({after, before})` asks
 * the server. In the state, `earlier` is null, `loading`, or the error that stopped an older page.
 */
export function createThread({ fetchPage, onChange }) {
  let state = EMPTY_THREAD;

  function set(fields) {
    state = { ...state, ...fields };
    onChange(state);
  }

  async function fetchNews() {
    const adopt = (held, page) => set({ messages: merge(held, page), loaded: true, error: null });
    if (state.loaded && state.messages.length > 0) {
      const page = await fetchPage({ after: unbroken(state.messages).at(-1).seq });
      if (page.length < MESSAGE_PAGE_SIZE) return adopt(state.messages, page);
    }
    // Far behind, it starts again from the latest page, and scrolling up fetches the rest.
    const page = await fetchPage({});
    adopt(
      state.messages.filter(({ seq }) => seq >= (page[0]?.seq ?? 0)),
      page
    );
  }

  const catchUp = coalesce(() => fetchNews().catch((error) => set({ error })));

  return {
    catchUp,

    restore(saved) {
      if (saved.length > 0) set({ messages: merge(saved, state.messages), loaded: true });
    },

    receive(message) {
      // A late acknowledgement may name a message above the part that is held.
      if (state.loaded && message.seq < state.messages[0]?.seq) return;
      const known = unbroken(state.messages).at(-1)?.seq ?? 0;
      set({ messages: merge(state.messages, [message]) });
      if (message.seq > known + 1) catchUp();
    },

    async loadEarlier() {
      const before = state.messages[0]?.seq;
      if (!state.loaded || !(before > 1) || state.earlier === 'loading') return;
      set({ earlier: 'loading' });
      try {
        const page = await fetchPage({ before });
        const stillFits = state.messages[0].seq === before;
        set({ messages: merge(stillFits ? page : [], state.messages), earlier: null });
      } catch (error) {
        set({ earlier: error });
      }
    },
  };
}
