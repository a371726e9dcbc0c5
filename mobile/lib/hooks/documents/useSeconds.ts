import { useCallback, useSyncExternalStore } from 'react';
import { onClockSet } from '@/lib/services/clock';

/** A clock's time to the second. It redraws its component only while `ticking`. */
export function useSeconds(clock: () => Date, ticking: boolean): Date {
  const subscribe = useCallback(
    (redraw: () => void) => {
      // Twice a second, so that a late timer never makes the countdown skip a number.
      const timer = ticking ? setInterval(redraw, 500) : undefined;
      const stopListening = onClockSet(redraw);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
    [ticking],
  );
  return new Date(useSyncExternalStore(subscribe, () => Math.floor(+clock() / 1000) * 1000));
}
