import type { Role } from '../api/account';
import type { DefenderId, DocumentStatus } from '../api/documents';
import { CREDENTIAL_LIFE_SECONDS, DOCUMENT_KINDS, type DocumentKind } from '../pass/types';
import { endOfKyivDay, type IsoDate } from '../time/kyiv';

/** What has befallen the person, whatever documents they hold. */
export interface ServiceStatus {
  suspended: boolean;
  /** Missing or captured. */
  frozen: boolean;
  dischargedAt: Date | null;
}

export interface RecordStatus extends ServiceStatus {
  documentRevoked: boolean;
  defenderIdRevoked: boolean;
}

export interface IssuedDocuments extends RecordStatus {
  /** Null when no military document is issued. */
  documentIssuedAt: Date | null;
  /** Null when no defender's ID is issued. */
  defenderIdValidUntil: IsoDate | null;
}

export function maySignIn(status: Omit<ServiceStatus, 'suspended'>): boolean {
  return !status.frozen && !status.dischargedAt;
}

export function isServing(status: ServiceStatus): boolean {
  return maySignIn(status) && !status.suspended;
}

/** The role whose powers the person has now. The record keeps its own for when they serve again. */
export function actingRole(person: ServiceStatus & { role: Role }): Role {
  return isServing(person) ? person.role : 'member';
}

/** The kinds of pass that are withdrawn, and not issued, while a record has this status. */
export function stoppedPasses(status: RecordStatus): DocumentKind[] {
  const revoked = { document: status.documentRevoked, defenderId: status.defenderIdRevoked };
  return DOCUMENT_KINDS.filter((kind) => !isServing(status) || revoked[kind]);
}

/** Null when the member holds no military document. */
export function documentStatusOf(
  record: Pick<IssuedDocuments, 'documentIssuedAt' | 'documentRevoked' | 'suspended'>,
): DocumentStatus | null {
  if (!record.documentIssuedAt) return null;
  if (record.documentRevoked) return 'revoked';
  return record.suspended ? 'suspended' : 'valid';
}

/** Null when the member holds no defender's ID. */
export function defenderIdStatusOf(
  record: Pick<IssuedDocuments, 'defenderIdValidUntil' | 'defenderIdRevoked'>,
  now: Date,
): DefenderId['status'] | null {
  if (!record.defenderIdValidUntil) return null;
  if (record.defenderIdRevoked) return 'revoked';
  return now < endOfKyivDay(record.defenderIdValidUntil) ? 'valid' : 'expired';
}

/** When a credential issued now would expire, in Unix seconds; null if none may be issued. */
export function credentialExpiry(
  record: IssuedDocuments,
  kind: DocumentKind,
  now: Date,
): number | null {
  if (stoppedPasses(record).includes(kind)) return null;
  const fullLife = Math.floor(now.getTime() / 1000) + CREDENTIAL_LIFE_SECONDS;
  if (kind === 'document') return record.documentIssuedAt ? fullLife : null;
  if (!record.defenderIdValidUntil || defenderIdStatusOf(record, now) !== 'valid') return null;
  return Math.min(fullLife, endOfKyivDay(record.defenderIdValidUntil).getTime() / 1000);
}
