import type { Review, Revision } from '@companion/core/api/reports';
import { fullNameOf } from '@companion/core/people/names';
import { assessTerm, isOnOffer, type ContractTerm } from '@companion/core/reports/terms';
import type { IsoDate } from '@companion/core/time/kyiv';
import type { users } from '../records/tables';
import type { ReportRow } from './tables';

export interface Dossier {
  row: Pick<ReportRow, 'contract' | 'unitId' | 'signatory'>;
  member: typeof users.$inferSelect;
  revisions: Revision[];
  /** The agreed term as it stands today. */
  presentTerm: ContractTerm | null;
}

/** A closed report stays with the old unit, which learns nothing of the member's later service. */
function recordKnownToUnit({ row, member }: Dossier): Dossier['member'] {
  if (member.unitId === row.unitId) return member;
  return { ...member, ...row.signatory, contractEnd: null, dischargedAt: null };
}

/** What a reviewer needs beyond the report itself. */
export function reviewOf(dossier: Dossier, today: IsoDate): Review {
  const { row, revisions, presentTerm } = dossier;
  const { contract } = row;
  const member = recordKnownToUnit(dossier);
  const { rankId, serviceNumber, position, birthDate, contractEnd } = member;
  // The dates stay as agreed, but the record may have changed since: a promotion, a corrected birth date.
  const assessment = contract && assessTerm(contract.term, member, contract.expectedStart);
  const stillOffered =
    presentTerm?.version === contract?.term.version && presentTerm && isOnOffer(presentTerm, today);
  return {
    member: {
      fullName: fullNameOf(member),
      rankId,
      serviceNumber,
      position,
      birthDate,
      contractEnd,
      discharged: member.dischargedAt !== null,
    },
    checks: assessment?.checks ?? [],
    overlapsContract: assessment?.overlapsContract ?? false,
    termOutdated: contract !== null && !stillOffered,
    revisions,
  };
}
