import { changeUser, fetchUser } from '@/lib/api/account';
import { usePreferences } from '@/lib/stores/preferences';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { currentSession, updateUser, type Session } from './account/session';
import { reportSignOuts } from './account/signOut';
import { syncDocument } from './documents/syncDocuments';
import { drainOutbox } from './outbox';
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
