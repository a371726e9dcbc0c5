import type { SurveyQuestion } from '@companion/core/api/surveys';
import type { Answers, Tally } from '@companion/core/surveys/answers';
import { SURVEY_STATUSES } from '@companion/core/surveys/lifecycle';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../records/tables';

export const surveys = pgTable(
  'surveys',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    /** As the editor set it; `surveyStatusAt` gives the one in force. */
    status: text({ enum: SURVEY_STATUSES }).notNull(),
    resultsPublic: boolean().notNull(),
    questions: jsonb().$type<SurveyQuestion[]>().notNull(),
    /** Kept up with each answer, so that showing the results reads no response. */
    responseCount: integer().notNull().default(0),
    tally: jsonb().$type<Tally>().notNull().default({}),
  },
  (survey) => [index('surveys_by_time').on(survey.opensAt, survey.id)],
);

export type StoredSurvey = typeof surveys.$inferSelect;

const surveyId = () =>
  uuid()
    .notNull()
    .references(() => surveys.id, { onDelete: 'cascade' });

/** Who took part, and nothing of what they said. */
export const surveyParticipations = pgTable(
  'survey_participations',
  {
    surveyId: surveyId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Made by the phone, to tell a retry from a second attempt. */
    submissionId: uuid().notNull(),
    at: date().notNull(),
  },
  (row) => [primaryKey({ name: 'survey_participations_key', columns: [row.surveyId, row.userId] })],
);

/**
 * What was said, and nothing of who said it. Not even a date: on a day when one member answered,
 * it would name them. Write it only through `storeResponses`.
 */
export const surveyResponses = pgTable(
  'survey_responses',
  {
    surveyId: surveyId(),
    /** Random, and drawn anew whenever the row is rewritten. */
    id: uuid().notNull(),
    answers: jsonb().$type<Answers>().notNull(),
  },
  (row) => [primaryKey({ name: 'survey_responses_key', columns: [row.surveyId, row.id] })],
);
