import type { Judgement } from '../pass/judge';
import type { Verdict } from '../pass/types';
import { EMPTY_VIEW, type CameraView } from './cameraView';

/** What the guard is told of a code. A fault of this phone must never read as a forgery. */
export type Ruling = Verdict | 'cannotCheck';

export interface Finding extends Judgement {
  judgedAt: Date;
}

/** All that is known of one showing of one code. Nothing of it passes to the next check. */
export interface Check {
  id: number;
  code: string;
  startedAt: number;
  onPhone: Finding | null;
  /** Its claims carry the holder's present name and rank. */
  onServer: Finding | null;
  /** `overdue`: the guard no longer waits for the server, but its reply still counts. */
  reply: 'awaited' | 'overdue' | 'settled';
  /** The last photo code read during this check, whoever's it is. */
  photoCode: Uint8Array | 'damaged' | null;
  serverPhoto: { uri: string } | 'loading' | null;
}

/** A check that left the screen before the server answered. */
export interface Unanswered {
  id: number;
  told: Ruling;
  fullName: string | null;
}

/** A ruling that changed after the guard could have acted on it. */
export interface Correction {
  id: number;
  fullName: string;
  ruling: Ruling;
  /** It came while the guard was waiting for it, so it is dropped once they can have seen it. */
  isAwaited: boolean;
}

/** A guard's screen. It lives in memory only. Times are milliseconds on a clock that never goes back. */
export interface Checkpoint {
  input: 'camera' | 'typed';
  view: CameraView;
  check: Check | null;
  checksBegun: number;
  /** Why what was just read began no check. */
  notice: 'documentFirst' | 'sameCode' | null;
  unanswered: Unanswered[];
  corrections: Correction[];
  /** Until then a tap was meant for the screen as it was before. */
  deafUntil: number | null;
}

export const NEW_CHECKPOINT: Checkpoint = {
  input: 'camera',
  view: EMPTY_VIEW,
  check: null,
  checksBegun: 0,
  notice: null,
  unanswered: [],
  corrections: [],
  deafUntil: null,
};

export type Tap = 'scanNext' | 'enterCode' | 'useCamera' | 'dismissCorrection';

/** Each `text` has been through `cleanScan`. Each `id` names the check that the work was for. */
export type CheckpointEvent =
  | { type: 'scanned' | 'typed'; text: string }
  | { type: 'tapped'; button: Tap }
  | { type: 'judged'; id: number; finding: Finding }
  | { type: 'answered'; id: number; finding: Finding; hasPhoto: boolean }
  | { type: 'notAnswered'; id: number }
  | { type: 'photoFetched'; id: number; uri: string | null }
  | { type: 'camera'; isRunning: boolean }
  | { type: 'tick' | 'interrupted' | 'closed' };
