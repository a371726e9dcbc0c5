import type { IsoDate } from '../time/kyiv';
import type { ContractOrder } from './order';
import type { AgreedContract, Period } from './terms';
import type { ReportStatus } from './transitions';

/** What a service record says of its member's contract. The API's `User` is one. */
export interface RecordedContract {
  contractEnd: IsoDate | null;
  contractOpenEnded: boolean;
}

/** What is read of a member's other reports. The API's `Report` is one. */
export interface ContractReport {
  id: string;
  status: ReportStatus;
  registerNumber: string | null;
  contract: AgreedContract | null;
  order: ContractOrder | null;
}

export type Overlap =
  /** The record's own contract, which has no `end` if it is open-ended. */
  | { with: 'record'; end: IsoDate | null }
  | (Period & {
      with: 'report';
      reportId: string;
      registerNumber: string | null;
      orderNumber: string | null;
    });

export function expectedPeriod(contract: Omit<AgreedContract, 'term'>): Period {
  return { start: contract.expectedStart, end: contract.expectedEnd };
}

/**
 * The member's contracts that one over this period would overlap. It is a warning, never a refusal,
 * and a contract may start on the day that another ends.
 */
export function overlapsOf(
  period: Period,
  { contractEnd, contractOpenEnded }: RecordedContract,
  reports: ContractReport[],
): Overlap[] {
  const approved = reports.flatMap(({ id, status, registerNumber, contract, order }): Overlap[] => {
    if (status !== 'approved' || !contract) return [];
    const { start, end } = order ?? expectedPeriod(contract);
    if (period.start >= end || start >= period.end) return [];
    const orderNumber = order?.number ?? null;
    return [{ with: 'report', reportId: id, registerNumber, orderNumber, start, end }];
  });
  // The record knows only an end. If an order set it, that order's own dates say more.
  const setByOrder = reports.some(({ order }) => order && order.end === contractEnd);
  const runs = contractOpenEnded || (contractEnd !== null && period.start < contractEnd);
  return runs && !setByOrder ? [{ with: 'record', end: contractEnd }, ...approved] : approved;
}
