import type { IsoDate } from '../time/kyiv';
import { plusDays } from './calendar';
import { isWaiting, type ReportStatus, type ReportType } from './transitions';

export const REVIEW_DAYS: Record<ReportType, number> = {
  contract: 14,
  returnAfterLeave: 7,
  corpsTransfer: 14,
};

/** The last day on which a review is still on time. */
export function reviewDueOn(type: ReportType, submittedOn: IsoDate): IsoDate {
  return plusDays(submittedOn, REVIEW_DAYS[type]);
}

export function isOverdue(
  { status, dueOn }: { status: ReportStatus; dueOn: IsoDate | null },
  today: IsoDate,
): boolean {
  return isWaiting(status) && dueOn !== null && dueOn < today;
}
