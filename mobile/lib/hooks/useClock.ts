import { useEffect, useState } from 'react';
import { isClockBehindMark, isClockCorrected, now, onClockSet } from '@/lib/services/clock';

const TICK_MS = 1000;

function read() {
  return { time: now(), isBehindMark: isClockBehindMark(), isCorrected: isClockCorrected() };
}

/** The corrected time, renewed each second and whenever a sync or a reset moves it. */
export function useClock(): { time: Date; isBehindMark: boolean; isCorrected: boolean } {
  const [reading, setReading] = useState(read);
  useEffect(() => {
    const renew = () => setReading(read());
    const timer = setInterval(renew, TICK_MS);
    const stop = onClockSet(renew);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, []);
  return reading;
}
