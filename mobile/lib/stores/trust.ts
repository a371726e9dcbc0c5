import type { Trust } from '@companion/core/pass/trust';
import { create } from 'zustand';

/** The trust list that this phone judges by; null until it has had one. */
export const useTrust = create<{ trust: Trust | null; loaded: boolean }>(() => ({
  trust: null,
  loaded: false,
}));
