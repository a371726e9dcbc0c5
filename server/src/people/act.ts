import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';

const REVIEWER_PREFIX = 'reviewer:';

/** Who changes a record, when and why. */
export interface Act {
  at: Date;
  actor: string;
  reason?: string;
  /** Of a change made in People. */
  changeId?: string;
  /** The second reviewer, in the form of `actor`. */
  confirmedBy?: string;
}

export function reviewerActor(reviewer: { serviceNumber: string }): string {
  return REVIEWER_PREFIX + reviewer.serviceNumber;
}

/** Null for an operator. */
export function serviceNumberOfActor(actor: string): string | null {
  return actor.startsWith(REVIEWER_PREFIX) ? actor.slice(REVIEWER_PREFIX.length) : null;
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
