import type { Report } from '@companion/core/api/reports';
import { requireSession } from './account/session';
import { onDelivered } from './outbox';
import { announceChanges } from './push/announceChanges';
import { syncPushToken } from './push/registration';
import { queryClient } from './queryClient';
import {
  ownReportsQuery,
  storeOwnReport,
  termsQuery,
  transferUnitsQuery,
} from './reports/ownReports';

onDelivered((item, reply) => {
  if (item.kind === 'report') storeOwnReport(reply as Report);
});

/** Fetches all that filing a report needs offline, whether or not a form was ever opened. */
export async function syncReports(): Promise<void> {
  const { vault } = requireSession();
  const [reports] = await Promise.all([
    queryClient.fetchQuery({ ...ownReportsQuery, staleTime: 0 }),
    queryClient.fetchQuery(termsQuery),
    queryClient.fetchQuery(transferUnitsQuery),
  ]);
  // The query does not wait for its notices, but a background task must, or it is put to sleep.
  await announceChanges(vault, reports);
  await syncPushToken();
}
