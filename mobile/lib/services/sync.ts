import { changeUser, fetchUser } from '@/lib/api/account';
import { usePreferences } from '@/lib/stores/preferences';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { currentSession, updateUser, type Session } from './account/session';
import { reportSignOuts } from './account/signOut';
import { syncDocument } from './documents/syncDocuments';
import { drainOutbox } from './outbox';
import { queryClient } from './queryClient';
import { syncReports } from './reportSync';
import { syncTrust } from './trust';

async function syncProfile(session: Session): Promise<void> {
  const user = await fetchUser();
  await updateUser(session, user);
  const { language } = usePreferences.getState();
  if (user.language !== language && !session.signal.aborted) await changeUser({ language });
}

/** Brings everything that the phone keeps up to date. Never rejects; false if any part failed. */
export const syncNow = oneAtATime(async (): Promise<boolean> => {
  // What was fetched before the clock was put back would count as fresh until that time comes again.
  void queryClient.invalidateQueries({
    predicate: ({ state }) => state.dataUpdatedAt > Date.now(),
  });
  const session = currentSession();
  const personal = session
    ? [
        syncDocument.document(),
        syncDocument.defenderId(),
        syncProfile(session),
        drainOutbox().then(syncReports),
      ]
    : [];
  const outcomes = await Promise.allSettled([...personal, syncTrust(), reportSignOuts()]);
  return outcomes.every(({ status }) => status === 'fulfilled');
});
