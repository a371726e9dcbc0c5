// What has the right shape, but cannot be what the editor meant. These rules are apart from the
// inputs' schemas, since they need the time and must not stop an entry stored earlier from opening.
import type { OfferInput } from '../api/benefits';
import type { HitStat } from '../api/statistics';
import type { SurveyInput } from '../api/surveys';
import type { CourseInput } from '../api/training';
import type { Bilingual } from '../people/language';
import { statusOfSurvey } from '../surveys/lifecycle';
import { dottedDate, kyivDate, type IsoDate } from '../time/kyiv';

/** The year in which the war began. */
export const EARLIEST_DATE: IsoDate = '2014-01-01';

export const SLIPS = {
  optionRepeated: { uk: 'Такий варіант уже є', en: 'This option is already there' },
  lastDayPast: { uk: 'Останній день уже минув', en: 'The last day has already passed' },
  dateInFuture: { uk: 'Цей день ще не настав', en: 'This day has not come yet' },
  dateTooEarly: {
    uk: `Перевірте рік: дата не може передувати ${dottedDate(EARLIEST_DATE)}`,
    en: `Check the year: the date cannot be before ${dottedDate(EARLIEST_DATE)}`,
  },
} satisfies Record<string, Bilingual>;

export interface Slip {
  code: keyof typeof SLIPS;
  path: (string | number)[];
}

/** `saved` is the entry that the input replaces. */
export type SlipFinder<Input> = (input: Input, now: Date, saved?: Input) => Slip[];

const slipIf = (found: boolean, code: Slip['code'], ...path: Slip['path']): Slip[] =>
  found ? [{ code, path }] : [];

// Letter case counts: a test may well ask for «мВт» beside «МВт».
const asRead = (option: string): string => option.trim().replace(/\s+/g, ' ');

function repeatedOptions(questions: { options: string[] }[]): Slip[] {
  return questions.flatMap(({ options }, question) =>
    options.map(asRead).flatMap((option, at, all) => {
      const repeats = option !== '' && all.indexOf(option) < at;
      return slipIf(repeats, 'optionRepeated', 'questions', question, 'options', at);
    }),
  );
}

export const courseSlips: SlipFinder<CourseInput> = ({ questions }) => repeatedOptions(questions);

export const surveySlips: SlipFinder<SurveyInput> = (input, now, saved) => {
  const stage = saved ? statusOfSurvey(saved, now) : 'draft';
  const endsUnasked = input.status === 'open' && statusOfSurvey(input, now) === 'closed';
  return [
    ...slipIf(endsUnasked && stage !== 'closed', 'lastDayPast', 'closesAt'),
    // Questions that are frozen could not be put right.
    ...(stage === 'draft' ? repeatedOptions(input.questions) : []),
  ];
};

export const offerSlips: SlipFinder<OfferInput> = ({ validUntil }) =>
  slipIf(validUntil < EARLIEST_DATE, 'dateTooEarly', 'validUntil');

export const figureSlips: SlipFinder<Pick<HitStat, 'date'>> = ({ date }, now) => [
  ...slipIf(date < EARLIEST_DATE, 'dateTooEarly', 'date'),
  ...slipIf(date > kyivDate(now), 'dateInFuture', 'date'),
];
