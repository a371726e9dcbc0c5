import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/constants/theme';

export { KeyboardAvoidingView as KeyboardAvoider } from 'react-native-keyboard-controller';

/** Keeps the focused field, and the error under it, above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={size.control + space.lg} {...props} />;
}
