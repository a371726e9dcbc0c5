import type { Page } from '@companion/core/api/common';
import type { Survey, SurveyComment, SurveyResults } from '@companion/core/api/surveys';
import { resultsRefusal, surveyStatusAt } from '@companion/core/surveys/lifecycle';
import { and, eq, getTableColumns, gt, gte, lte, ne, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import { found } from '../editing/found';
import { mapPage, newestFirst } from '../editing/newestFirst';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import { readCursor, toPage } from '../platform/paging';
import { refusal } from './refusals';
import { surveyParticipations, surveyResponses, surveys, type StoredSurvey } from './tables';

const RESPONSES_PER_PAGE = 50;

const hasOpened = (now: Date) => and(ne(surveys.status, 'draft'), lte(surveys.opensAt, now));

function selectFor(db: Queryable, { userId }: Caller) {
  // Not a join, for which the planner may read every member's participation.
  const answeredOn = db
    .select({ at: surveyParticipations.at })
    .from(surveyParticipations)
    .where(
      and(eq(surveyParticipations.surveyId, surveys.id), eq(surveyParticipations.userId, userId)),
    );
  return db
    .select({ ...getTableColumns(surveys), answeredOn: sql<string | null>`${answeredOn}` })
    .from(surveys);
}

export async function listSurveys(
  db: Queryable,
  caller: Caller,
  { status, cursor }: { status?: 'open' | 'closed'; cursor?: string },
  now: Date,
): Promise<Page<Survey>> {
  const open = sql`(${eq(surveys.status, 'open')} and ${gt(surveys.closesAt, now)})`;
  const query = newestFirst(surveys.opensAt, surveys.id, cursor);
  const rows = await selectFor(db, caller)
    .where(and(hasOpened(now), status && { open, closed: not(open) }[status], query.where))
    .orderBy(...query.orderBy)
    .limit(query.limit);
  return mapPage(
    query.page(rows, (row) => row.opensAt),
    (row) => ({
      ...describeSurvey(row, caller.role === 'editor', now),
      answered: !!row.answeredOn,
    }),
  );
}

export async function readSurvey(
  db: Queryable,
  caller: Caller,
  id: string,
  now: Date,
): Promise<Survey> {
  const [row] = await selectFor(db, caller).where(and(eq(surveys.id, id), hasOpened(now)));
  const { answeredOn, ...survey } = found(row);
  return { ...describeSurvey(survey, caller.role === 'editor', now), answered: !!answeredOn };
}

export function describeSurvey(
  survey: StoredSurvey,
  isEditor: boolean,
  now: Date,
): Omit<Survey, 'answered'> {
  const { id, title, resultsPublic, questions } = survey;
  return {
    id,
    title,
    resultsPublic,
    questions,
    opensAt: survey.opensAt.toISOString(),
    closesAt: survey.closesAt.toISOString(),
    status: surveyStatusAt(survey, now),
    hasResults: resultsRefusal(survey, isEditor, now) === null,
  };
}

export async function readResults(
  db: Queryable,
  caller: Caller,
  id: string,
  now: Date,
): Promise<SurveyResults> {
  // Waits for an answer that is being written: two readings that differ by one would reveal it.
  const [row] = await db
    .select()
    .from(surveys)
    .where(and(eq(surveys.id, id), hasOpened(now)))
    .for('share');
  const survey = found(row);
  const refused = resultsRefusal(survey, caller.role === 'editor', now);
  if (refused) throw refusal(refused);
  return {
    responseCount: survey.responseCount,
    questions: survey.questions.map((asked) => ({
      ...asked,
      counts: survey.tally[asked.id] ?? [],
    })),
  };
}

/**
 * The free text of the next responses that have any. A page of one response, or two pages that
 * differ by one, would join a member's texts across questions. So a cursor must name a response,
 * whose random id nobody can guess, and the last page takes in a short remainder.
 */
export async function listComments(
  db: Queryable,
  caller: Caller,
  { id, cursor }: { id: string; cursor?: string },
  now: Date,
): Promise<Page<SurveyComment>> {
  const { questions } = await readResults(db, caller, id, now);
  const textIds = questions.filter(({ kind }) => kind === 'text').map((question) => question.id);
  const first = readCursor(cursor, z.uuid());
  const rows = await db
    .select()
    .from(surveyResponses)
    .where(
      and(
        eq(surveyResponses.surveyId, id),
        first ? gte(surveyResponses.id, first) : undefined,
        sql`${surveyResponses.answers} ?| ${sql.param(textIds)}::text[]`,
      ),
    )
    .orderBy(surveyResponses.id)
    .limit(2 * RESPONSES_PER_PAGE);
  if (first && rows[0]?.id !== first) throw notFound();
  const size = rows.length < 2 * RESPONSES_PER_PAGE ? rows.length : RESPONSES_PER_PAGE;
  const page = toPage(rows, size, () => rows[size]?.id);
  // Sorted by their words, since the responses' order would join them too.
  const items = textIds.flatMap((questionId) =>
    page.items
      .map(({ answers }) => answers[questionId])
      .filter((text) => typeof text === 'string')
      .sort()
      .map((text) => ({ questionId, text })),
  );
  return { ...page, items };
}
