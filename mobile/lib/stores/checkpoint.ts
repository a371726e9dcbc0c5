import type { Judgement } from '@companion/core/pass/judge';
import { create } from 'zustand';

/** One code's verdict. It lives in memory until the next scan: no history is kept. */
export interface Check extends Judgement {
  /** `asking`: the phone's verdict, the server's is on its way. `corrected`: the server's differs. */
  source: 'asking' | 'phone' | 'server' | 'corrected';
  at: Date;
  /** Of the trust list that the phone judged by, in Unix seconds; null with none. */
  listIssuedAt: number | null;
  /** A data URI: from the server, or from a photo code that matched. */
  photo: string | null;
}

export type Notice =
  'documentFirst' | 'photoOfInvalid' | 'stillDocument' | 'wrongPhoto' | 'wrongLayout';

export interface Checkpoint {
  step: 'scanning' | 'judging' | 'result' | 'scanningPhoto';
  check: Check | null;
  /** About the last input, when that was not something to give a verdict on. */
  notice: Notice | null;
}

export const NEW_CHECKPOINT: Checkpoint = { step: 'scanning', check: null, notice: null };

export const useCheckpoint = create<Checkpoint>(() => NEW_CHECKPOINT);
