import { expect, it } from 'vitest';
import { resultsRefusal, surveyStatusAt } from './lifecycle';

const schedule = { opensAt: new Date(1000), closesAt: new Date(2000) };

it.each([
  ['draft', 1500, 'draft'],
  ['draft', 2500, 'draft'],
  ['open', 999, 'draft'],
  ['open', 1000, 'open'],
  ['open', 1999, 'open'],
  ['open', 2000, 'closed'],
  ['closed', 1500, 'closed'],
] as const)('a survey set to %s, at %i, is %s', (status, now, expected) => {
  expect(surveyStatusAt({ ...schedule, status }, new Date(now))).toBe(expected);
});

it.each([
  { status: 'closed', resultsPublic: true, responseCount: 5, isEditor: false, is: null },
  { status: 'closed', resultsPublic: false, responseCount: 5, isEditor: true, is: null },
  {
    status: 'closed',
    resultsPublic: false,
    responseCount: 5,
    isEditor: false,
    is: 'resultsPrivate',
  },
  {
    status: 'closed',
    resultsPublic: true,
    responseCount: 4,
    isEditor: true,
    is: 'tooFewResponses',
  },
  { status: 'open', resultsPublic: true, responseCount: 5, isEditor: true, is: 'surveyNotClosed' },
] as const)('results: %j', ({ isEditor, is, ...survey }) => {
  expect(resultsRefusal({ ...schedule, ...survey }, isEditor, new Date(1500))).toBe(is);
});
