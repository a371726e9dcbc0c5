import { useCallback, useSyncExternalStore } from 'react';
import { isClockBehindMark, isClockCorrected, latestSeenTime, now } from '@/lib/services/clock';
import { onClockSet } from '@/lib/stores/clock';

// Twice a second, so that a late timer never makes a countdown skip a number.
const TICK_MS = 500;

export interface ClockReading {
  time: Date;
  latestSeen: Date;
  isBehindMark: boolean;
  isCorrected: boolean;
}

const toSecond = (time: Date) => new Date(Math.floor(time.getTime() / 1000) * 1000);

let last: ClockReading | undefined;

/** The same object for as long as nothing in it changes. */
function read(): ClockReading {
  const reading = {
    time: toSecond(now()),
    latestSeen: toSecond(latestSeenTime()),
    isBehindMark: isClockBehindMark(),
    isCorrected: isClockCorrected(),
  };
  if (!last || JSON.stringify(last) !== JSON.stringify(reading)) last = reading;
  return last;
}

/** The corrected clock. Redraws when a sync or a reset moves it, and each second while `ticking`. */
export function useClock(ticking = true): ClockReading {
  const subscribe = useCallback(
    (redraw: () => void) => {
      const timer = ticking ? setInterval(redraw, TICK_MS) : undefined;
      const stopListening = onClockSet(redraw);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
    [ticking],
  );
  return useSyncExternalStore(subscribe, read);
}
