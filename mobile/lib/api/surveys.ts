import type { Page } from '@companion/core/api/common';
import type { Survey, SurveyComment, SurveyResults } from '@companion/core/api/surveys';
import { api } from './client';

export type SurveyFilter = 'open' | 'closed';

export async function fetchSurveys(params: {
  status: SurveyFilter;
  cursor?: string;
}): Promise<Page<Survey>> {
  return (await api.get('/surveys', { params })).data;
}

export async function fetchSurvey(id: string): Promise<Survey> {
  return (await api.get(`/surveys/${encodeURIComponent(id)}`)).data;
}

export async function fetchSurveyResults(id: string): Promise<SurveyResults> {
  return (await api.get(`/surveys/${id}/results`)).data;
}

export async function fetchSurveyComments(
  id: string,
  cursor?: string,
): Promise<Page<SurveyComment>> {
  return (await api.get(`/surveys/${encodeURIComponent(id)}/comments`, { params: { cursor } }))
    .data;
}

/** Answers are posted by the outbox. */
export const answersPath = (surveyId: string): string => `/surveys/${surveyId}/answers`;
