import type { QueueItem } from '@companion/core/api/reports';
import { isWaiting } from '@companion/core/reports/transitions';
import type { QueueFilters } from '@/lib/stores/queueFilters';

/** False for a loaded row whose status has since moved out of the filter. */
export function stillMatches({ status }: QueueItem, filter: QueueFilters['status']): boolean {
  return filter === 'waiting' || filter === 'overdue' ? isWaiting(status) : status === filter;
}

/** The waiting reports after this one, so that those the reviewer skipped are not offered again. */
export function waitingAfter(
  rows: QueueItem[],
  current: Pick<QueueItem, 'id' | 'dueOn'>,
): QueueItem[] {
  const place = rows.findIndex(({ id }) => id === current.id);
  const later =
    place >= 0
      ? rows.slice(place + 1)
      : rows.filter(({ dueOn }) => (dueOn ?? '') >= (current.dueOn ?? ''));
  return later.filter(({ status }) => isWaiting(status));
}
