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
  contractEnd: IsoDate | null;
}

export const MAX_DAYS_TO_START = 365;

/** The rules that can close a term on offer to one member, in the order of refusal. */
export const ELIGIBILITY_RULES = [
  'rankCategory',
  'tooYoung',
  'tooOld',
  'ageAtEnd',
  'startTooLate',
] as const;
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
  /** A warning, never a refusal. */
  overlapsContract: boolean;
}

export function isOnOffer(term: ContractTerm, day: IsoDate): boolean {
  return term.active && (term.availableFrom ?? day) <= day && day <= (term.availableTo ?? day);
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
  const age = ageOn(applicant.birthDate, expectedStart);
  const category = findRank(applicant.rankId)?.category;

  const outcomes: Record<EligibilityRule, boolean | null> = {
    rankCategory: term.rankCategories.some((allowed) => allowed === category),
    tooYoung: term.minAge === null ? null : age >= term.minAge,
    tooOld: term.maxAge === null ? null : age <= term.maxAge,
    ageAtEnd:
      term.ageLimit === null ? null : expectedEnd <= birthdayAt(applicant.birthDate, term.ageLimit),
    startTooLate: expectedStart <= plusDays(receivedOn, MAX_DAYS_TO_START),
  };
  const checks = ELIGIBILITY_RULES.flatMap((rule) => {
    const passed = outcomes[rule];
    return passed === null ? [] : [{ rule, passed }];
  });
  const reasons = checks.filter((check) => !check.passed).map((check) => check.rule);

  return {
    eligible: reasons.length === 0,
    reasons,
    checks,
    expectedStart,
    expectedEnd,
    overlapsContract: applicant.contractEnd !== null && expectedStart < applicant.contractEnd,
  };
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
