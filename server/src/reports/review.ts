import type { Report, Review, Revision } from '@companion/core/api/reports';
import { fullNameOf } from '@companion/core/people/names';
import { assessTerm, isOnOffer, type ContractTerm } from '@companion/core/reports/terms';
import type { IsoDate } from '@companion/core/time/kyiv';
import type { users } from '../records/tables';

export interface Dossier {
  row: Pick<Report, 'contract'>;
  member: typeof users.$inferSelect;
  revisions: Revision[];
  /** The agreed term as it stands today. */
  presentTerm: ContractTerm | null;
}

/** What a reviewer needs beyond the report itself. */
export function reviewOf(
  { row: { contract }, member, revisions, presentTerm }: Dossier,
  today: IsoDate,
): Review {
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
