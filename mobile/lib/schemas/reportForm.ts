import type { User } from '@companion/core/api/account';
import type { Unit } from '@companion/core/api/reports';
import { normalizeUnitCode } from '@companion/core/people/identifiers';
import type { Language } from '@companion/core/people/language';
import { checkReport, namedUnitCode, type CheckedReport } from '@companion/core/reports/checks';
import {
  expectedPeriod,
  overlapsOf,
  type ContractReport,
  type Overlap,
} from '@companion/core/reports/overlaps';
import { PAYLOAD_SCHEMAS, type ReportPayload } from '@companion/core/reports/payloads';
import { isRefusal, REFUSALS } from '@companion/core/reports/refusals';
import type { AgreedContract, ContractTerm } from '@companion/core/reports/terms';
import type { ReportType } from '@companion/core/reports/transitions';
import { searchUnits } from '@companion/core/reports/unitSearch';
import type { IsoDate } from '@companion/core/time/kyiv';
import { z } from 'zod';
import type { ReportContent } from '@/lib/services/reports/entries';

/** What the phone knows, online or not, to judge a report as the server will. */
export interface FormContext {
  author: User;
  today: IsoDate;
  terms: ContractTerm[];
  /** Those open to a transfer, which are not all that there are. */
  units: Unit[];
  reports: ContractReport[];
  language: Language;
}

function check(values: ReportPayload, { author, today, terms, units }: FormContext): CheckedReport {
  const code = normalizeUnitCode(namedUnitCode(values) ?? '');
  const ownUnit = { code: author.unitCode, name: author.unitName, corps: null };
  const checked = checkReport(values, {
    author,
    today,
    term: terms.find(({ id }) => id === values.termId),
    unit: [...units, ownUnit].find((unit) => unit.code === code),
  });
  // Part of a listed unit's code or name is a choice not yet made. Any other code may be real.
  const halfChosen = code !== '' && searchUnits(units, values.wishedUnitCode ?? '').length > 0;
  const breaches = checked.breaches.flatMap((breach) => {
    if (breach.field !== 'wishedUnitCode') return [breach];
    return halfChosen ? [{ ...breach, refusal: 'unitRequired' as const }] : [];
  });
  return { ...checked, breaches };
}

/** The server's own schema and rules, with each refusal in words beside its field. */
export function reportFormSchema(
  type: ReportType,
  context: FormContext,
): z.ZodType<ReportPayload, ReportPayload> {
  return z.custom<ReportPayload>().transform((values, issues) => {
    const refuse = (path: PropertyKey[], code: string) =>
      issues.addIssue({ code: 'custom', path, message: inWords(code, context.language) });
    check(values, context).breaches.forEach(({ field, refusal }) => refuse([field], refusal));
    const parsed = PAYLOAD_SCHEMAS[type].safeParse(values);
    parsed.error?.issues.forEach(({ path, message }) => refuse(path, message));
    return parsed.data ?? z.NEVER;
  });
}

export function inWords(code: string, language: Language): string {
  return isRefusal(code) ? REFUSALS[code][language] : code;
}

/** The report as it will read, for the confirmation and for its time in the outbox. */
export function contentOf(
  type: ReportType,
  payload: ReportPayload,
  context: FormContext,
): ReportContent {
  const { contract, requestedUnit } = check(payload, context);
  return { type, payload, contract, requestedUnit };
}

export function overlapsFor(
  contract: AgreedContract | null,
  { author, reports }: FormContext,
): Overlap[] {
  return contract ? overlapsOf(expectedPeriod(contract), author, reports) : [];
}
