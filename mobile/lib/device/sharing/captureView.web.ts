import type { View } from 'react-native';

export async function captureView(view: View): Promise<string> {
  // react-native-view-shot wraps this library on the web, through a call that react-native-web dropped.
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, { scale: 4, logging: false });
  return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
}
