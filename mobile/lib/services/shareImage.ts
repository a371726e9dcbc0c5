import { base64 } from '@scure/base';
import type { View } from 'react-native';
import { captureView } from '@/lib/device/sharing/captureView';
import { shareFile } from '@/lib/device/sharing/shareFile';

/** Offers a picture of the view to the phone's share sheet, or downloads it in a browser. */
export async function shareImageOf(view: View, name: string): Promise<void> {
  const bytes = new Uint8Array(base64.decode(await captureView(view)));
  await shareFile({ name: `${name}.png`, type: 'image/png', bytes });
}
