import type { Report } from '@companion/core/api/reports';
import type { ContractTerm } from '@companion/core/reports/terms';
import { queryOptions } from '@tanstack/react-query';
import {
  fetchOwnReports,
  fetchReviewerAvailability,
  fetchTerms,
  fetchTransferUnits,
} from '@/lib/api/reports';
import { requireSession } from '@/lib/services/account/session';
import { announceChanges } from '@/lib/services/push/announceChanges';
import { queryClient, showChange } from '@/lib/services/queryClient';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEEDED_OFFLINE = { persist: true, essential: true };

/** The start of every key here. */
export const REPORTS_KEY = ['reports'] as const;

/** The member's reports in full. The list and the detail screen both draw from it. */
export const ownReportsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'own'],
  async queryFn() {
    const { vault } = requireSession();
    const reports = await fetchOwnReports();
    // A notice that cannot be shown must not keep the news itself off the screen.
    void Promise.allSettled([announceChanges(vault, reports)]);
    return reports;
  },
  meta: NEEDED_OFFLINE,
});

// A delivery can fill this query before anything has asked for it, and must be stored then too.
queryClient.setQueryDefaults(ownReportsQuery.queryKey, { meta: NEEDED_OFFLINE });

export const termsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'terms'],
  queryFn: fetchTerms,
  staleTime: 0,
  meta: NEEDED_OFFLINE,
});

export const transferUnitsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'transferUnits'],
  queryFn: fetchTransferUnits,
  staleTime: DAY_MS,
  meta: NEEDED_OFFLINE,
});

export const reviewerAvailabilityQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'reviewers'],
  queryFn: fetchReviewerAvailability,
});

/** Take it before asking the server for the list, and give it to `takeOwnReports`. */
export function ownReportsMark(): number {
  return queryClient.getQueryState(ownReportsQuery.queryKey)?.dataUpdateCount ?? 0;
}

/**
 * Shows a whole list that the server gave. If the shown one has changed since the mark, the reply
 * may be older than that change: it is then passed over, and the result is false.
 */
export function takeOwnReports(reports: Report[], mark: number): boolean {
  const current = mark === ownReportsMark();
  if (current) showChange<Report[]>(ownReportsQuery.queryKey, () => reports);
  else void refreshOwnReports();
  return current;
}

export function takeTerms(terms: ContractTerm[]): void {
  showChange<ContractTerm[]>(termsQuery.queryKey, () => terms);
}

export function storeOwnReport(report: Report): void {
  showChange<Report[]>(ownReportsQuery.queryKey, (reports = []) => {
    if (!reports.some(({ id }) => id === report.id)) return [report, ...reports];
    return reports.map((old) =>
      old.id === report.id && old.version <= report.version ? report : old,
    );
  });
}

export function forgetOwnReport(id: string): void {
  showChange<Report[]>(ownReportsQuery.queryKey, (reports) =>
    reports?.filter((report) => report.id !== id),
  );
}

export async function refreshOwnReports(): Promise<void> {
  // A first fetch is never restarted, and it may have been answered before the change.
  await Promise.allSettled([queryClient.ensureQueryData(ownReportsQuery)]);
  await queryClient.invalidateQueries({ queryKey: ownReportsQuery.queryKey, refetchType: 'all' });
}
