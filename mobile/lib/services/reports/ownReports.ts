import type { Report, Unit } from '@companion/core/api/reports';
import type { ContractTerm } from '@companion/core/reports/terms';
import { queryOptions } from '@tanstack/react-query';
import { fetchUser } from '@/lib/api/account';
import {
  fetchOwnReports,
  fetchReviewerAvailability,
  fetchTerms,
  fetchTransferUnits,
} from '@/lib/api/reports';
import { noteFailure } from '@/lib/device/failures';
import { requireSession, updateUser } from '@/lib/services/account/session';
import { announceChanges } from '@/lib/services/push/announceChanges';
import { queryClient, showChange } from '@/lib/services/queryClient';

const NEEDED_OFFLINE = { persist: true, essential: true };

/** The start of every key here. */
export const REPORTS_KEY = ['reports'] as const;

const OWN_REPORTS_KEY = [...REPORTS_KEY, 'own'] as const;

const ordersIn = (reports: Report[]): string =>
  reports.flatMap(({ order }) => (order ? [order.start, order.end] : [])).join();

/** The member's reports in full. The list and the detail screen both draw from it. */
export const ownReportsQuery = queryOptions({
  queryKey: OWN_REPORTS_KEY,
  async queryFn() {
    const session = requireSession();
    const reports = await fetchOwnReports();
    const shown = queryClient.getQueryData<Report[]>(OWN_REPORTS_KEY) ?? reports;
    // Beside a new order, the contract's old end would invite a second renewal.
    if (ordersIn(reports) !== ordersIn(shown)) {
      await updateUser(session, await fetchUser()).catch(noteFailure);
    }
    // A notice that cannot be shown must not keep the news itself off the screen.
    announceChanges(session.vault, reports).catch(noteFailure);
    return reports;
  },
  meta: NEEDED_OFFLINE,
});

export const termsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'terms'],
  queryFn: fetchTerms,
  staleTime: 0,
  meta: NEEDED_OFFLINE,
});

// A sync or a delivery can fill these before a screen has asked, and they must be stored then too.
for (const { queryKey } of [ownReportsQuery, termsQuery]) {
  queryClient.setQueryDefaults(queryKey, { meta: NEEDED_OFFLINE });
}

// The list tells whoever takes the phone which units make up two corps, so it is stored only for a
// member who has opened the transfer form. Every other screen holds it in memory.

export const unitsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'units'],
  queryFn: fetchTransferUnits,
  gcTime: 0,
});

export const transferUnitsQuery = queryOptions({
  queryKey: [...REPORTS_KEY, 'transferUnits'],
  queryFn: fetchTransferUnits,
  staleTime: 0,
  meta: NEEDED_OFFLINE,
});

export function keptUnits(): Unit[] {
  return queryClient.getQueryData(transferUnitsQuery.queryKey) ?? [];
}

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
 * may be older than that change: it is then passed over, and the list is fetched again.
 */
export function takeOwnReports(reports: Report[], mark: number): void {
  if (mark === ownReportsMark()) showChange<Report[]>(ownReportsQuery.queryKey, () => reports);
  else void refreshOwnReports();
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
  await queryClient.ensureQueryData(ownReportsQuery).catch(noteFailure);
  await queryClient.invalidateQueries({ queryKey: ownReportsQuery.queryKey, refetchType: 'all' });
}
