import { z } from 'zod';
import { hasOptions, MAX_TEXT_ANSWER, QUESTION_KINDS } from '../surveys/answers';
import { SURVEY_STATUSES } from '../surveys/lifecycle';
import { textField } from '../text/field';
import { cursorQuery, filter, isoTime } from './common';
import { fault, optionIndexes, questionFields, title } from './editing';

export const MAX_SURVEY_QUESTIONS = 30;

export const surveyQuestion = z.object({
  id: z.string(),
  text: z.string(),
  kind: z.enum(QUESTION_KINDS),
  /** Empty for a scale or a text. */
  options: z.array(z.string()),
});
export type SurveyQuestion = z.infer<typeof surveyQuestion>;

export const surveysQuery = cursorQuery.extend({ status: filter(z.enum(['open', 'closed'])) });

/** `GET /surveys/{id}`, and `GET /surveys?status=&cursor=`: a page, the last opened first. */
export const survey = z.object({
  id: z.string(),
  title: z.string(),
  opensAt: isoTime,
  closesAt: isoTime,
  /** By the server's clock. Members are shown no drafts. */
  status: z.enum(SURVEY_STATUSES),
  resultsPublic: z.boolean(),
  questions: z.array(surveyQuestion),
  /** Whether the caller has taken part. */
  answered: z.boolean(),
  /** Whether the caller may read the results now. */
  hasResults: z.boolean(),
});
export type Survey = z.infer<typeof survey>;

/**
 * `POST /surveys/{id}/answers` → 204, also for the same `id` again. 409 `alreadyAnswered` or
 * `surveyClosed`; 400 `badAnswers`.
 */
export const surveySubmission = z.object({
  /** Made by the phone, so that a retry is told from a second attempt. */
  id: z.uuid().toLowerCase(),
  /** By question id: the chosen options' indexes, a point of the scale, or text. */
  answers: z.record(z.uuid(), z.union([optionIndexes, z.int(), textField(MAX_TEXT_ANSWER)])),
});
export type SurveySubmission = z.infer<typeof surveySubmission>;

/** `GET /surveys/{id}/results`. 403 `resultsPrivate`; 409 `surveyNotClosed`, `tooFewResponses`. */
export const surveyResults = z.object({
  responseCount: z.int(),
  /** `counts` has a number for each option, or each point of the scale, and none for a text. */
  questions: z.array(surveyQuestion.extend({ counts: z.array(z.int()) })),
});
export type SurveyResults = z.infer<typeof surveyResults>;

/** `GET /surveys/{id}/comments?cursor=`: a page of the free text, for editors, with the results. */
export const surveyComment = z.object({ questionId: z.string(), text: z.string() });
export type SurveyComment = z.infer<typeof surveyComment>;

export const surveyQuestionInput = z
  .object({ ...questionFields, kind: z.enum(QUESTION_KINDS) })
  .overwrite((question) => (hasOptions(question.kind) ? question : { ...question, options: [] }))
  .refine(
    ({ kind, options }) => !hasOptions(kind) || options.length >= 2,
    fault('twoOptionsNeeded', 'options'),
  );
export type SurveyQuestionInput = z.infer<typeof surveyQuestionInput>;

/** PostgreSQL prints early years with offsets that a Date cannot read back. */
const modernTime = isoTime.regex(/^2/);

/**
 * `/editor/surveys`. An `open` survey opens at `opensAt` and closes at `closesAt` by itself.
 * Once it has opened: 409 `surveyFrozen` for other questions or `draft`; an opening time stays as
 * it was. Once it has closed: 409 `surveyCannotReopen`.
 */
export const surveyInput = z
  .object({
    title,
    opensAt: modernTime,
    closesAt: modernTime,
    status: z.enum(SURVEY_STATUSES),
    resultsPublic: z.boolean(),
    questions: z.array(surveyQuestionInput).min(1).max(MAX_SURVEY_QUESTIONS),
  })
  .refine(
    ({ opensAt, closesAt }) => Date.parse(opensAt) < Date.parse(closesAt),
    fault('closesBeforeOpening', 'closesAt'),
  );
export type SurveyInput = z.infer<typeof surveyInput>;

export const surveyRow = survey
  .pick({ id: true, title: true, opensAt: true, closesAt: true, status: true, hasResults: true })
  .extend({
    responseCount: z.int(),
    /** A draft for now, which will open by itself. */
    scheduled: z.boolean(),
  });
export type SurveyRow = z.infer<typeof surveyRow>;
