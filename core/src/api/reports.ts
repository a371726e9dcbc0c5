import { z } from 'zod';
import { RANK_CATEGORIES } from '../people/ranks';
import { reportDate, reportPayload, typedText } from '../reports/payloads';
import { ELIGIBILITY_RULES, type AgreedContract, type ContractTerm } from '../reports/terms';
import { tidyText } from '../reports/text';
import { REPORT_STATUSES, REPORT_TYPES } from '../reports/transitions';
import { cursorQuery, filter, isoDate, isoTime } from './common';

// Error codes and their messages are in reports/refusals.ts.

const reportType = z.enum(REPORT_TYPES);
const reportStatus = z.enum(REPORT_STATUSES);
const bilingual = z.object({ uk: z.string(), en: z.string() });
const searchText = z.string().overwrite(tidyText).max(100);

/** Some clients write `null` for a field that they leave out. */
const sentPayload = z.preprocess(
  (payload) =>
    payload && typeof payload === 'object' && !Array.isArray(payload)
      ? Object.fromEntries(Object.entries(payload).filter(([, value]) => value !== null))
      : payload,
  reportPayload,
);

const contractTerm = z.object({
  id: z.string(),
  version: z.int(),
  months: z.int(),
  title: bilingual,
  conditions: bilingual,
  active: z.boolean(),
  availableFrom: isoDate.nullable(),
  availableTo: isoDate.nullable(),
  rankCategories: z.array(z.enum(RANK_CATEGORIES)),
  minAge: z.int().nullable(),
  maxAge: z.int().nullable(),
  ageLimit: z.int().nullable(),
  minDeferralMonths: z.int(),
}) satisfies z.ZodType<ContractTerm>;

/** `GET /contract-terms` → one page of `offeredTerm`. Offline, `assessTerm` gives the same answers. */
export const termsQuery = z.object({ startDate: filter(reportDate) });

export const offeredTerm = contractTerm.extend({
  eligible: z.boolean(),
  reasons: z.array(z.enum(ELIGIBILITY_RULES)),
  expectedStart: isoDate,
  expectedEnd: isoDate,
  overlapsContract: z.boolean(),
});
export type OfferedTerm = z.infer<typeof offeredTerm>;

/** `GET /units` → pages of the units that the caller may ask to transfer to, by code. */
export const unit = z.object({ code: z.string(), name: z.string(), corps: z.int().nullable() });
export type Unit = z.infer<typeof unit>;

/** `GET /reports/reviewers`: whether anyone in the caller's unit can review the caller's reports. */
export const reviewerAvailability = z.object({ available: z.boolean() });
export type ReviewerAvailability = z.infer<typeof reviewerAvailability>;

const agreedContract = z.object({
  term: contractTerm,
  expectedStart: isoDate,
  expectedEnd: isoDate,
}) satisfies z.ZodType<AgreedContract>;

export const reportEvent = z.object({
  reportId: z.string(),
  fromStatus: reportStatus,
  toStatus: reportStatus,
  /** Null, as is the name, when the report followed its member to another unit. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  comment: z.string().nullable(),
  /** The code of the unit that the report moved to. The status then stays as it was. */
  movedToUnit: z.string().nullable(),
  at: isoTime,
});
export type ReportEvent = z.infer<typeof reportEvent>;

/** What one submission held. Compare two with `changesBetween`. */
export const revision = z.object({
  payload: reportPayload,
  contract: agreedContract.nullable(),
  /** The unit that the payload names: the target of a transfer, or the wished unit. */
  requestedUnit: unit.nullable(),
  submittedAt: isoTime,
});
export type Revision = z.infer<typeof revision>;

const memberSummary = z.object({
  fullName: z.string(),
  rankId: z.int(),
  serviceNumber: z.string(),
});

export const review = z.object({
  /** From the service record as it is now, or as at submission if the member has left the unit. */
  member: memberSummary.extend({
    position: z.string().nullable(),
    birthDate: isoDate,
    contractEnd: isoDate.nullable(),
    discharged: z.boolean(),
  }),
  /** The rules of the agreed term against that record. Empty for other types of report. */
  checks: z.array(z.object({ rule: z.enum(ELIGIBILITY_RULES), passed: z.boolean() })),
  overlapsContract: z.boolean(),
  /** The term was retired or changed after submission. The report can still be approved. */
  termOutdated: z.boolean(),
  /** Oldest first; the last is the report as it stands. */
  revisions: z.array(revision),
});
export type Review = z.infer<typeof review>;

