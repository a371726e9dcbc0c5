import type {
  Survey,
  SurveyComment,
  SurveyResults,
  SurveySubmission,
} from '@companion/core/api/surveys';
import type { Answers } from '@companion/core/surveys/answers';
import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  answersPath,
  fetchSurvey,
  fetchSurveyComments,
  fetchSurveyResults,
  fetchSurveys,
  type SurveyFilter,
} from '@/lib/api/surveys';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { useOutbox, type Outbox } from '@/lib/hooks/useOutbox';
import { addToOutbox } from '@/lib/services/outbox';
import { listedSurvey, surveyKeys } from '@/lib/services/surveyCache';
import { cursorPaging } from '@/lib/utils/paging';
import { useContent, useContentList, type ContentList } from './contentQuery';

export function useSurveys(status: SurveyFilter): ContentList<Survey> {
  return useContentList(surveyKeys.list(status), (cursor) => fetchSurveys({ status, cursor }));
}

export function useSurvey(id: string): PageQuery<Survey> {
  return useContent(surveyKeys.one(id), () => fetchSurvey(id), listedSurvey(id));
}

export function useSurveyResults(id: string): PageQuery<SurveyResults> {
  return useContent(surveyKeys.results(id), () => fetchSurveyResults(id));
}

/** Other people's words, so they are never stored on the phone. */
export function useSurveyComments(id: string): ContentList<SurveyComment> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: surveyKeys.comments(id),
    queryFn: ({ pageParam }) => fetchSurveyComments(id, pageParam),
  });
}

/** Answers that are still on this phone. Each item's id is its survey's. */
export function useUnsentAnswers(): Outbox<SurveySubmission> {
  return useOutbox('survey');
}

/** Resolves once the answers are stored; the outbox sends them when it can. */
export async function submitAnswers(surveyId: string, answers: Answers): Promise<void> {
  await addToOutbox<SurveySubmission>({
    id: surveyId,
    kind: 'survey',
    path: answersPath(surveyId),
    body: { id: randomUUID(), answers },
    refreshes: surveyKeys.all,
  });
}
