import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A PNG of the view, in base64. No file is left behind. */
export function captureView(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'base64' });
}
