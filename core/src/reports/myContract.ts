import type { IsoDate } from '../time/kyiv';
import { daysBetween, plusDays } from './calendar';
import type { RecordedContract } from './overlaps';
import { MAX_DAYS_TO_START } from './terms';

export const CONTRACT_REMINDER_DAYS = 90;

export type PresentContract =
  | { state: 'none' | 'openEnded' }
  /** `daysLeft` is 0 on the last day, and below that once it has ended. */
  | { state: 'running' | 'ended'; end: IsoDate; daysLeft: number };

export function presentContract(record: RecordedContract, today: IsoDate): PresentContract {
  const end = record.contractEnd;
  if (!end) return { state: record.contractOpenEnded ? 'openEnded' : 'none' };
  return { state: end < today ? 'ended' : 'running', end, daysLeft: daysBetween(today, end) };
}

/** Service goes on past a contract's end, so an end long past is no longer news. */
export function needsReminder(contract: PresentContract): boolean {
  return 'end' in contract && Math.abs(contract.daysLeft) <= CONTRACT_REMINDER_DAYS;
}

/** The day on which a renewal would start, or null if none can be asked for yet. */
export function renewalStart(contract: PresentContract, today: IsoDate): IsoDate | null {
  if (contract.state === 'ended') return today;
  if (contract.state !== 'running' || contract.daysLeft >= MAX_DAYS_TO_START) return null;
  return plusDays(contract.end, 1);
}
