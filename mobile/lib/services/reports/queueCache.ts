import type { Page } from '@companion/core/api/common';
import type { QueueItem, Report, ReportChanged } from '@companion/core/api/reports';
import { isWaiting } from '@companion/core/reports/transitions';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { queryClient } from '@/lib/services/queryClient';

type QueuePages = InfiniteData<Page<QueueItem>>;

/** Other people's reports live under these keys, in memory only. None may be marked `persist`. */
export const queueKeys = {
  all: ['queue'],
  lists: ['queue', 'list'],
  counts: ['queue', 'counts'],
  report: (id: string) => ['queue', 'report', id],
} as const;

const rowIn = (list: QueuePages | undefined, id: string): QueueItem | undefined =>
  list?.pages.flatMap(({ items }) => items).find((item) => item.id === id);

/** Refetches what is in view under that key, and marks the rest as out of date. */
export function refreshQueue(queryKey: QueryKey = queueKeys.all): void {
  // A first fetch is never restarted, and it may have been answered before the change.
  const loading = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  void queryClient
    .invalidateQueries({ queryKey })
    .then(() => queryClient.invalidateQueries({ predicate: (query) => loading.includes(query) }));
}

/**
 * Brings the queue up to date with one change. A row that is loaded changes where it stands, so
 * that a decision deep in the queue neither refetches the pages above it nor loses the place.
 */
export function applyToQueue({ reportId, status, version, order, actorId }: ReportChanged): void {
  const reorders = status === 'submitted' || actorId === null;
  const changed = (item: QueueItem) =>
    item.id === reportId && item.version < version
      ? { ...item, status, version, order, overdue: item.overdue && isWaiting(status) }
      : item;

  for (const [key, list] of queryClient.getQueriesData<QueuePages>({ queryKey: queueKeys.lists })) {
    const { isInvalidated, fetchStatus } = queryClient.getQueryState(key) ?? {};
    const row = rowIn(list, reportId);
    // A reviewer's own change comes twice: as the reply, and as an event.
    const isNews = list && row && row.version < version;
    if (isNews) {
      const pages = list.pages.map((page) => ({ ...page, items: page.items.map(changed) }));
      queryClient.setQueryData<QueuePages>(key, { ...list, pages });
    }
    // A fetch under way would put back the pages that it started with.
    const mayBeLost = isNews && (isInvalidated || fetchStatus === 'fetching');
    if (!row || reorders || mayBeLost) refreshQueue(key);
  }

  const open = queryClient.getQueryData<Report>(queueKeys.report(reportId));
  if (!open || open.version < version) refreshQueue(queueKeys.report(reportId));
  refreshQueue(queueKeys.counts);
}
