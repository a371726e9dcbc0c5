import type { ReportPayload } from './payloads';
import type { ContractTerm } from './terms';

/** The fields that a reviewer reads, in the order shown. A term's id and version count as one. */
export const COMPARED_FIELDS = [
  'termId',
  'startDate',
  'leftOn',
  'reason',
  'targetUnitCode',
  'wishedUnitCode',
  'phone',
  'note',
] as const;
export type ComparedField = (typeof COMPARED_FIELDS)[number];

export interface FieldChange {
  field: ComparedField;
  before: string | null;
  after: string | null;
}

/** What differs between two revisions. Equal term ids in a change mean new conditions. */
export function changesBetween(before: ReportPayload, after: ReportPayload): FieldChange[] {
  return COMPARED_FIELDS.filter(
    (field) =>
      before[field] !== after[field] ||
      (field === 'termId' && before.termVersion !== after.termVersion),
  ).map((field) => ({ field, before: before[field] ?? null, after: after[field] ?? null }));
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
