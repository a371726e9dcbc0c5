import type { Saved } from '@companion/core/api/editing';
import {
  surveyInput,
  surveyRow,
  type SurveyInput,
  type SurveyQuestion,
} from '@companion/core/api/surveys';
import { surveySlips } from '@companion/core/editing/slips';
import { surveyStatusAt } from '@companion/core/surveys/lifecycle';
import { eq } from 'drizzle-orm';
import type { Edit, Editable } from '../editing/editable';
import { mapPage, newestFirst } from '../editing/newestFirst';
import { readsTheSame } from '../editing/questions';
import type { Queryable } from '../platform/database';
import { describeSurvey } from './reading';
import { refusal } from './refusals';
import { surveys, type StoredSurvey } from './tables';

type Definition = Omit<StoredSurvey, 'id' | 'responseCount' | 'tally'>;
type SavedSurvey = Saved<Omit<SurveyInput, 'questions'>> & { questions: SurveyQuestion[] };

export const editableSurveys: Editable<SurveyInput> = {
  name: 'surveys',
  table: surveys,
  input: surveyInput,
  // A program may add a survey that is already over, which ends nothing.
  slips: (input, now, saved) =>
    surveySlips(input, now, saved).filter(({ code }) => saved || code !== 'lastDayPast'),
  row: surveyRow,
  create: createSurvey,

  async list(db, cursor, now) {
    const query = newestFirst(surveys.opensAt, surveys.id, cursor);
    const rows = await db
      .select()
      .from(surveys)
      .where(query.where)
      .orderBy(...query.orderBy)
      .limit(query.limit);
    return mapPage(
      query.page(rows, (row) => row.opensAt),
      (row) => ({
        ...describeSurvey(row, true, now),
        responseCount: row.responseCount,
        scheduled: row.status === 'open' && now < row.opensAt,
      }),
    );
  },

  async read(db, id) {
    const [survey] = await db.select().from(surveys).where(eq(surveys.id, id));
    return survey && toSaved(id, survey);
  },

  async count(db, id) {
    const { responseCount } = surveys;
    const [survey] = await db.select({ responseCount }).from(surveys).where(eq(surveys.id, id));
    return survey?.responseCount;
  },

  async replace(tx, id, input, { now }) {
    const [before] = await tx.select().from(surveys).where(eq(surveys.id, id));
    if (!before) return undefined;
    const wanted = toDefinition(input);
    const hasOpened = before.responseCount > 0 || surveyStatusAt(before, now) !== 'draft';
    const after = hasOpened ? amendOpened(before, wanted, now) : wanted;
    await tx.update(surveys).set(after).where(eq(surveys.id, id));
    return toSaved(id, after);
  },
};

export async function createSurvey(
  db: Queryable,
  input: SurveyInput,
  { id = crypto.randomUUID() }: Partial<Edit> = {},
): Promise<SavedSurvey> {
  const survey = { ...toDefinition(input), id };
  await db.insert(surveys).values(survey);
  return toSaved(survey.id, survey);
}

function amendOpened(before: Definition, wanted: Definition, now: Date): Definition {
  const { opensAt, questions } = before;
  const asksTheSame =
    questions.length === wanted.questions.length &&
    questions.every((question, at) => readsTheSame(question, wanted.questions[at]));
  if (!asksTheSame || wanted.status === 'draft' || wanted.closesAt <= opensAt) {
    throw refusal('surveyFrozen');
  }
  const after = { ...wanted, opensAt, questions };
  const closes = surveyStatusAt(after, now) === 'closed';
  if (surveyStatusAt(before, now) === 'closed') {
    // Results read before and after one more answer would reveal that answer.
    if (!closes) throw refusal('surveyCannotReopen');
    return { ...after, status: before.status, closesAt: before.closesAt };
  }
  // Members are told when it did close, not when it was meant to.
  return closes && now > opensAt ? { ...after, status: 'closed', closesAt: now } : after;
}

function toDefinition(input: SurveyInput): Definition {
  return {
    ...input,
    opensAt: new Date(input.opensAt),
    closesAt: new Date(input.closesAt),
    questions: input.questions.map((question) => ({ ...question, id: crypto.randomUUID() })),
  };
}

function toSaved(id: string, survey: Definition): SavedSurvey {
  const { title, status, resultsPublic, questions, opensAt, closesAt } = survey;
  return {
    id,
    title,
    status,
    resultsPublic,
    questions,
    opensAt: opensAt.toISOString(),
    closesAt: closesAt.toISOString(),
  };
}
