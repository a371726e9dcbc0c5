import type { QueueItem } from '@companion/core/api/reports';
import { awaitsOrder } from '@companion/core/reports/actions';
import { isWaiting } from '@companion/core/reports/transitions';
import type { QueueFilters } from '@/lib/stores/queueFilters';

type StatusFilter = QueueFilters['status'];

/** False for a loaded row that has since moved out of the filter. */
export function stillMatches(item: QueueItem, filter: StatusFilter): boolean {
  if (filter === 'awaitingOrder') return awaitsOrder(item);
  if (filter === 'waiting' || filter === 'overdue') return isWaiting(item.status);
  return filter === 'all' || item.status === filter;
}

/** Whether a row is work for someone who goes through that filter. */
function isToDo(item: QueueItem, filter: StatusFilter): boolean {
  return stillMatches(item, filter === 'awaitingOrder' ? filter : 'waiting');
}

/** Whether a page after these rows may hold work. Under "All", the waiting reports come first. */
export function workMayFollow(rows: QueueItem[], filter: StatusFilter): boolean {
  if (filter === 'all') return rows.slice(-1).some((last) => isToDo(last, filter));
  return (
    filter === 'awaitingOrder' || filter === 'waiting' || filter === 'overdue' || isWaiting(filter)
  );
}

export type QueuePlace = Pick<QueueItem, 'id' | 'dueOn' | 'submittedAt'>;

/** Sorts waiting reports as the server does. */
const sortKeyOf = ({ dueOn, submittedAt, id }: QueuePlace): string =>
  [dueOn, submittedAt, id].join();

/** The work after this report, so that what the reviewer skipped is not offered again. */
export function toDoAfter(
  rows: QueueItem[],
  current: QueuePlace,
  filter: StatusFilter,
): QueueItem[] {
  const place = rows.findIndex(({ id }) => id === current.id);
  const later =
    place >= 0 || filter === 'awaitingOrder'
      ? rows.slice(place + 1)
      : rows.filter((row) => sortKeyOf(row) > sortKeyOf(current));
  return later.filter((row) => isToDo(row, filter));
}
