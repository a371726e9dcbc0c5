import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import { noteFailure } from '@/lib/device/failures';

const HAPTICS = {
  /** Something was read, and nothing is decided yet. */
  tick: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

function vibrate(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(noteFailure);
}

/** What follows an action: a toast and a vibration. Never a sound, since noise can be a danger. */
export const feedback = {
  vibrate,
  success(message: string): void {
    vibrate('success');
    Toast.show({ type: 'success', text1: message });
  },
  /** With `onPress` the toast is a button, and stays long enough to be reached. */
  info(message: string, onPress?: () => void): void {
    Toast.show({
      type: 'info',
      text1: message,
      props: { onPress },
      visibilityTime: onPress ? 8000 : 3000,
    });
  },
  error(message: string): void {
    vibrate('error');
    Toast.show({ type: 'error', text1: message, visibilityTime: 7000 });
  },
  dismiss(): void {
    Toast.hide();
  },
};
