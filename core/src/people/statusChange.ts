import type { DocumentStatus } from '../api/documents';
import type { PersonChange, StatusFlags } from '../api/people';
import type { IssuedDocuments, RecordStatus } from './status';

/** How many people one reviewer may stop in an hour with no second reviewer. */
export const PEOPLE_STOPPED_PER_HOUR = 20;

/** A change of status, as the `status` command and People both word it. */
export interface StatusChange {
  document?: DocumentStatus;
  defenderId?: 'valid' | 'revoked';
  liftSuspension?: true;
  frozen?: boolean;
  discharged?: boolean;
}

export function flagsOf(status: RecordStatus): StatusFlags {
  const { suspended, frozen, documentRevoked, defenderIdRevoked, dischargedAt } = status;
  return { suspended, frozen, documentRevoked, defenderIdRevoked, discharged: !!dischargedAt };
}

/** Empty for a change that is not one of status. */
export function flagsSetBy(change: StatusChange | PersonChange): Partial<StatusFlags> {
  const { document, defenderId, liftSuspension, frozen, discharged } = change as StatusChange;
  return {
    ...(document === 'valid' && { suspended: false, documentRevoked: false }),
    ...(document === 'suspended' && { suspended: true }),
    ...(document === 'revoked' && { documentRevoked: true }),
    ...(defenderId && { defenderIdRevoked: defenderId === 'revoked' }),
    ...(liftSuspension && { suspended: false }),
    ...(frozen !== undefined && { frozen }),
    ...(discharged !== undefined && { discharged }),
  };
}

/** The document that the flags concern, if the person does not hold it. */
export function missingDocument(
  record: Pick<IssuedDocuments, 'documentIssuedAt' | 'defenderIdValidUntil'>,
  flags: Partial<StatusFlags>,
): 'noDocument' | 'noDefenderId' | null {
  if (flags.documentRevoked && !record.documentIssuedAt) return 'noDocument';
  if ('defenderIdRevoked' in flags && !record.defenderIdValidUntil) return 'noDefenderId';
  return null;
}

/** What takes away holds at once. Anything else grants, and waits for a second reviewer. */
export function takesAway(change: PersonChange): boolean {
  return 'signOut' in change || Object.values(flagsSetBy(change)).includes(true);
}
