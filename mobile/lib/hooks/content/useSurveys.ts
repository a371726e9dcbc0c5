import type {
  Survey,
  SurveyComment,
  SurveyResults,
  SurveySubmission,
} from '@companion/core/api/surveys';
import type { Answers } from '@companion/core/surveys/answers';
import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { PageQuery } from '@/components/ui/QueryStates';
import {
  answersPath,
  fetchSurvey,
  fetchSurveyComments,
  fetchSurveyResults,
  fetchSurveys,
  type SurveyFilter,
} from '@/lib/api/surveys';
import { useOutbox, type Outbox } from '@/lib/hooks/useOutbox';
import { enqueue, onDelivered } from '@/lib/services/outbox';
import { queryClient, showChange } from '@/lib/services/queryClient';
import { cursorPaging } from '@/lib/utils/paging';
import { listedItem, useContent, useContentList, type ContentList } from './contentQuery';

const surveyKeys = {
  all: ['surveys'],
  lists: ['surveys', 'list'],
  list: (status: SurveyFilter) => ['surveys', 'list', { status }],
  each: ['surveys', 'one'],
  one: (id: string) => ['surveys', 'one', id],
  results: (id: string) => ['surveys', 'results', id],
  comments: (id: string) => ['surveys', 'comments', id],
};

const listedSurvey = (id: string) => listedItem<Survey>(surveyKeys.lists, id);

// A delivery can fill a survey's query before it is opened, and must be stored then too.
queryClient.setQueryDefaults(surveyKeys.each, { meta: { persist: true } });

// Without this the empty form would show again between the delivery and the next fetch.
onDelivered(({ kind, id }) => {
  if (kind !== 'survey') return;
  const survey = queryClient.getQueryData<Survey>(surveyKeys.one(id)) ?? listedSurvey(id);
  if (survey) showChange(surveyKeys.one(id), () => ({ ...survey, answered: true }));
});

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
export async function queueAnswers(surveyId: string, answers: Answers): Promise<void> {
  await enqueue<SurveySubmission>({
    id: surveyId,
    kind: 'survey',
    path: answersPath(surveyId),
    body: { id: randomUUID(), answers },
    refreshes: surveyKeys.all,
  });
}
