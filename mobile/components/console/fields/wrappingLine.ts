import { Platform, type TextInputProps, type TextStyle } from 'react-native';
import { size } from '@/constants/theme';

// A phone's text box grows with its text by itself; a browser's has to be told.
const growing = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

/** For one line of text that is often wider than a phone: it wraps, and takes no line breaks. */
export const wrappingLine = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  // React Native Web holds back Enter only when it has both of these.
  blurOnSubmit: true,
  onSubmitEditing: () => undefined,
  style: [{ minHeight: size.control }, growing],
} satisfies TextInputProps;
