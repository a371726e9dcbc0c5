import { isWaiting } from '@companion/core/reports/transitions';
import type { IsoDate } from '@companion/core/time/kyiv';
import type { ReportRow } from './tables';

const DAY_MS = 86_400_000;
/** The ranks of one due date: far more than the milliseconds from any submission to its due date. */
const RANKS_A_DAY = 1e10;

/** Every waiting report ranks below this, and every other above. */
export const END_OF_WAITING = 2 ** 52;

/** Reports due before that day rank below this. */
export function firstRankOf(dueOn: IsoDate): number {
  return (Date.parse(dueOn) / DAY_MS - 0.5) * RANKS_A_DAY;
}

/**
 * A report's place in its unit's queue, as one number that an index can page by: waiting reports by
 * due date and then by time of submission, and after them the others, last changed first.
 */
export function queueRankOf(
  report: Pick<ReportRow, 'status' | 'dueOn' | 'submittedAt' | 'updatedAt'>,
): number {
  const { status, dueOn, submittedAt, updatedAt } = report;
  if (!isWaiting(status) || !dueOn || !submittedAt) {
    return Number.MAX_SAFE_INTEGER - updatedAt.getTime();
  }
  return firstRankOf(dueOn) + RANKS_A_DAY / 2 + submittedAt.getTime() - Date.parse(dueOn);
}
