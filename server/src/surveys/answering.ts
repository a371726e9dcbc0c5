import type { SurveySubmission } from '@companion/core/api/surveys';
import { acceptAnswers, addToTally, type Answers } from '@companion/core/surveys/answers';
import { surveyStatusAt } from '@companion/core/surveys/lifecycle';
import { kyivDate } from '@companion/core/time/kyiv';
import { and, eq, sql } from 'drizzle-orm';
import { batchWrites } from '../platform/batching';
import type { Clock } from '../platform/clock';
import type { Queryable } from '../platform/database';
import { notFound, type ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { refusal } from './refusals';
import { storeResponses } from './storeResponses';
import { surveyParticipations, surveys, type StoredSurvey } from './tables';

/** PostgreSQL cannot hold these, and would fail everyone else's answers along with them. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

export interface Answering {
  userId: string;
  submission: SurveySubmission;
}

/**
 * Writes the participation and the response together. A retry of a stored submission does nothing.
 * Answers to one survey share a transaction, so any number of them take one connection.
 */
export function createSurveyAnswerer({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): (surveyId: string, answering: Answering) => Promise<void> {
  return batchWrites((surveyId, batch) =>
    db.transaction((tx) => takeAnswers(tx, clock, surveyId, batch)),
  );
}

/** Gives each one's refusal, if it has one. */
async function takeAnswers(
  tx: Queryable,
  clock: Clock,
  surveyId: string,
  batch: Answering[],
): Promise<(ApiError | undefined)[]> {
  const [survey] = await tx.select().from(surveys).where(eq(surveys.id, surveyId)).for('update');
  // Read under the lock, so that no answer gets in after someone has seen the results.
  const now = clock.now();
  const status = survey && surveyStatusAt(survey, now);
  if (!survey || status === 'draft') return batch.map(notFound);

  const submissionIds = await submissionsSoFar(tx, surveyId, batch);
  const taken: Taken[] = [];
  const refusals = batch.map(({ userId, submission }) => {
    const earlier = submissionIds.get(userId);
    if (earlier) return earlier === submission.id ? undefined : refusal('alreadyAnswered');
    if (status === 'closed') return refusal('surveyClosed');
    const answers = acceptAnswers(survey.questions, submission.answers);
    if (!answers || UNSTORABLE.test(Object.values(answers).join())) return refusal('badAnswers');
    submissionIds.set(userId, submission.id);
    taken.push({ userId, submissionId: submission.id, answers });
    return undefined;
  });
  if (taken.length > 0) await store(tx, survey, taken, now);
  return refusals;
}

async function submissionsSoFar(
  tx: Queryable,
  surveyId: string,
  batch: Answering[],
): Promise<Map<string, string>> {
  const { userId, submissionId } = surveyParticipations;
  const userIds = sql.param(batch.map((each) => each.userId));
  const rows = await tx
    .select({ userId, submissionId })
    .from(surveyParticipations)
    .where(and(eq(surveyParticipations.surveyId, surveyId), sql`${userId} = any(${userIds})`));
  return new Map(rows.map((row) => [row.userId, row.submissionId]));
}

interface Taken {
  userId: string;
  submissionId: string;
  answers: Answers;
}

async function store(
  tx: Queryable,
  survey: StoredSurvey,
  taken: Taken[],
  now: Date,
): Promise<void> {
  const { id: surveyId, questions } = survey;
  const at = kyivDate(now);
  const responses = taken.map(({ answers }) => answers);
  const userIds = sql.param(taken.map(({ userId }) => userId));
  const submissionIds = sql.param(taken.map(({ submissionId }) => submissionId));
  // Drizzle's `values` would hold the thread for 10 ms over a full batch.
  await tx.execute(sql`
    insert into ${surveyParticipations} (survey_id, at, user_id, submission_id)
    select ${surveyId}::uuid, ${at}::date, *
    from unnest(${userIds}::uuid[], ${submissionIds}::uuid[])`);
  await storeResponses(tx, surveyId, responses);
  await tx
    .update(surveys)
    .set({
      responseCount: survey.responseCount + taken.length,
      tally: responses.reduce<StoredSurvey['tally']>(
        (tally, answers) => addToTally(tally, questions, answers),
        survey.tally,
      ),
    })
    .where(eq(surveys.id, surveyId));
}
