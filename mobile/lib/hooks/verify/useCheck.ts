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

interface TapProps {
  disabled: boolean;
  style?: ViewStyle;
  onPress: () => void;
}

/** A button takes no tap that was meant for the last verdict. That is too brief for dimming it. */
export function useTap(button: Tap): TapProps {
  const disabled = useCheckpoint(({ deafUntil }) => deafUntil !== null);
  return { disabled, style: disabled ? { opacity: 1 } : undefined, onPress: () => tap(button) };
}
