import type { Bilingual } from '../people/language';
import { findRank, type RankCategory } from '../people/ranks';
import type { IsoDate } from '../time/kyiv';
import { ageOn, birthdayAt, plusDays, plusMonths } from './calendar';

export interface ContractTerm {
  id: string;
  /** Starts at 1 and rises when the content changes. */
  version: number;
  months: number;
  title: Bilingual;
  conditions: Bilingual;
  active: boolean;
  availableFrom: IsoDate | null;
  availableTo: IsoDate | null;
  rankCategories: RankCategory[];
  minAge: number | null;
  maxAge: number | null;
  /** The contract must end by the birthday of this age. */
  ageLimit: number | null;
  minDeferralMonths: number;
}

/** What the rules read from a service record. The API's `User` is one. */
export interface Applicant {
  rankId: number;
  birthDate: IsoDate;
}

export interface Period {
  start: IsoDate;
  end: IsoDate;
}

export const MAX_DAYS_TO_START = 365;

export const AGE_RULES = ['tooYoung', 'tooOld', 'ageAtEnd'] as const;
export type AgeRule = (typeof AGE_RULES)[number];

/** The rules that can close a term on offer to one member, in the order of refusal. */
export const ELIGIBILITY_RULES = ['rankCategory', ...AGE_RULES, 'startTooLate'] as const;
export type EligibilityRule = (typeof ELIGIBILITY_RULES)[number];
export type TermRefusal = 'termInactive' | 'termChanged' | EligibilityRule;

export interface RuleCheck {
  rule: EligibilityRule;
  passed: boolean;
}

export interface Assessment {
  eligible: boolean;
  reasons: EligibilityRule[];
  /** Only the rules that this term has. */
  checks: RuleCheck[];
  expectedStart: IsoDate;
  expectedEnd: IsoDate;
}

export function isOnOffer(term: ContractTerm, day: IsoDate): boolean {
  return term.active && (term.availableFrom ?? day) <= day && day <= (term.availableTo ?? day);
}

/** Whether a contract over that period passes each age rule; null for one that the term lacks. */
export function judgeAge(
  { minAge, maxAge, ageLimit }: ContractTerm,
  birthDate: IsoDate,
  { start, end }: Period,
): Record<AgeRule, boolean | null> {
  const age = ageOn(birthDate, start);
  return {
    tooYoung: minAge === null ? null : age >= minAge,
    tooOld: maxAge === null ? null : age <= maxAge,
    ageAtEnd: ageLimit === null ? null : end <= birthdayAt(birthDate, ageLimit),
  };
}

/** Judges a term for a member whose report reaches the server on `receivedOn`. */
export function assessTerm(
  term: ContractTerm,
  applicant: Applicant,
  receivedOn: IsoDate,
  wishedStart?: IsoDate,
): Assessment {
  const expectedStart = wishedStart && wishedStart > receivedOn ? wishedStart : receivedOn;
  const expectedEnd = plusMonths(expectedStart, term.months);
  const category = findRank(applicant.rankId)?.category;

  const outcomes: Record<EligibilityRule, boolean | null> = {
    rankCategory: term.rankCategories.some((allowed) => allowed === category),
    ...judgeAge(term, applicant.birthDate, { start: expectedStart, end: expectedEnd }),
    startTooLate: expectedStart <= plusDays(receivedOn, MAX_DAYS_TO_START),
  };
  const checks = ELIGIBILITY_RULES.flatMap((rule) => {
    const passed = outcomes[rule];
    return passed === null ? [] : [{ rule, passed }];
  });
  const reasons = checks.filter((check) => !check.passed).map((check) => check.rule);

  return { eligible: reasons.length === 0, reasons, checks, expectedStart, expectedEnd };
}

/** What a submitted contract report keeps, whatever becomes of the term later. */
export interface AgreedContract {
  term: ContractTerm;
  expectedStart: IsoDate;
  expectedEnd: IsoDate;
}

/** The contract that a submission asks for, or the first rule that it breaks. */
export function agreeContract(
  term: ContractTerm | undefined,
  choice: { termVersion: number; startDate?: IsoDate },
  applicant: Applicant,
  receivedOn: IsoDate,
): { contract: AgreedContract } | { refusal: TermRefusal } {
  if (!term || !isOnOffer(term, receivedOn)) return { refusal: 'termInactive' };
  if (term.version !== choice.termVersion) return { refusal: 'termChanged' };
  const { reasons, expectedStart, expectedEnd } = assessTerm(
    term,
    applicant,
    receivedOn,
    choice.startDate,
  );
  return reasons[0] ? { refusal: reasons[0] } : { contract: { term, expectedStart, expectedEnd } };
}
