import { outcomeOf, type Outcome } from '@companion/core/checkpoint/outcome';
import type { Tap } from '@companion/core/checkpoint/state';
import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { tap } from '@/lib/services/checkpoint/checkpoint';
import { useCheckpoint } from '@/lib/stores/checkpoint';

export function useOutcome(): Outcome | null {
  const check = useCheckpoint((checkpoint) => checkpoint.check);
  return useMemo(() => outcomeOf(check), [check]);
}

interface Deafness {
  disabled: boolean;
  style?: ViewStyle;
}

/** Props that keep a tap meant for the last verdict from a button. It is too brief for dimming. */
export function useDeafness(): Deafness {
  const disabled = useCheckpoint(({ deafUntil }) => deafUntil !== null);
  return { disabled, style: disabled ? { opacity: 1 } : undefined };
}

export function useTap(button: Tap): Deafness & { onPress: () => void } {
  return { ...useDeafness(), onPress: () => tap(button) };
}
