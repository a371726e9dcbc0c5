import { useEffect } from 'react';
import { AppState } from 'react-native';
import { interruptCheck, openCheckpoint } from '@/lib/services/checkpoint/checkpoint';

/** Keeps the checkpoint open while the screen is, and takes a verdict down when the app is left. */
export function useShift(): void {
  useEffect(() => openCheckpoint(), []);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') interruptCheck();
    });
    return () => subscription.remove();
  }, []);
}
