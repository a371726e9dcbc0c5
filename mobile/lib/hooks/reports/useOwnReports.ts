import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Report } from '@companion/core/api/reports';
import { useMemo } from 'react';
import type { PageQuery } from '@/components/ui/QueryStates';
import { errorMessage } from '@/lib/api/errors';
import { moveReport } from '@/lib/api/reports';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { feedback } from '@/lib/services/feedback';
import {
  entriesOf,
  type ReportContent,
  type ReportEntry,
  type ReportRequest,
} from '@/lib/services/reports/entries';
import { discardDraft } from '@/lib/services/reports/filing';
import {
  ownReportsQuery,
  refreshOwnReports,
  storeOwnReport,
} from '@/lib/services/reports/ownReports';
import { usePollWhileDown } from './usePollWhileDown';

/** The member's reports from the server and the offline queue together, as a page's query. */
export function useOwnReports(): PageQuery<ReportEntry[]> {
  const { data, dataUpdatedAt, error, errorUpdateCount, isPaused, refetch } = useQuery({
    ...ownReportsQuery,
    refetchInterval: usePollWhileDown(),
  });
  const { items, loaded } = useOutbox<ReportRequest, ReportContent>('report');
  // A list that was never fetched must not hide what is queued, nor stop the member from filing.
  const known = loaded && (data !== undefined || errorUpdateCount > 0 || items.length > 0);
  const entries = useMemo(() => entriesOf(data ?? [], items), [data, items]);
  return { data: known ? entries : undefined, dataUpdatedAt, error, isPaused, refetch };
}

function explainFailure(error: Error): void {
  feedback.error(errorMessage(error));
  void refreshOwnReports();
}

export function useWithdraw(onDone: () => void): UseMutationResult<Report, Error, Report> {
  return useMutation({
    mutationFn: ({ id, version }) => moveReport(id, { to: 'withdrawn', version }),
    onSuccess(report) {
      storeOwnReport(report);
      onDone();
    },
    onError: explainFailure,
  });
}

export function useDiscardDraft(onDone: () => void): UseMutationResult<void, Error, Report> {
  return useMutation({ mutationFn: discardDraft, onSuccess: onDone, onError: explainFailure });
}
