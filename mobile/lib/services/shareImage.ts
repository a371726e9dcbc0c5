import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Offers a picture of the view to the phone's share sheet. */
export async function shareImageOf(view: View, name: string): Promise<void> {
  // The library clears its temporary files; the receiving app may read this one after we return.
  const file = await captureRef(view, { format: 'png', fileName: name });
  await shareAsync(file, { mimeType: 'image/png', UTI: 'public.png' });
}
