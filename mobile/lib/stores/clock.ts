import { z } from 'zod';
import { noteFailure } from '@/lib/device/failures';
import { declareStored } from './storage/declare';
import { deviceStorage } from './storage/deviceStorage';

const clockState = z.object({
  /** The server's time minus the phone's, at the last contact. */
  offset: z.number(),
  /** The latest time seen since then. */
  mark: z.number(),
});
type ClockState = z.infer<typeof clockState>;

const storedClock = declareStored({
  name: 'clock',
  owner: 'device',
  schema: clockState,
  version: 1,
});

const BLANK: ClockState = { offset: 0, mark: 0 };
// Far inside the tolerance, so that a restart forgets nothing that would change a verdict much.
const SAVE_STEP_MS = 5000;
// Longer than any request may take: such a reply waited while the app was suspended.
const MAX_ROUND_TRIP_MS = 30_000;

let state = BLANK;
/** What storage holds. Null until that is known, so that a blank start cannot overwrite it. */
let saved: ClockState | null = null;
const listeners = new Set<() => void>();

function hasDrifted(from: ClockState): boolean {
  return (
    Math.abs(state.offset - from.offset) >= SAVE_STEP_MS ||
    Math.abs(state.mark - from.mark) >= SAVE_STEP_MS
  );
}

/** With storage full the clock still works until a restart, and the next step tries again. */
function save(): Promise<void> {
  saved = state;
  return deviceStorage.write(storedClock, state).catch(noteFailure);
}

/** Reads the offset and the mark that the last run left. Await it before showing or judging a code. */
export async function loadClock(): Promise<void> {
  if (saved) return;
  // A failed read may pass, so nothing is written over it.
  await deviceStorage.read(storedClock).then((stored) => {
    // The server may have answered meanwhile.
    if (!saved) state = saved = stored ?? BLANK;
  }, noteFailure);
}

/** The corrected time, with the offset and the mark. Reading it moves the mark forward. */
export function readClock(): ClockState & { time: number } {
  const time = Date.now() + state.offset;
  if (time > state.mark) {
    state = { ...state, mark: time };
    if (saved && hasDrifted(saved)) void save();
  }
  return { ...state, time };
}

/** Starts the mark afresh, at the time that the new offset gives. */
export async function setClockOffset(offset: number): Promise<void> {
  const before = state;
  state = { offset, mark: Date.now() + offset };
  const saving = !saved || hasDrifted(saved) ? save() : undefined;
  if (hasDrifted(before)) listeners.forEach((listener) => listener());
  await saving;
}

/** Takes the time from a reply. `sentAt` is `Date.now()` as it was when the request left. */
export function noteServerTime(serverTime: number, sentAt = Date.now()): void {
  if (Date.now() - sentAt <= MAX_ROUND_TRIP_MS) void setClockOffset(serverTime - Date.now());
}

/** Calls back when a sync or a reset has moved the clock. Returns how to stop. */
export function onClockSet(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
