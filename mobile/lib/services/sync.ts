import { fetchUser } from '@/lib/api/account';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { currentSession, updateUser, type Session } from './account/session';
import { reportSignOuts } from './account/signOut';
import { drainOutbox } from './outbox';
import { syncReports } from './reportSync';
import { syncTrust } from './trust';

async function syncProfile(session: Session): Promise<void> {
  await updateUser(session, await fetchUser());
}

/** Brings everything that the phone keeps up to date. Never rejects; false if any part failed. */
export const syncNow = oneAtATime(async (): Promise<boolean> => {
  const session = currentSession();
  const parts: Promise<unknown>[] = [syncTrust(), reportSignOuts()];
  if (session) parts.push(syncProfile(session), drainOutbox().finally(syncReports));
  const outcomes = await Promise.allSettled(parts);
  return outcomes.every(({ status }) => status === 'fulfilled');
});
