import type { Answers } from '@companion/core/surveys/answers';
import { users } from '../../records/tables';
import type { TestServer } from '../../testing/testServer';
import { createSurveyAnswerer } from '../answering';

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

export async function enlistCrowd(server: TestServer, size: number): Promise<string[]> {
  const record = await server.recordOf('member@example.org');
  const userIds = Array.from({ length: size }, () => crypto.randomUUID());
  await server.db.insert(users).values(userIds.map((id) => ({ ...record, id, serviceNumber: id })));
  return userIds;
}

/** New members answer, so many at a time, each writing their own user id. Gives the ids. */
export async function answerAsCrowd(
  server: TestServer,
  survey: SavedSurvey,
  size: number,
  atOnce = 1,
) {
  const userIds = await enlistCrowd(server, size);
  const answerSurvey = createSurveyAnswerer(server);
  const answerAs = (userId: string) =>
    answerSurvey(survey.id, { userId, submission: submissionFor(survey, userId) });
  for (let done = 0; done < size; done += atOnce) {
    server.clock.advance(1000);
    await Promise.all(userIds.slice(done, done + atOnce).map(answerAs));
  }
  return userIds;
}
