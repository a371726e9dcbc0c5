import type { Unit } from '@companion/core/api/reports';
import type { Language } from '@companion/core/people/language';
import { PAYLOAD_SCHEMAS, reportDate, type ReportPayload } from '@companion/core/reports/payloads';
import { isRefusal, REFUSALS, type Refusal } from '@companion/core/reports/refusals';
import { agreeContract, type Applicant, type ContractTerm } from '@companion/core/reports/terms';
import type { ReportType } from '@companion/core/reports/transitions';
import type { IsoDate } from '@companion/core/time/kyiv';
import { z } from 'zod';
import type { ReportContent } from '@/lib/services/reports/entries';

/** What the phone knows, online or not, to judge a report as the server will. */
export interface FormContext {
  applicant: Applicant;
  today: IsoDate;
  terms: ContractTerm[];
  transferUnits: Unit[];
  language: Language;
}

type Breach = [field: keyof ReportPayload, refusal: Refusal];

/** A date field's value, once it is a whole date. */
export const wholeDate = (text: string | undefined): IsoDate | undefined =>
  reportDate.safeParse(text).data;

function agreement(values: ReportPayload, { terms, applicant, today }: FormContext) {
  const { termId, termVersion, startDate } = values;
  if (!termId || termVersion === undefined) return null;
  const term = terms.find(({ id }) => id === termId);
  return agreeContract(term, { termVersion, startDate: wholeDate(startDate) }, applicant, today);
}

function targetUnit({ targetUnitCode }: ReportPayload, { transferUnits }: FormContext) {
  return transferUnits.find(({ code }) => code === targetUnitCode) ?? null;
}

function breachOf(values: ReportPayload, context: FormContext): Breach | null {
  const agreed = agreement(values, context);
  if (agreed && 'refusal' in agreed) {
    return [agreed.refusal === 'startTooLate' ? 'startDate' : 'termId', agreed.refusal];
  }
  if ((wholeDate(values.leftOn) ?? context.today) > context.today) {
    return ['leftOn', 'leftInFuture'];
  }
  if (values.targetUnitCode && !targetUnit(values, context)) {
    return ['targetUnitCode', 'unitRequired'];
  }
  return null;
}

/** The server's own schema and rules, with each refusal in words beside its field. */
export function reportFormSchema(
  type: ReportType,
  context: FormContext,
): z.ZodType<ReportPayload, ReportPayload> {
  return z.custom<ReportPayload>().transform((values, check) => {
    const refuse = (path: PropertyKey[], code: string) => {
      const message = isRefusal(code) ? REFUSALS[code][context.language] : code;
      check.addIssue({ code: 'custom', path, message });
    };
    const breach = breachOf(values, context);
    if (breach) refuse([breach[0]], breach[1]);
    const parsed = PAYLOAD_SCHEMAS[type].safeParse(values);
    parsed.error?.issues.forEach(({ path, message }) => refuse(path, message));
    return parsed.data ?? z.NEVER;
  });
}

/** The report as it will read, for the confirmation and for its time in the offline queue. */
export function contentOf(
  type: ReportType,
  payload: ReportPayload,
  context: FormContext,
): ReportContent {
  const agreed = agreement(payload, context);
  const contract = agreed && 'contract' in agreed ? agreed.contract : null;
  return { type, payload, contract, requestedUnit: targetUnit(payload, context) };
}
