import { useNavigation } from '@react-navigation/native';

/**
 * For moving on after a reply, which may come when the user is elsewhere, perhaps showing their
 * document. The step is taken at once if this screen is in view, and otherwise when it next is.
 */
export function useWhenInView(): (step: () => void) => void {
  const navigation = useNavigation();
  return (step) => {
    if (navigation.isFocused()) return step();
    const stopWaiting = navigation.addListener('focus', () => {
      stopWaiting();
      step();
    });
  };
}
