import { SURVEY_DAYS } from './surveyDays';

test.each([
  ['opensAt', '2027-01-10', '2027-01-09T22:00:00.000Z'],
  ['closesAt', '2027-01-10', '2027-01-10T22:00:00.000Z'],
  // The clocks go forward on this day, which is 23 hours long.
  ['opensAt', '2027-03-28', '2027-03-27T22:00:00.000Z'],
  ['closesAt', '2027-03-28', '2027-03-28T21:00:00.000Z'],
] as const)('%s on %s is %s, and reads back as that day', (bound, day, instant) => {
  expect(SURVEY_DAYS[bound].instantOf(day)).toBe(instant);
  expect(SURVEY_DAYS[bound].dayOf(instant)).toBe(day);
});
