import { requestSync, type Synced } from '@/lib/api/sync';
import { noteFailure } from '@/lib/device/failures';
import { SignedOutError } from '@/lib/device/storage/types';
import { useRenewal } from '@/lib/stores/renewal';
import { useSession } from '@/lib/stores/session';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { requireSession, updateUser, type Session } from './account/session';
import { documentsAtHand, takeDocuments } from './documents/syncDocuments';
import { recallSignIns, takeSignIns } from './newSignIns';
import { announceChanges } from './push/announceChanges';
import { queryClient } from './queryClient';
import {
  ownReportsMark,
  ownReportsQuery,
  takeOwnReports,
  takeTerms,
  termsQuery,
} from './reports/ownReports';
import { queriesRestored } from './storedQueries';

async function renewFor(session: Session): Promise<Synced> {
  let reportsMark = 0;
  const synced = await requestSync(async () => {
    const seenSignIn = (await recallSignIns(session).catch(noteFailure)) ?? undefined;
    await queriesRestored();
    reportsMark = ownReportsMark();
    const { parts, lacksPhoto } = documentsAtHand();
    const terms = queryClient.getQueryData(termsQuery.queryKey) ?? [];
    const reports = queryClient.getQueryData(ownReportsQuery.queryKey) ?? [];
    const { user } = useSession.getState();
    return { parts: [user, ...parts, ...terms, ...reports], lacksPhoto, seenSignIn };
  });

  const storing = takeDocuments(session, synced);
  takeOwnReports(synced.reports, reportsMark);
  takeTerms(synced.terms);
  await storing;
  // The passes are renewed whether or not these can be stored, and the next sync brings them again.
  await updateUser(session, synced.profile).catch(noteFailure);
  await announceChanges(session.vault, synced.reports).catch(noteFailure);
  await takeSignIns(session, synced.signIns).catch(noteFailure);
  return synced;
}

/** One round trip that renews the tokens and both passes, and brings what has changed. */
export const renew = oneAtATime(async (): Promise<Synced> => {
  useRenewal.setState({ underWay: true });
  try {
    const synced = await renewFor(requireSession());
    useRenewal.setState({ underWay: false, error: null });
    return synced;
  } catch (error) {
    useRenewal.setState({ underWay: false, error: error instanceof SignedOutError ? null : error });
    throw error;
  }
});
