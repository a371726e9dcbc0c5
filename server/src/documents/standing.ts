import type { DefenderId, DocumentStatus } from '@companion/core/api/documents';
import { CREDENTIAL_LIFE_SECONDS, type DocumentKind } from '@companion/core/pass/types';
import { endOfKyivDay } from '@companion/core/time/kyiv';
import type { users } from '../records/tables';

export type Standing = Pick<
  typeof users.$inferSelect,
  | 'suspended'
  | 'documentIssuedAt'
  | 'documentRevoked'
  | 'defenderIdValidUntil'
  | 'defenderIdRevoked'
>;

/** Null when the member holds no military document. */
export function documentStatusOf(record: Standing): DocumentStatus | null {
  if (!record.documentIssuedAt) return null;
  if (record.documentRevoked) return 'revoked';
  return record.suspended ? 'suspended' : 'valid';
}

/** Null when the member holds no defender's ID. */
export function defenderIdStatusOf(record: Standing, now: Date): DefenderId['status'] | null {
  if (!record.defenderIdValidUntil) return null;
  if (record.defenderIdRevoked) return 'revoked';
  return now < endOfKyivDay(record.defenderIdValidUntil) ? 'valid' : 'expired';
}

/** When a credential issued now would expire, in Unix seconds; null if none may be issued. */
export function credentialExpiry(record: Standing, kind: DocumentKind, now: Date): number | null {
  const fullLife = Math.floor(now.getTime() / 1000) + CREDENTIAL_LIFE_SECONDS;
  if (kind === 'document') return documentStatusOf(record) === 'valid' ? fullLife : null;
  const { suspended, defenderIdValidUntil } = record;
  if (suspended || !defenderIdValidUntil || defenderIdStatusOf(record, now) !== 'valid')
    return null;
  return Math.min(fullLife, endOfKyivDay(defenderIdValidUntil).getTime() / 1000);
}
