import type { QueueItem } from '@companion/core/api/reports';
import { isWaiting } from '@companion/core/reports/transitions';
import type { QueueFilters } from '@/lib/stores/queueFilters';

/** False for a loaded row whose status has since moved out of the filter. */
export function stillMatches({ status }: QueueItem, filter: QueueFilters['status']): boolean {
  return filter === 'waiting' || filter === 'overdue' ? isWaiting(status) : status === filter;
}

export type QueuePlace = Pick<QueueItem, 'id' | 'dueOn' | 'submittedAt'>;

/** Sorts waiting reports as the server does. */
const orderOf = ({ dueOn, submittedAt, id }: QueuePlace): string => [dueOn, submittedAt, id].join();

/** The waiting reports after this one, so that those the reviewer skipped are not offered again. */
export function waitingAfter(rows: QueueItem[], current: QueuePlace): QueueItem[] {
  const place = rows.findIndex(({ id }) => id === current.id);
  const later =
    place >= 0 ? rows.slice(place + 1) : rows.filter((row) => orderOf(row) > orderOf(current));
  return later.filter(({ status }) => isWaiting(status));
}
