import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

/** A page opens over the app. A number or an address goes to the dialler or the mail app. */
export async function openLink(url: string): Promise<void> {
  await (/^https:/i.test(url) ? openBrowserAsync(url) : openURL(url));
}
