import { loadClock } from '@/lib/stores/clock';
import { loadPreferences } from '@/lib/stores/preferences';
import { restoreSession } from './account/session';
import { eraseIfOutOfTries } from './lock/pin';

/**
 * Reads what the first screen and the background sync need; called again, it retries what could
 * not be read. Touches no network, and never rejects.
 */
export async function openStorage(): Promise<void> {
  // The clock comes first: a document must never be judged by a time without its mark.
  await Promise.all([loadClock(), loadPreferences()]);
  await restoreSession();
  await eraseIfOutOfTries();
}
