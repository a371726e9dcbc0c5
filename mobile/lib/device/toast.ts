import Toast from 'react-native-toast-message';

/** With `onPress` the toast is a button, and stays long enough to be reached. */
export function showInfoToast(message: string, onPress?: () => void): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { onPress },
    visibilityTime: onPress ? 8000 : 3000,
  });
}
