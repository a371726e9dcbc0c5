import { changeUser } from '@/lib/api/account';
import { isUnreachable } from '@/lib/api/errors';
import type { Synced } from '@/lib/api/sync';
import { noteFailure } from '@/lib/device/failures';
import { usePreferences } from '@/lib/stores/preferences';
import { currentSession, requireSession, type Session } from './account/session';
import { reportSignOuts } from './account/signOut';
import { fetchMissingPhoto } from './documents/syncDocuments';
import { drainOutbox } from './outbox';
import { syncPushToken } from './push/registration';
import { queryClient } from './queryClient';
import { renew } from './renewal';
import { syncTrust } from './trust';

async function syncLanguage({ signal }: Session, { profile }: Synced): Promise<void> {
  const { language } = usePreferences.getState();
  if (profile.language !== language && !signal.aborted) await changeUser({ language });
}

/** The member's own documents and reports, and no more. */
export async function syncAccount(): Promise<void> {
  await fetchMissingPhoto(requireSession(), await renew());
}

/**
 * Renews the passes, and only then brings the rest up to date. Never rejects: it gives the errors
 * of the parts that failed.
 */
export async function syncNow(): Promise<unknown[]> {
  const failures: unknown[] = [];
  const attempt = <Result>(work: Promise<Result>): Promise<Result | undefined> =>
    work.catch((error: unknown) => void failures.push(error));

  const session = currentSession();
  const synced = session && (await attempt(renew()));
  // What was fetched before the clock was put back would count as fresh until that time comes again.
  void queryClient.invalidateQueries({
    predicate: ({ state }) => state.dataUpdatedAt > Date.now(),
  });

  const rest = [drainOutbox()];
  if (synced) {
    rest.push(fetchMissingPhoto(session, synced), syncLanguage(session, synced), syncPushToken());
  }
  if (!failures.some(isUnreachable)) rest.push(reportSignOuts(), syncTrust());
  await Promise.all(rest.map(attempt));
  failures.forEach(noteFailure);
  return failures;
}
