import type { Bilingual, Language } from '../people/language';
import { MAX_LINE_LENGTH } from './payloads';
import { MAX_TEXT_LENGTH } from './text';
import type { ReportStatus, ReportType } from './transitions';

// What people call things: on the screens, in an export and in the server's refusals.

export const TYPE_NAMES: Record<Language, Record<ReportType, string>> = {
  uk: {
    contract: 'Новий контракт',
    returnAfterLeave: 'Повернення на службу',
    corpsTransfer: 'Переведення',
  },
  en: {
    contract: 'New contract',
    returnAfterLeave: 'Return to service',
    corpsTransfer: 'Corps transfer',
  },
};

export const STATUS_NAMES: Record<Language, Record<ReportStatus, string>> = {
  uk: {
    draft: 'Чернетка',
    submitted: 'Подано',
    inReview: 'На розгляді',
    returned: 'Повернуто',
    approved: 'Погоджено',
    rejected: 'Відхилено',
    withdrawn: 'Відкликано',
  },
  en: {
    draft: 'Draft',
    submitted: 'Submitted',
    inReview: 'In review',
    returned: 'Returned',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
};

export const FIELD_NAMES = {
  uk: {
    termId: 'Контракт',
    startDate: 'Бажана дата початку',
    leftOn: 'Дата залишення частини',
    reason: 'Причина',
    targetUnitCode: 'Частина для переведення',
    wishedUnitCode: 'Бажана частина',
    phone: 'Номер телефону',
    note: 'Примітка',
    consent: 'Згода',
    comment: 'Коментар',
  },
  en: {
    termId: 'Contract',
    startDate: 'Preferred start date',
    leftOn: 'Date you left the unit',
    reason: 'Reason',
    targetUnitCode: 'Unit to transfer to',
    wishedUnitCode: 'Preferred unit',
    phone: 'Phone number',
    note: 'Note',
    consent: 'Consent',
    comment: 'Comment',
  },
} satisfies Record<Language, object>;

export type NamedField = keyof typeof FIELD_NAMES.uk;

const LONG_FIELDS: NamedField[] = ['reason', 'note', 'comment'];

export function isNamedField(name: unknown): name is NamedField {
  return Object.keys(FIELD_NAMES.uk).some((known) => known === name);
}

export function tooLongMessage(field: NamedField): Bilingual {
  const limit = LONG_FIELDS.includes(field) ? MAX_TEXT_LENGTH : MAX_LINE_LENGTH;
  return {
    uk: `Скоротіть поле «${FIELD_NAMES.uk[field]}» до ${limit} знаків`,
    en: `Shorten “${FIELD_NAMES.en[field]}” to ${limit} characters`,
  };
}
