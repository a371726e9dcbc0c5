import { loadPreferences } from '@/lib/stores/preferences';
import { restoreSession } from './account/session';
import { loadClock } from './clock';

let clock: Promise<void> | undefined;

/** Reads what the first screen and the background sync need. Touches no network, and never rejects. */
export async function openStorage(): Promise<void> {
  // The clock comes first: a document must never be judged by a time without its mark.
  await Promise.all([(clock ??= loadClock()), loadPreferences()]);
  await restoreSession();
}
