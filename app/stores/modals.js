import { create } from 'zustand';

// iOS drops a modal that is presented while another is up, or still fading out.
const FADE_OUT_MS = 400;

/** The ids of the `open` modals, topmost last. One that nobody asked for must wait until `clear`. */
export const useModals = create(() => ({ open: [], clear: true }));

let timer;

function removeModal(id) {
  const open = useModals.getState().open.filter((other) => other !== id);
  useModals.setState({ open });
  if (open.length === 0) timer = setTimeout(() => useModals.setState({ clear: true }), FADE_OUT_MS);
}

/** Returns the way to remove it. */
export function addModal(id) {
  clearTimeout(timer);
  useModals.setState(({ open }) => ({ open: [...open, id], clear: false }));
  return () => removeModal(id);
}
