import type { Review, Revision } from '@companion/core/api/reports';
import { fullNameOf } from '@companion/core/people/names';
import {
  expectedPeriod,
  overlapsOf,
  type ContractReport,
  type Overlap,
} from '@companion/core/reports/overlaps';
import { assessTerm, isOnOffer, type ContractTerm } from '@companion/core/reports/terms';
import type { IsoDate } from '@companion/core/time/kyiv';
import type { users } from '../records/tables';
import type { ReportRow } from './tables';

export interface Dossier {
  row: Pick<ReportRow, 'id' | 'contract' | 'order' | 'unitId' | 'signatory'>;
  member: typeof users.$inferSelect;
  revisions: Revision[];
  /** The agreed term as it stands today. */
  presentTerm: ContractTerm | null;
  approvedContracts: (ContractReport & { unitId: string })[];
}

const NO_CONTRACT = { contractEnd: null, contractOpenEnded: false };

/** A closed report stays with the old unit, which learns nothing of the member's later service. */
function recordKnownToUnit({ row, member }: Dossier): Dossier['member'] {
  if (member.unitId === row.unitId) return member;
  return { ...member, ...row.signatory, ...NO_CONTRACT, dischargedAt: null };
}

function overlapsKnownToUnit(dossier: Dossier): Overlap[] {
  const { row, member, approvedContracts } = dossier;
  if (!row.contract) return [];
  const others = approvedContracts.filter(
    ({ id, unitId }) => id !== row.id && [unitId, member.unitId].includes(row.unitId),
  );
  // Once ordered, this contract has taken the place of the one that the record held.
  if (row.order) return overlapsOf(row.order, NO_CONTRACT, others);
  return overlapsOf(expectedPeriod(row.contract), recordKnownToUnit(dossier), others);
}

/** What a reviewer needs beyond the report itself. */
export function reviewOf(dossier: Dossier, today: IsoDate): Review {
  const { row, revisions, presentTerm } = dossier;
  const { contract } = row;
  const member = recordKnownToUnit(dossier);
  const { rankId, serviceNumber, position, birthDate, contractEnd, contractOpenEnded } = member;
  const overlaps = overlapsKnownToUnit(dossier);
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
      contractOpenEnded,
      discharged: member.dischargedAt !== null,
    },
    checks: assessment?.checks ?? [],
    overlapsContract: overlaps.length > 0,
    overlaps,
    termOutdated: contract !== null && !stillOffered,
    revisions,
  };
}
