import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes the header's and Android's "Back" go one step back. Undefined on the first step. */
export function useStepBack(
  step: number,
  setStep: (step: number) => void,
): (() => void) | undefined {
  useFocusEffect(
    useCallback(() => {
      if (step === 0 || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(step - 1);
        return true;
      });
      return () => subscription.remove();
    }, [step, setStep]),
  );
  return step > 0 ? () => setStep(step - 1) : undefined;
}
