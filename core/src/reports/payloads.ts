import { z } from 'zod';
import { normalizeUnitCode } from '../people/identifiers';
import { normalizePhone } from './phone';
import type { Refusal } from './refusals';
import { MAX_TEXT_LENGTH, tidyText } from './text';
import type { ReportType } from './transitions';

// Each issue's message is a key of REFUSALS, so that a form can show it in either language.
const or = (refusal: Refusal): { error: Refusal } => ({ error: refusal });

/** A form holds an untouched field as an empty string. */
function omittable(field: z.ZodType<string, string>) {
  return z
    .string()
    .nullish()
    .transform((value) => tidyText(value ?? '') || undefined)
    .pipe(field.optional())
    .optional();
}

export const typedText = z.string().overwrite(tidyText).max(MAX_TEXT_LENGTH, or('textTooLong'));

export const reportDate = z.iso.date(or('dateInvalid')).regex(/^(19|2\d)/, or('dateInvalid'));

const phone = z
  .string(or('phoneInvalid'))
  .refine((text) => normalizePhone(text) !== null, or('phoneInvalid'))
  .overwrite((text) => normalizePhone(text) ?? text);

const unitCode = z
  .string(or('unitRequired'))
  .overwrite(normalizeUnitCode)
  .min(1, or('unitRequired'));

const contractPayload = z.object({
  termId: z.string(or('termRequired')).min(1, or('termRequired')),
  termVersion: z.int(or('termRequired')),
  phone,
  consent: z.boolean(or('consentRequired')).refine((given) => given, or('consentRequired')),
  startDate: omittable(reportDate),
  note: omittable(typedText),
});

const returnAfterLeavePayload = z.object({
  leftOn: reportDate,
  reason: z.string(or('reasonRequired')).pipe(typedText.min(1, or('reasonRequired'))),
  phone,
  wishedUnitCode: omittable(unitCode),
});

const corpsTransferPayload = z.object({
  targetUnitCode: unitCode,
  phone,
  note: omittable(typedText),
});

/** What a report must hold to be submitted. */
export const PAYLOAD_SCHEMAS = {
  contract: contractPayload,
  returnAfterLeave: returnAfterLeavePayload,
  corpsTransfer: corpsTransferPayload,
} satisfies Record<ReportType, z.ZodObject>;

const shortText = z.string().overwrite(tidyText).max(100);

/** The fields of any type of report, each perhaps missing or half typed, as a draft holds them. */
export const reportPayload = z
  .object({
    termId: shortText,
    termVersion: z.int(),
    startDate: shortText,
    leftOn: shortText,
    reason: typedText,
    targetUnitCode: shortText,
    wishedUnitCode: shortText,
    phone: shortText,
    note: typedText,
    consent: z.boolean(),
  })
  .partial();
export type ReportPayload = z.output<typeof reportPayload>;
