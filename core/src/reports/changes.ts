import type { ReportPayload } from './payloads';
import type { ContractTerm } from './terms';

/** What a report says besides its term, in the order shown. */
export const DETAIL_FIELDS = [
  'startDate',
  'leftOn',
  'reason',
  'targetUnitCode',
  'wishedUnitCode',
  'phone',
  'note',
] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

export function changesBetween(before: ReportPayload, after: ReportPayload): DetailField[] {
  return DETAIL_FIELDS.filter((field) => before[field] !== after[field]);
}

/** What a member agrees to in a term. A change to any of these makes a new version of it. */
export const AGREED_TERM_FIELDS = [
  'title',
  'months',
  'conditions',
  'minDeferralMonths',
  'rankCategories',
  'minAge',
  'maxAge',
  'ageLimit',
] as const;
export type AgreedTermField = (typeof AGREED_TERM_FIELDS)[number];

type AgreedTerm = Pick<ContractTerm, AgreedTermField>;

function comparable(value: AgreedTerm[AgreedTermField]): string {
  if (Array.isArray(value)) return [...value].sort().join();
  return JSON.stringify(value && typeof value === 'object' ? [value.uk, value.en] : value);
}

export function termChangesBetween(before: AgreedTerm, after: AgreedTerm): AgreedTermField[] {
  return AGREED_TERM_FIELDS.filter(
    (field) => comparable(before[field]) !== comparable(after[field]),
  );
}
