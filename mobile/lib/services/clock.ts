import { CLOCK_TOLERANCE_SECONDS } from '@companion/core/pass/types';
import { readClock, setClockOffset } from '@/lib/stores/clock';

// A code of the last or the next minute is still valid.
const HARMLESS_OFFSET_MS = 60_000;

/** The phone's clock, corrected to the server's. Reading it moves the mark forward. */
export function now(): Date {
  return new Date(readClock().time);
}

/** Now, or the mark if the clock was turned back. What had expired by this time stays expired. */
export function latestSeenTime(): Date {
  return new Date(readClock().mark);
}

export function isClockBehindMark(): boolean {
  const { time, mark } = readClock();
  return mark - time > CLOCK_TOLERANCE_SECONDS * 1000;
}

/** Whether the offset is large enough to spoil a code, should the phone's clock be put right. */
export function isClockCorrected(): boolean {
  return Math.abs(readClock().offset) > HARMLESS_OFFSET_MS;
}

/** "My clock is right now": forgets the mark and the offset. */
export function resetClock(): Promise<void> {
  return setClockOffset(0);
}
