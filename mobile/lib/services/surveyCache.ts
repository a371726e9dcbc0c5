import type { Survey } from '@companion/core/api/surveys';
import type { SurveyFilter } from '@/lib/api/surveys';
import { listedItem, queryClient, showChange } from './queryClient';

export const surveyKeys = {
  all: ['surveys'],
  lists: ['surveys', 'list'],
  list: (status: SurveyFilter): unknown[] => ['surveys', 'list', { status }],
  each: ['surveys', 'one'],
  one: (id: string): string[] => ['surveys', 'one', id],
  results: (id: string): string[] => ['surveys', 'results', id],
  comments: (id: string): string[] => ['surveys', 'comments', id],
};

// A delivery can fill a survey's query before it is opened, and must be stored then too.
queryClient.setQueryDefaults(surveyKeys.each, { meta: { persist: true } });

export const listedSurvey = (id: string): Survey | undefined => listedItem(surveyKeys.lists, id);

/** Without this the empty form would show again between the delivery and the next fetch. */
export function markAnswered(id: string): void {
  const survey = queryClient.getQueryData<Survey>(surveyKeys.one(id)) ?? listedSurvey(id);
  if (survey) showChange(surveyKeys.one(id), () => ({ ...survey, answered: true }));
}
