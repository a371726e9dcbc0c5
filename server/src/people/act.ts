import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';

/** Who changes a record, when and why. */
export interface Act {
  at: Date;
  actor: string;
  reason?: string;
  /** Of a change made in People. */
  changeId?: string;
  /** The second reviewer's service number. */
  confirmedBy?: string;
}

export function auditAct(
  tx: Queryable,
  { serviceNumber: subject }: { serviceNumber: string },
  { at, actor, ...grounds }: Act,
  action: string,
  details: object = {},
): Promise<void> {
  return recordAudit(tx, { at, actor, action, subject, details: { ...grounds, ...details } });
}
