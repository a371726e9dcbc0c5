import { email } from '@companion/core/api/account';
import {
  changeReason,
  contractEndDate,
  namePart,
  position,
  type ChangeRequest,
  type Person,
  type PersonChange,
} from '@companion/core/api/people';
import { z } from 'zod';

/** The forms that ask only for a reason. */
export const STATUS_CHANGES = {
  freeze: { frozen: true },
  signOut: { signOut: true },
  suspend: { document: 'suspended' },
  revokeDocument: { document: 'revoked' },
  revokeDefenderId: { defenderId: 'revoked' },
  unfreeze: { frozen: false },
  liftSuspension: { liftSuspension: true },
  restoreDocument: { document: 'valid' },
  restoreDefenderId: { defenderId: 'valid' },
} as const satisfies Record<string, PersonChange>;
export type StatusForm = keyof typeof STATUS_CHANGES;

export const CONTRACT_KINDS = ['dated', 'open', 'none'] as const;

export interface ChangeValues {
  reason: string;
  email?: string;
  lastName?: string;
  firstName?: string;
  patronymic?: string;
  rankId?: number;
  position?: string;
  contractKind?: (typeof CONTRACT_KINDS)[number];
  contractEnd?: string;
  photo?: string;
}
export type ReasonedChange = Omit<ChangeRequest, 'id'>;
type ChangeSchema = z.ZodType<ReasonedChange, ChangeValues>;

const reasoned = z.object({ reason: changeReason });

function orBlank(text: z.ZodType<string, string>): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() ? typed : null))
    .pipe(text.nullable());
}

function asChange<Values extends { reason: string }>({ reason, ...change }: Values) {
  return { reason, change };
}

const FIELD_SCHEMAS = {
  email: reasoned.extend({ email }).transform(asChange),
  name: reasoned
    .extend({ lastName: namePart, firstName: namePart, patronymic: orBlank(namePart) })
    .transform(asChange),
  rank: reasoned.extend({ rankId: z.int() }).transform(asChange),
  position: reasoned.extend({ position: orBlank(position) }).transform(asChange),
  contract: z
    .discriminatedUnion('contractKind', [
      reasoned.extend({ contractKind: z.literal('dated'), contractEnd: contractEndDate }),
      reasoned.extend({ contractKind: z.enum(['open', 'none']) }),
    ])
    .transform((values) => {
      const undated = values.contractKind === 'open' ? 'open' : null;
      const contractEnd = values.contractKind === 'dated' ? values.contractEnd : undated;
      return { reason: values.reason, change: { contractEnd } };
    }),
  photo: reasoned.extend({ photo: z.uuid() }).transform(asChange),
} satisfies Record<string, ChangeSchema>;
export type FieldForm = keyof typeof FIELD_SCHEMAS;

export type ChangeForm = StatusForm | FieldForm;

export const isStatusForm = (name: string): name is StatusForm =>
  Object.keys(STATUS_CHANGES).includes(name);

export const isChangeForm = (name: string): name is ChangeForm =>
  isStatusForm(name) || Object.keys(FIELD_SCHEMAS).includes(name);

export function schemaOf(form: ChangeForm): ChangeSchema {
  if (!isStatusForm(form)) return FIELD_SCHEMAS[form];
  return reasoned.transform(({ reason }) => ({ reason, change: STATUS_CHANGES[form] }));
}

export function startingValues(person: Person): Required<ChangeValues> {
  return {
    reason: '',
    email: '',
    lastName: person.lastName,
    firstName: person.firstName,
    patronymic: person.patronymic ?? '',
    rankId: person.rankId,
    position: person.position ?? '',
    contractKind: person.contractOpenEnded ? 'open' : 'dated',
    contractEnd: person.contractEnd ?? '',
    photo: '',
  };
}

/** The changes of status that make sense for this person now. */
export function statusFormsFor({ frozen, suspended, document, defenderId }: Person): StatusForm[] {
  const forms: (StatusForm | null)[] = [
    frozen ? 'unfreeze' : 'freeze',
    frozen ? null : 'signOut',
    suspended ? 'liftSuspension' : 'suspend',
    document && (document === 'revoked' ? 'restoreDocument' : 'revokeDocument'),
    defenderId && (defenderId.status === 'revoked' ? 'restoreDefenderId' : 'revokeDefenderId'),
  ];
  return forms.filter((form) => form !== null);
}
