import type { Queryable } from './database';
import { auditLog } from './tables';

export interface AuditEntry {
  at: Date;
  /** `operator:<login>`, or the member who acted. */
  actor: string;
  action: string;
  /** What `audit --subject` finds it by: a service number wherever a person is concerned. */
  subject: string;
  details: object;
}

/** Call it in the transaction that makes the change. */
export async function recordAudit(tx: Queryable, entry: AuditEntry): Promise<void> {
  await tx.insert(auditLog).values(entry);
}
