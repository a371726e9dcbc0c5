import { prepareIssuerKey } from '@companion/core/pass/nobleSignatures';
import { useEffect } from 'react';
import { refreshTrust, scanNext } from '@/lib/services/checkpoint/checkpoint';
import { useTrust } from '@/lib/stores/trust';

const REFRESH_MS = 5 * 60_000;
const PREPARE_STEP_MS = 300;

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

  // While the guard is still aiming, and a key at a time, so that the camera and a scan come first.
  const keys = useTrust(({ trust }) => trust?.keys);
  useEffect(() => {
    const timers = keys?.map(({ publicKey }, index) =>
      setTimeout(() => prepareIssuerKey(publicKey), (index + 1) * PREPARE_STEP_MS),
    );
    return () => timers?.forEach(clearTimeout);
  }, [keys]);
}
