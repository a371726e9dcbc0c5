import type { ReportPayload } from './payloads';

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
