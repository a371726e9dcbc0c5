import { trustList } from '@companion/core/api/documents';
import { EMPTY_LIST, type HeldList, type PhoneTrust } from '@companion/core/trust/heldList';
import type { HandOver } from '@companion/core/trust/taking';
import { z } from 'zod';
import { create } from 'zustand';
import { declareStored } from './storage/declare';

/** Where version 0.1.0 kept the whole list. It is only read now; see `device/listFiles`. */
export const inheritedList = declareStored({
  name: 'trust',
  owner: 'device',
  version: 1,
  schema: z.object({ list: trustList }),
});

interface TrustState {
  /** What this phone judges by; null until it has had a whole list. */
  trust: PhoneTrust | null;
  list: HeldList;
  loaded: boolean;
  isFetching: boolean;
  /** False while storage refuses what has arrived. */
  isStored: boolean;
}

export const useTrust = create<TrustState>(() => ({
  trust: null,
  list: EMPTY_LIST,
  loaded: false,
  isFetching: false,
  isStored: true,
}));

export type HandOverProgress = HandOver | { step: 'notStored' };

interface HandOverState {
  /** Whether this phone is showing its list. */
  sharing: boolean;
  /** Of a list that another phone shows. */
  progress: HandOverProgress | null;
}

export const useHandOver = create<HandOverState>(() => ({ sharing: false, progress: null }));
