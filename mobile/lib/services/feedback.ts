import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';

const HAPTICS = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

function vibrate(kind: keyof typeof HAPTICS): void {
  // A device that cannot vibrate has still done the action.
  notificationAsync(HAPTICS[kind]).catch(() => undefined);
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
