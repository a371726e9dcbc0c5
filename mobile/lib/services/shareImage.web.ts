import type { View } from 'react-native';

/** Downloads a picture of the view. */
export async function shareImageOf(view: View, name: string): Promise<void> {
  // react-native-view-shot wraps this library on the web, through a call that react-native-web dropped.
  const { default: html2canvas } = await import('html2canvas');
  const canvas = await html2canvas(view as unknown as HTMLElement, { scale: 4, logging: false });
  const link = document.createElement('a');
  link.href = canvas.toDataURL('image/png');
  link.download = `${name}.png`;
  link.click();
}
