import type { ReactElement } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/constants/theme';

export { KeyboardAvoidingView as KeyboardAvoider } from 'react-native-keyboard-controller';

/** Keeps the focused field, and the error under it, above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  // iOS's number pads have no key that closes them, and the page's footer lies beneath.
  const dismiss = Platform.OS === 'ios' ? 'interactive' : 'none';
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode={dismiss}
      bottomOffset={size.control + space.lg}
      {...props}
    />
  );
}
