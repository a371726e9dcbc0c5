import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import Toast from 'react-native-toast-message';
import { noteFailure } from '@/lib/device/failures';
import { showInfoToast } from '@/lib/device/toast';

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
  info: showInfoToast,
  /** The lock hides every toast but one marked `whileLocked`, which must say nothing of the member. */
  error(message: string, { whileLocked = false } = {}): void {
    vibrate('error');
    Toast.show({ type: 'error', text1: message, props: { whileLocked }, visibilityTime: 7000 });
  },
  dismiss(): void {
    Toast.hide();
  },
};
