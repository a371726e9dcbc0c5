import type { Survey, SurveySubmission } from '@companion/core/api/surveys';
import type { SurveyFilter } from '@/lib/api/surveys';
import { typedAnswersOf } from '@/lib/stores/contentTyping';
import type { OutboxItem } from '@/lib/stores/outbox';
import { now } from '../clock';
import { typingStoreOf } from '../keptTyping';
import { noteChange, noteGone } from './copies';
import { storedItems, type Section } from './section';

export type SurveyName = Pick<Survey, 'title'>;
/** Its id is its survey's. */
export type UnsentAnswers = OutboxItem<SurveySubmission, SurveyName>;

export const SURVEYS: Section<Survey, { status: SurveyFilter }> = {
  name: 'surveys',
  belongs: (survey, { status }) => survey.status === status,
  onGone: (ids) => Promise.all(ids.map((id) => typingStoreOf(typedAnswersOf(id)).clear())),
};

const storedSurvey = (id: string) => storedItems(SURVEYS).find((survey) => survey.id === id);

/** Answers that the first release queued do not carry it. */
export const surveyTitleOf = ({ id, shown }: UnsentAnswers): string | undefined =>
  (shown ?? storedSurvey(id))?.title;

/** A refusal is news of the survey too, and keeps its form from being offered again. */
export function noteRefusedAnswers(id: string, code: string): void {
  if (code === 'notFound') noteGone(SURVEYS, [id]);
  if (code === 'alreadyAnswered') noteChange(SURVEYS, { id, answered: true });
  const survey = storedSurvey(id);
  if (code === 'surveyClosed' && survey) {
    const [closesAt] = [survey.closesAt, now().toISOString()].sort();
    noteChange(SURVEYS, { id, status: 'closed', closesAt });
  }
}
