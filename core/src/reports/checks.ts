import type { Unit } from '../api/reports';
import type { IsoDate } from '../time/kyiv';
import { birthdayAt } from './calendar';
import { wholeDate, type ReportPayload } from './payloads';
import type { Refusal } from './refusals';
import { agreeContract, type AgreedContract, type Applicant, type ContractTerm } from './terms';
import { transferRefusal } from './transfer';

/** A cadet can enrol in the year of turning 17. Nobody serves younger. */
const YOUNGEST_IN_SERVICE = 16;

/** What a report is checked against, on the phone and on the server alike. */
export interface Circumstances {
  author: Applicant & { unitCode: string };
  today: IsoDate;
  /** The term and the unit that the payload names, if they exist. */
  term: ContractTerm | undefined;
  unit: Unit | undefined;
}

export interface Breach {
  field: keyof ReportPayload;
  refusal: Refusal;
}

export interface CheckedReport {
  /** In the order of refusal. */
  breaches: Breach[];
  contract: AgreedContract | null;
  requestedUnit: Unit | null;
}

export function namedUnitCode(payload: ReportPayload): string | undefined {
  return payload.targetUnitCode || payload.wishedUnitCode || undefined;
}

function leavingRefusal(leftOn: IsoDate, { author, today }: Circumstances): Refusal | null {
  if (leftOn > today) return 'leftInFuture';
  return leftOn < birthdayAt(author.birthDate, YOUNGEST_IN_SERVICE) ? 'leftBeforeService' : null;
}

/** Applies the rules to the fields that are filled in. `PAYLOAD_SCHEMAS` says which must be. */
export function checkReport(payload: ReportPayload, circumstances: Circumstances): CheckedReport {
  const { author, today, term, unit } = circumstances;
  const { termId, termVersion, targetUnitCode, wishedUnitCode } = payload;
  const checked: CheckedReport = { breaches: [], contract: null, requestedUnit: unit ?? null };
  const note = (field: Breach['field'], refusal: Refusal | null): void => {
    if (refusal) checked.breaches.push({ field, refusal });
  };

  if (termId && termVersion !== undefined) {
    const choice = { termVersion, startDate: wholeDate(payload.startDate) };
    const outcome = agreeContract(term, choice, author, today);
    if ('contract' in outcome) checked.contract = outcome.contract;
    else note(outcome.refusal === 'startTooLate' ? 'startDate' : 'termId', outcome.refusal);
  }
  const leftOn = wholeDate(payload.leftOn);
  if (leftOn) note('leftOn', leavingRefusal(leftOn, circumstances));
  if (wishedUnitCode && !unit) note('wishedUnitCode', 'unknownUnit');
  if (targetUnitCode) note('targetUnitCode', transferRefusal(unit, author.unitCode));
  return checked;
}
