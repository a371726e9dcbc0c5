import type { Answers } from '@companion/core/surveys/answers';
import { users } from '../../records/tables';
import type { TestServer } from '../../testing/testServer';
import { answerSurvey } from '../answering';

export interface SavedSurvey {
  id: string;
  questions: { id: string }[];
}

/** A submission for `surveyInput`. */
export function submissionFor({ questions }: SavedSurvey, text = '') {
  const given = [[0], [0, 2], 4];
  const answers: Answers = Object.fromEntries(
    questions.map(({ id }, at) => [id, given[at] ?? text]),
  );
  return { id: crypto.randomUUID(), answers };
}

/** New members answer one after another, each writing their own user id. Gives the ids. */
export async function answerAsCrowd(server: TestServer, survey: SavedSurvey, size: number) {
  const record = await server.recordOf('member@example.org');
  const userIds = Array.from({ length: size }, () => crypto.randomUUID());
  await server.db.insert(users).values(userIds.map((id) => ({ ...record, id, serviceNumber: id })));
  for (const userId of userIds) {
    server.clock.advance(1000);
    const participant = { surveyId: survey.id, userId };
    await answerSurvey(server.db, server.clock, participant, submissionFor(survey, userId));
  }
  return userIds;
}
