import { z } from 'zod';
import { normalizeUnitCode } from '../people/identifiers';
import { textField } from '../text/field';
import type { IsoDate } from '../time/kyiv';
import { normalizePhone } from './phone';
import type { Refusal } from './refusals';
import { MAX_TEXT_LENGTH, tidyText } from './text';
import type { ReportType } from './transitions';

/** Of a field that takes one line. */
export const MAX_LINE_LENGTH = 100;

// Each issue's message is a key of REFUSALS, so that a form can show it in either language.
const or = (refusal: Refusal): { error: Refusal } => ({ error: refusal });

const line = (refusal: Refusal): z.ZodString =>
  textField(MAX_LINE_LENGTH, { tidy: tidyText, missing: refusal, tooLong: refusal });

const paragraphs = (missing?: Refusal): z.ZodString =>
  textField(MAX_TEXT_LENGTH, { tidy: tidyText, missing, tooLong: 'textTooLong' satisfies Refusal });

/** A form holds an untouched field as an empty string. */
function omittable(text: z.ZodString, rule: z.ZodType<string, string> = z.string()) {
  return text
    .nullish()
    .transform((value) => value || undefined)
    .pipe(rule.optional())
    .optional();
}

export const typedText = paragraphs();

export const reportDate = z.iso.date(or('dateInvalid')).regex(/^(19|2\d)/, or('dateInvalid'));

/** A date field's value, once it is a whole date. */
export const wholeDate = (text: string | undefined): IsoDate | undefined =>
  reportDate.safeParse(text).data;

const phone = line('phoneInvalid')
  .refine((text) => normalizePhone(text) !== null, or('phoneInvalid'))
  .overwrite((text) => normalizePhone(text) ?? text);

const unitCode = line('unitRequired').overwrite(normalizeUnitCode).min(1, or('unitRequired'));

const contractPayload = z.object({
  termId: line('termRequired').min(1, or('termRequired')),
  termVersion: z.int(or('termRequired')),
  phone,
  consent: z.boolean(or('consentRequired')).refine((given) => given, or('consentRequired')),
  startDate: omittable(line('dateInvalid'), reportDate),
  note: omittable(typedText),
});

const returnAfterLeavePayload = z.object({
  leftOn: reportDate,
  reason: paragraphs('reasonRequired').min(1, or('reasonRequired')),
  phone,
  wishedUnitCode: omittable(line('unitRequired'), unitCode),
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

const shortText = textField(MAX_LINE_LENGTH, { tidy: tidyText });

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
