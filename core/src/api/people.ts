import { z } from 'zod';
import { findRank } from '../people/ranks';
import { tidyText } from '../reports/text';
import { REPORT_STATUSES, REPORT_TYPES } from '../reports/transitions';
import { textField } from '../text/field';
import { device, email, ROLES } from './account';
import { cursorQuery, filter, isoDate, isoTime } from './common';
import { defenderId, DOCUMENT_STATUSES } from './documents';

export const MAX_REASON_LENGTH = 500;
export const MAX_NAME_LENGTH = 60;
export const MAX_POSITION_LENGTH = 300;
export const MAX_SEARCH_LENGTH = 100;

const oneLine = (text: string): string => tidyText(text).replace(/\s+/g, ' ');

export const changeReason = textField(MAX_REASON_LENGTH, { tidy: tidyText }).min(1);
// A letter is whatever has two cases: a phone's build mistranslates Unicode classes.
export const namePart = textField(MAX_NAME_LENGTH, { tidy: oneLine }).refine(
  (name) => name.toLowerCase() !== name.toUpperCase() && !name.includes('?'),
);
export const position = textField(MAX_POSITION_LENGTH, { tidy: oneLine }).min(1);
export const contractEndDate = isoDate.refine((date) => date >= '1991' && date < '2100');

export const PEOPLE_FILTERS = [
  'noPhoto',
  'noAddress',
  'neverSignedIn',
  'stopped',
  'contractEnding',
] as const;
export type PeopleFilter = (typeof PEOPLE_FILTERS)[number];

/** `GET /people` → pages of `personItem`, by name. The discharged are not listed. */
export const peopleQuery = cursorQuery.extend({
  q: textField(MAX_SEARCH_LENGTH, { tidy: oneLine }).optional(),
  filter: filter(z.enum(PEOPLE_FILTERS)),
});
export type PeopleQuery = z.infer<typeof peopleQuery>;

const someone = z.object({
  id: z.string(),
  serviceNumber: z.string(),
  fullName: z.string(),
  rankId: z.int(),
});
export type Someone = z.infer<typeof someone>;

export const personItem = someone.extend({
  position: z.string().nullable(),
  role: z.enum(ROLES),
  suspended: z.boolean(),
  frozen: z.boolean(),
  /** Null when none is issued. */
  document: z.enum(DOCUMENT_STATUSES).nullable(),
  contractEnd: isoDate.nullable(),
  contractOpenEnded: z.boolean(),
  /** A contract report awaits a decision or its order. */
  renewalFiled: z.boolean(),
});
export type PersonItem = z.infer<typeof personItem>;

/** One form at a time, so that nothing which grants can ride on a stop. */
export const personChange = z.union([
  z.strictObject({ signOut: z.literal(true) }),
  z.strictObject({ frozen: z.boolean() }),
  z.strictObject({ document: z.enum(DOCUMENT_STATUSES) }),
  z.strictObject({ liftSuspension: z.literal(true) }),
  z.strictObject({ defenderId: z.enum(['valid', 'revoked']) }),
  z.strictObject({ email }),
  z.strictObject({ lastName: namePart, firstName: namePart, patronymic: namePart.nullable() }),
  z.strictObject({ rankId: z.int().refine((id) => findRank(id) !== undefined) }),
  z.strictObject({ position: position.nullable() }),
  z.strictObject({ contractEnd: contractEndDate.or(z.literal('open')).nullable() }),
  z.strictObject({ photo: z.uuid().describe('From `POST /people/{id}/photos`') }),
]);
export type PersonChange = z.infer<typeof personChange>;

export const changeRequest = z.object({ id: z.uuid(), reason: changeReason, change: personChange });
export type ChangeRequest = z.infer<typeof changeRequest>;

export const declineRequest = z.object({ reason: changeReason });

export const CHANGE_STATES = ['applied', 'awaiting', 'declined', 'withdrawn', 'lapsed'] as const;
export type ChangeState = (typeof CHANGE_STATES)[number];

export const changeReply = z.object({ id: z.string(), state: z.enum(CHANGE_STATES) });
export type ChangeReply = z.infer<typeof changeReply>;

export const STATUS_FLAGS = [
  'frozen',
  'suspended',
  'documentRevoked',
  'defenderIdRevoked',
  'discharged',
] as const;
export type StatusFlags = Record<(typeof STATUS_FLAGS)[number], boolean>;

/**
 * One thing before and after. A flag is `true` or `false`, a rank its id, a contract's end a date
 * or `open`, and a photo its portrait in base64 while a proposal waits. `status` is the free text
 * of an audit entry that names no flags.
 */
export const difference = z.object({
  field: z.enum([
    ...STATUS_FLAGS,
    'signOut',
    'status',
    'role',
    'email',
    'lastName',
    'firstName',
    'patronymic',
    'rankId',
    'position',
    'contractEnd',
    'photo',
  ]),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type Difference = z.infer<typeof difference>;

/** `GET /people/changes` → pages of those that wait in the unit, oldest first. */
export const proposal = changeReply.extend({
  person: someone,
  proposer: someone,
  proposedAt: isoTime,
  reason: z.string(),
  differences: z.array(difference),
  /**
   * It would let in a mailbox that may be in the wrong hands: it brings back a former address, or
   * unfreezes someone whose new address is not confirmed yet.
   */
  warning: z.enum(['formerAddress', 'addressAwaits']).nullable(),
  /** Why it was declined or withdrawn. */
  comment: z.string().nullable(),
});
export type Proposal = z.infer<typeof proposal>;

export const historyEntry = z.object({
  id: z.int(),
  at: isoTime,
  /** A reviewer's name; null for the operator. */
  by: z.string().nullable(),
  confirmedBy: z.string().nullable(),
  /** The imported file that made the change. */
  file: z.string().nullable(),
  reason: z.string().nullable(),
  /** Of the contract's order that made the change. */
  orderNumber: z.string().nullable(),
  differences: z.array(difference),
});
export type HistoryEntry = z.infer<typeof historyEntry>;

export const person = personItem.extend({
  email: z.string().nullable(),
  lastName: z.string(),
  firstName: z.string(),
  patronymic: z.string().nullable(),
  birthDate: isoDate,
  defenderId: defenderId.pick({ number: true, validUntil: true, status: true }).nullable(),
  /** WebP in base64: the picture in the photo code, which a guard sees offline. */
  portrait: z.string().nullable(),
  everSignedIn: z.boolean(),
  devices: z.array(device.omit({ current: true })),
  reports: z.array(
    z.object({
      id: z.string(),
      type: z.enum(REPORT_TYPES),
      status: z.enum(REPORT_STATUSES),
      updatedAt: isoTime,
    }),
  ),
  /** Those that wait, then the latest that came to nothing. */
  proposals: z.array(proposal),
  history: z.array(historyEntry),
  /** Someone other than the caller and this person can confirm a proposal. */
  secondReviewer: z.boolean(),
});
export type Person = z.infer<typeof person>;

export const uploadedPhoto = z.object({
  id: z.string(),
  portrait: z.string(),
  faces: z.enum(['one', 'none', 'several']),
});
export type UploadedPhoto = z.infer<typeof uploadedPhoto>;
