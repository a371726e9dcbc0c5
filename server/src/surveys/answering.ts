import type { SurveySubmission } from '@companion/core/api/surveys';
import { acceptAnswers, addToTally } from '@companion/core/surveys/answers';
import { surveyStatusAt } from '@companion/core/surveys/lifecycle';
import { kyivDate } from '@companion/core/time/kyiv';
import { and, eq } from 'drizzle-orm';
import type { Clock } from '../platform/clock';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import { refusal } from './refusals';
import { storeResponse } from './storeResponse';
import { surveyParticipations, surveys } from './tables';

/** Writes the participation and the response together. A retry of a stored submission does nothing. */
export function answerSurvey(
  db: Queryable,
  clock: Clock,
  { surveyId, userId }: { surveyId: string; userId: string },
  submission: SurveySubmission,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [survey] = await tx.select().from(surveys).where(eq(surveys.id, surveyId)).for('update');
    // Read under the lock, so that no answer gets in after someone has seen the results.
    const now = clock.now();
    if (!survey || surveyStatusAt(survey, now) === 'draft') throw notFound();

    const [earlier] = await tx
      .select()
      .from(surveyParticipations)
      .where(
        and(eq(surveyParticipations.surveyId, surveyId), eq(surveyParticipations.userId, userId)),
      );
    if (earlier?.submissionId === submission.id) return;
    if (earlier) throw refusal('alreadyAnswered');
    if (surveyStatusAt(survey, now) === 'closed') throw refusal('surveyClosed');
    const answers = acceptAnswers(survey.questions, submission.answers);
    if (!answers) throw refusal('badAnswers');

    await tx
      .insert(surveyParticipations)
      .values({ surveyId, userId, submissionId: submission.id, at: kyivDate(now) });
    await storeResponse(tx, surveyId, answers);
    await tx
      .update(surveys)
      .set({
        responseCount: survey.responseCount + 1,
        tally: addToTally(survey.tally, survey.questions, answers),
      })
      .where(eq(surveys.id, surveyId));
  });
}
