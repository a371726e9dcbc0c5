import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { setUpContentServer } from '../editing/testing/contentServer';
import { createSurveyAnswerer } from './answering';
import { surveyParticipations, surveyResponses, surveys } from './tables';
import { enlistCrowd, submissionFor } from './testing/crowd';

const scene = setUpContentServer();

it('judges each of the answers that arrive together by itself, and counts each once', async () => {
  const { db } = scene.server;
  const survey = await scene.create('surveys');
  const [repeater, muddler, ...crowd] = await enlistCrowd(scene.server, 402);
  const answerSurvey = createSurveyAnswerer(scene.server);
  const outcomeOf = (userId: string, submission = submissionFor(survey)) =>
    answerSurvey(survey.id, { userId, submission }).then(
      () => 'taken',
      ({ code }) => code,
    );

  const repeated = submissionFor(survey, '😀');
  const outcomes = await Promise.all([
    ...crowd.map((userId) => outcomeOf(userId)),
    outcomeOf(repeater, repeated),
    outcomeOf(repeater, repeated),
    outcomeOf(repeater),
    outcomeOf(muddler, { id: crypto.randomUUID(), answers: {} }),
    outcomeOf(muddler, submissionFor(survey, 'a\0')),
    outcomeOf(muddler, submissionFor(survey, 'a\ud800')),
  ]);

  expect(outcomes).toEqual([
    ...Array(402).fill('taken'),
    'alreadyAnswered',
    ...Array(3).fill('badAnswers'),
  ]);
  const [{ responseCount, tally }] = await db
    .select()
    .from(surveys)
    .where(eq(surveys.id, survey.id));
  const counts = [
    responseCount,
    tally[survey.questions[0].id][0],
    await db.$count(surveyParticipations),
    await db.$count(surveyResponses),
  ];
  expect(counts).toEqual([401, 401, 401, 401]);
});
