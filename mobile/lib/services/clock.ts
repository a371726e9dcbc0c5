import { CLOCK_TOLERANCE_SECONDS } from '@companion/core/pass/types';
import { deviceEntry } from './storage/deviceEntry';

interface ClockState {
  /** The server's time minus the phone's, at the last contact. */
  offset: number;
  /** The latest time seen since then. */
  mark: number;
  /** How often a sync or a reset has moved the clock. It tells whose state is newer among tabs. */
  restarts: number;
}

const BLANK: ClockState = { offset: 0, mark: 0, restarts: 0 };
// Far inside the tolerance, so that a restart forgets nothing that would change a verdict much.
const SAVE_STEP_MS = 5000;
// Longer than any request may take: such a reply waited while the app was suspended.
const MAX_ROUND_TRIP_MS = 30_000;
// A code of the last or the next minute is still valid.
const HARMLESS_OFFSET_MS = 60_000;

let state = BLANK;
/** What storage holds. Null until that is known, so that a blank start cannot overwrite it. */
let saved: ClockState | null = null;
const listeners = new Set<() => void>();
const tellListeners = (): void => listeners.forEach((listener) => listener());

const entry = deviceEntry<ClockState>('clock', (theirs) => {
  const differ = hasDrifted(theirs);
  state = saved = laterOf(state, theirs);
  if (!differ) return;
  // The tab that knew less may have written last, as one does that has just woken.
  void Promise.allSettled([entry.writeQuietly(state)]);
  tellListeners();
});

function laterOf(a: ClockState, b: ClockState): ClockState {
  return (a.restarts - b.restarts || a.mark - b.mark || a.offset - b.offset) > 0 ? a : b;
}

function hasDrifted(from: ClockState): boolean {
  return (
    Math.abs(state.offset - from.offset) >= SAVE_STEP_MS ||
    Math.abs(state.mark - from.mark) >= SAVE_STEP_MS
  );
}

async function save(): Promise<void> {
  saved = state;
  // With storage full the clock still works until a restart, and the next step tries again.
  await Promise.allSettled([entry.write(state)]);
}

async function restart(offset: number): Promise<void> {
  const before = state;
  state = { ...before, offset, mark: Date.now() + offset };
  const moved = !saved || hasDrifted(saved);
  if (moved) state.restarts++;
  const saving = moved ? save() : undefined;
  if (hasDrifted(before)) tellListeners();
  await saving;
}

function parseState(text: string | null): ClockState {
  try {
    const { offset, mark, restarts } = JSON.parse(text ?? '');
    return {
      offset: Number(offset) || 0,
      mark: Number(mark) || 0,
      restarts: Number(restarts) || 0,
    };
  } catch {
    return BLANK;
  }
}

/** Reads the offset and the mark that the last run left. Await it before showing or judging a code. */
export async function loadClock(): Promise<void> {
  if (saved) return;
  const [read] = await Promise.allSettled([entry.read()]);
  // A failed read may pass, so nothing is written over it. And the server may have answered meanwhile.
  if (read.status === 'rejected' || saved) return;
  state = parseState(read.value);
  saved = state;
}

/** The phone's clock, corrected to the server's. Reading it moves the mark forward. */
export function now(): Date {
  const time = Date.now() + state.offset;
  if (time > state.mark) {
    state = { ...state, mark: time };
    if (saved && hasDrifted(saved)) void save();
  }
  return new Date(time);
}

/** Now, or the mark if the clock was turned back. What had expired by this time stays expired. */
export function latestSeenTime(): Date {
  return new Date(Math.max(now().getTime(), state.mark));
}

export function isClockBehindMark(): boolean {
  return latestSeenTime().getTime() - now().getTime() > CLOCK_TOLERANCE_SECONDS * 1000;
}

/** Whether the offset is large enough to spoil a code, should the phone's clock be put right. */
export function isClockCorrected(): boolean {
  return Math.abs(state.offset) > HARMLESS_OFFSET_MS;
}

/** Takes the time from a reply. `sentAt` is `Date.now()` as it was when the request left. */
export function noteServerTime(serverTime: number, sentAt = Date.now()): void {
  if (Date.now() - sentAt <= MAX_ROUND_TRIP_MS) void restart(serverTime - Date.now());
}

/** "My clock is right now": forgets the mark and the offset. */
export function resetClock(): Promise<void> {
  return restart(0);
}

/** Calls back when a sync, a reset or another tab has moved the clock. Returns how to stop. */
export function onClockSet(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
