import { openBrowserAsync } from 'expo-web-browser';

export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url);
}
