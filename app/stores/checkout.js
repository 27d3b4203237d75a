import { create } from 'zustand';

/** `resolve` is set while the simulated store's payment sheet waits for the buyer. */
export const useCheckout = create(() => ({ resolve: null }));

/** Resolves to `approve`, `refuse` or `cancel`. */
export const askBuyer = () => new Promise((resolve) => useCheckout.setState({ resolve }));

export function closeCheckout(outcome) {
  useCheckout.getState().resolve?.(outcome);
  useCheckout.setState({ resolve: null });
}
