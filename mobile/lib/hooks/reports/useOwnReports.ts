import type { Report } from '@companion/core/api/reports';
import type { ReportType } from '@companion/core/reports/transitions';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { errorMessage } from '@/lib/api/errors';
import { moveReport } from '@/lib/api/reports';
import type { PageQuery } from '@/lib/hooks/pageQuery';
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
import { typingQuery, typingStore } from '@/lib/services/reports/typing';
import { usePollWhileDown } from './usePollWhileDown';

function useEntries(reports: Report[] | undefined): { entries: ReportEntry[]; loaded: boolean } {
  const { items, loaded } = useOutbox<ReportRequest, ReportContent>('report');
  const contract = useQuery(typingQuery('contract')).data;
  const returnAfterLeave = useQuery(typingQuery('returnAfterLeave')).data;
  const corpsTransfer = useQuery(typingQuery('corpsTransfer')).data;
  const entries = useMemo(
    () => entriesOf(reports ?? [], items, { contract, returnAfterLeave, corpsTransfer }),
    [reports, items, contract, returnAfterLeave, corpsTransfer],
  );
  return { entries, loaded };
}

/** The member's reports from the server, the outbox and the forms together, as a page's query. */
export function useOwnReports(): PageQuery<ReportEntry[]> {
  const { data, dataUpdatedAt, error, errorUpdateCount, refetch } = useQuery({
    ...ownReportsQuery,
    refetchInterval: usePollWhileDown(),
  });
  const { entries, loaded } = useEntries(data);
  // A list that was never fetched must not hide what the phone holds, nor stop the member filing.
  const known = data !== undefined || errorUpdateCount > 0 || entries.length > 0;
  return { data: loaded && known ? entries : undefined, dataUpdatedAt, error, refetch };
}

/** The same, from what the phone already has. It asks the server nothing. */
export function useKnownEntries(): ReportEntry[] {
  return useEntries(useQuery({ ...ownReportsQuery, enabled: false }).data).entries;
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

export function useDiscardTyping(onDone?: () => void): UseMutationResult<void, Error, ReportType> {
  return useMutation({
    mutationFn: (type) => typingStore(type).clear(),
    onSuccess: onDone,
    onError: explainFailure,
  });
}
