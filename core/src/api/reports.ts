import { z } from 'zod';
import { RANK_CATEGORIES } from '../people/ranks';
import { contractOrder } from '../reports/order';
import type { Overlap } from '../reports/overlaps';
import { reportDate, reportPayload, typedText } from '../reports/payloads';
import { ELIGIBILITY_RULES, type AgreedContract, type ContractTerm } from '../reports/terms';
import { tidyText } from '../reports/text';
import { REPORT_STATUSES, REPORT_TYPES } from '../reports/transitions';
import { textField } from '../text/field';
import { cursorQuery, filter, givenId, isoDate, isoTime } from './common';

// Error codes and their messages are in reports/refusals.ts.

const reportType = z.enum(REPORT_TYPES);
const reportStatus = z.enum(REPORT_STATUSES);
const bilingual = z.object({ uk: z.string(), en: z.string() });
const searchText = textField(100, { tidy: tidyText });

/** Some clients write `null` for a field that they leave out. */
const sentPayload = z.preprocess(
  (payload) =>
    payload && typeof payload === 'object' && !Array.isArray(payload)
      ? Object.fromEntries(Object.entries(payload).filter(([, value]) => value !== null))
      : payload,
  reportPayload,
);

export const contractTerm = z.object({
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

const recordedOrder = z.object({ number: z.string(), date: isoDate, start: isoDate, end: isoDate });

const overlap = z.discriminatedUnion('with', [
  z.object({ with: z.literal('record'), end: isoDate.nullable() }),
  z.object({
    with: z.literal('report'),
    reportId: z.string(),
    registerNumber: z.string().nullable(),
    orderNumber: z.string().nullable(),
    start: isoDate,
    end: isoDate,
  }),
]) satisfies z.ZodType<Overlap>;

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
  /** The order that this entry recorded. The status then stays `approved`. */
  order: recordedOrder.nullable(),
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
    contractOpenEnded: z.boolean(),
    discharged: z.boolean(),
  }),
  /** The rules of the agreed term against that record. Empty for other types of report. */
  checks: z.array(z.object({ rule: z.enum(ELIGIBILITY_RULES), passed: z.boolean() })),
  overlapsContract: z.boolean(),
  /** Which contracts those are. */
  overlaps: z.array(overlap),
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
  /** Given at the first submission: the unit's code, the year and a count, as in `А0001-2027-15`. */
  registerNumber: z.string().nullable(),
  reviewerId: z.string().nullable(),
  /** The comment on the decision that the report stands at. */
  comment: z.string().nullable(),
  contract: agreedContract.nullable(),
  /** Of an approved contract, as last recorded. */
  order: recordedOrder.nullable(),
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
  id: givenId,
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

/** `POST /reports/{id}/order`. Sent again with the new version, it mends a mistake. */
export const orderRequest = contractOrder.safeExtend({ version: z.int() });
export type OrderRequest = z.infer<typeof orderRequest>;

/**
 * `waiting` is `submitted` or `inReview`; `overdue` is the part of that past its due date.
 * `awaitingOrder` is the approved contracts with no order.
 */
export const QUEUE_STATUSES = [
  'all',
  'waiting',
  'overdue',
  'awaitingOrder',
  ...REPORT_STATUSES,
] as const;
export type QueueStatus = (typeof QUEUE_STATUSES)[number];

/** `q` finds the starts of the member's names, any part of their service number, or a register number. */
export const queueSearch = z.object({ type: filter(reportType), q: searchText.optional() });
export type QueueSearch = z.infer<typeof queueSearch>;

/** `GET /reports/export` → that part of the queue, whole, as CSV. */
export const queueFilter = queueSearch.extend({ status: filter(z.enum(QUEUE_STATUSES)) });
export type QueueFilter = z.infer<typeof queueFilter>;

/**
 * `GET /reports?scope=unit` → pages of `queueItem`: waiting reports by due date, then the others,
 * last changed first. It holds no drafts and none of the caller's own reports.
 */
export const reportsQuery = cursorQuery.extend({
  ...queueFilter.shape,
  scope: filter(z.enum(['own', 'unit'])),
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
    registerNumber: true,
    order: true,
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

/** `GET /reports/counts` with `queueSearch`. Finished reports only pile up, and are not counted. */
export const queueCounts = z.object({
  byStatus: z.record(
    z.enum(['waiting', 'overdue', 'submitted', 'inReview', 'returned', 'awaitingOrder']),
    z.int(),
  ),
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
  order: Report['order'];
  authorId: string;
  /** Null when the report followed its member to another unit, with no change of status. */
  actorId: string | null;
}