/**
 * `GET /reports/{id}`, the reply to every write, and an item of `GET /reports` (the caller's own,
 * newest first).
 */
export const report = z.object({
  id: z.string(),
  userId: z.string(),
  unitId: z.string(),
  type: reportType,
  payload: reportPayload,
  status: reportStatus,
  version: z.int(),
  reviewerId: z.string().nullable(),
  /** The comment on the decision that the report stands at. */
  comment: z.string().nullable(),
  contract: agreedContract.nullable(),
  requestedUnit: unit.nullable(),
  createdAt: isoTime,
  updatedAt: isoTime,
  /** Of the latest submission, as is `dueOn`. See `isOverdue`. */
  submittedAt: isoTime.nullable(),
  dueOn: isoDate.nullable(),
  /** The report is open, and nobody in its unit can review it. */
  noReviewer: z.boolean(),
  /** Oldest first. */
  events: z.array(reportEvent),
  /** For a reviewer; null for the author. */
  review: review.nullable(),
});
export type Report = z.infer<typeof report>;

/**
 * `POST /reports` → 201. The same request again → 200, even after the report has moved on.
 * With the id of the caller's draft, it replaces that draft's payload and, if asked, submits it.
 * `DELETE /reports/{id}` → 204 deletes a draft.
 */
export const newReport = z.object({
  id: z.uuid().toLowerCase(),
  type: reportType,
  payload: sentPayload,
  submit: z.boolean(),
  /** Of the draft that this was made from, or 0. If that has changed since: 409 `staleVersion`. */
  version: z.int().optional(),
});
export type NewReport = z.infer<typeof newReport>;

/** `POST /reports/{id}/transition`. A `payload` goes only with `to: 'submitted'`. */
export const transitionRequest = z.object({
  to: reportStatus,
  version: z.int(),
  comment: typedText.nullish(),
  payload: sentPayload.nullish(),
});
export type TransitionRequest = z.infer<typeof transitionRequest>;

/** `waiting` is `submitted` or `inReview`; `overdue` is the part of that past its due date. */
export const QUEUE_STATUSES = ['waiting', 'overdue', ...REPORT_STATUSES] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

/** `q` finds the starts of the member's names, or any part of their service number. */
export const queueSearch = z.object({ type: filter(reportType), q: searchText.optional() });
export type QueueSearch = z.infer<typeof queueSearch>;

/**
 * `GET /reports?scope=unit` → pages of `queueItem`: waiting reports by due date, then the others,
 * last changed first. It holds no drafts and none of the caller's own reports.
 */
export const reportsQuery = cursorQuery.extend({
  ...queueSearch.shape,
  scope: filter(z.enum(['own', 'unit'])),
  status: filter(z.enum(QUEUE_STATUSES)),
});
export type ReportsQuery = z.infer<typeof reportsQuery>;

export const queueItem = report
  .pick({
    id: true,
    userId: true,
    unitId: true,
    type: true,
    status: true,
    version: true,
    reviewerId: true,
    createdAt: true,
    updatedAt: true,
    submittedAt: true,
    dueOn: true,
    requestedUnit: true,
  })
  .extend({
    /** As on the day of submission. */
    member: memberSummary,
    term: contractTerm.pick({ title: true, months: true }).nullable(),
    overdue: z.boolean(),
    resubmitted: z.boolean(),
  });
export type QueueItem = z.infer<typeof queueItem>;

/** `GET /reports/counts` with `queueSearch`. Closed reports only pile up, and are not counted. */
export const queueCounts = z.object({
  byStatus: z.record(z.enum(['waiting', 'overdue', 'submitted', 'inReview', 'returned']), z.int()),
  /** Waiting reports, whichever `type` was asked for. */
  byType: z.record(reportType, z.int()),
});
export type QueueCounts = z.infer<typeof queueCounts>;

// `GET /reports/{id}/pdf` → the printed report as `application/pdf`, for anything but a draft.

/** The data of a `report` event on `GET /events`, sent to the author and the unit's reviewers. */
export interface ReportChanged {
  reportId: string;
  status: z.infer<typeof reportStatus>;
  version: number;
  authorId: string;
  /** Null when the report followed its member to another unit, with no change of status. */
  actorId: string | null;
}
