import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN = 800;

/** On such a phone the verifier draws itself tighter, since a guard will not scroll to a warning. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN;
}
