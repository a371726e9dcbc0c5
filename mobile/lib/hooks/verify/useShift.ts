import { useEffect } from 'react';
import { refreshTrust, scanNext } from '@/lib/services/checkpoint/checkpoint';

const REFRESH_MS = 5 * 60_000;

/** A guard keeps the scanner open for hours: keeps the trust list fresh, and forgets all on leaving. */
export function useShift(): void {
  useEffect(() => {
    refreshTrust();
    const timer = setInterval(refreshTrust, REFRESH_MS);
    return () => {
      clearInterval(timer);
      scanNext();
    };
  }, []);
}
