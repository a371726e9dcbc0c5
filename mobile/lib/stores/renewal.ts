import { create } from 'zustand';

/** How the renewal of the passes is going. `error` is why the last one failed, or null. */
export const useRenewal = create<{ underWay: boolean; error: unknown }>(() => ({
  underWay: false,
  error: null,
}));
