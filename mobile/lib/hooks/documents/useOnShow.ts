import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useLock } from '@/lib/stores/lock';

function subscribe(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

/** Whether this screen is the one that someone is looking at. */
export function useOnShow(): boolean {
  const inForeground = useSyncExternalStore(subscribe, isInForeground);
  const locked = useLock((lock) => lock.locked);
  return useIsFocused() && inForeground && !locked;
}
