import { expect, test } from 'vitest';
import { RANKS } from '../people/ranks';
import { agreeContract, assessTerm, type Applicant, type ContractTerm } from './terms';
import { sampleTerm } from './testing/sampleTerm';

const TODAY = '2027-03-15';
const MEDICAL_CAPTAIN = RANKS.find(({ uk }) => uk === 'капітан медичної служби')?.id;
const soldier: Applicant = { rankId: 2, birthDate: '2000-03-15' };

type Case = Partial<Applicant> & { startDate?: string; termVersion?: number };

function outcome(term: Partial<ContractTerm>, { startDate, termVersion = 1, ...who }: Case) {
  const choice = { termVersion, startDate };
  const result = agreeContract(sampleTerm(term), choice, { ...soldier, ...who }, TODAY);
  return 'refusal' in result ? result.refusal : 'agreed';
}

test.each<[Partial<ContractTerm>, Case, string]>([
  [{ active: false }, {}, 'termInactive'],
  [{ availableFrom: '2027-03-15', availableTo: '2027-03-15' }, {}, 'agreed'],
  [{ availableFrom: '2027-03-16' }, { startDate: '2027-04-01' }, 'termInactive'],
  [{ availableTo: '2027-03-14' }, {}, 'termInactive'],
  [{ availableTo: '2027-03-15' }, { startDate: '2027-04-01' }, 'agreed'],
  [{ version: 2 }, {}, 'termChanged'],
  [{}, { termVersion: 2 }, 'termChanged'],
  [{ rankCategories: ['nco'] }, { rankId: 3 }, 'rankCategory'],
  [{ rankCategories: ['nco'] }, { rankId: 4 }, 'agreed'],
  [{ rankCategories: ['nco'] }, { rankId: 111 }, 'agreed'],
  [{ rankCategories: ['nco'] }, { rankId: 12 }, 'rankCategory'],
  [{ rankCategories: ['officer'] }, { rankId: MEDICAL_CAPTAIN }, 'agreed'],
  [{}, { rankId: 999 }, 'rankCategory'],
  [{ minAge: 18 }, { birthDate: '2009-03-15' }, 'agreed'],
  [{ minAge: 18 }, { birthDate: '2009-03-16' }, 'tooYoung'],
  [{ minAge: 18 }, { birthDate: '2009-03-16', startDate: '2027-03-16' }, 'agreed'],
  [{ maxAge: 24 }, { birthDate: '2002-03-16' }, 'agreed'],
  [{ maxAge: 24 }, { birthDate: '2002-03-15' }, 'tooOld'],
  [{ maxAge: 24 }, { birthDate: '2002-03-16', startDate: '2027-03-16' }, 'tooOld'],
  [{ maxAge: 24 }, { birthDate: '2002-03-15', startDate: '2027-01-01' }, 'tooOld'],
  [{ ageLimit: 60 }, { birthDate: '1968-03-15' }, 'agreed'],
  [{ ageLimit: 60 }, { birthDate: '1968-03-14' }, 'ageAtEnd'],
  [{ ageLimit: 61 }, { birthDate: '1968-02-29', startDate: '2028-02-29' }, 'agreed'],
  [{ ageLimit: 61 }, { birthDate: '1968-02-29', startDate: '2028-03-01' }, 'ageAtEnd'],
  [{}, { startDate: '2028-03-14' }, 'agreed'],
  [{}, { startDate: '2028-03-15' }, 'startTooLate'],
  [{ active: false, version: 2, rankCategories: ['nco'] }, {}, 'termInactive'],
  [{ version: 2, rankCategories: ['nco'] }, {}, 'termChanged'],
  [{ rankCategories: ['nco'], maxAge: 20 }, {}, 'rankCategory'],
])('a term with %j and a member with %j: %s', (term, member, expected) => {
  expect(outcome(term, member)).toBe(expected);
});

test('an unknown term is not on offer', () => {
  expect(agreeContract(undefined, { termVersion: 1 }, soldier, TODAY)).toEqual({
    refusal: 'termInactive',
  });
});

test('every broken rule is listed, in the order of refusal', () => {
  const term = sampleTerm({ rankCategories: ['nco'], minAge: 18, maxAge: 24, ageLimit: 28 });
  expect(assessTerm(term, soldier, TODAY, '2029-01-01')).toMatchObject({
    eligible: false,
    reasons: ['rankCategory', 'tooOld', 'ageAtEnd', 'startTooLate'],
  });
});

test('only the rules that a term has are checked', () => {
  const { checks } = assessTerm(sampleTerm({ minAge: 18 }), soldier, TODAY);
  expect(checks.map(({ rule }) => rule)).toEqual(['rankCategory', 'tooYoung', 'startTooLate']);
});

test.each([
  [undefined, TODAY, '2028-03-15'],
  ['2027-03-14', TODAY, '2028-03-15'],
  ['2027-03-16', '2027-03-16', '2028-03-16'],
])('wished for %s, a contract runs from %s to %s', (wished, expectedStart, expectedEnd) => {
  expect(assessTerm(sampleTerm(), soldier, TODAY, wished)).toMatchObject({
    expectedStart,
    expectedEnd,
  });
});
