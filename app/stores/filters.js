import { create } from 'zustand';

import { onMemberCleared } from './session';

/** `draft` holds the preferences being edited, and is null while the filter sheet is closed. */
export const useFilters = create(() => ({ draft: null }));

export const openFilters = (preferences) => useFilters.setState({ draft: preferences });

export const closeFilters = () => useFilters.setState({ draft: null });

/** Moving one end of the age range past the other takes the other along. */
export function editFilters(change) {
  useFilters.setState(({ draft }) => {
    if (!draft) return {};
    const next = { ...draft, ...change };
    const age = change.ageMin ?? change.ageMax;
    return { draft: next.ageMin > next.ageMax ? { ...next, ageMin: age, ageMax: age } : next };
  });
}

onMemberCleared(closeFilters);
