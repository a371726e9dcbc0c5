import type {
  Survey,
  SurveyComment,
  SurveyResults,
  SurveySubmission,
} from '@companion/core/api/surveys';
import type { Answers } from '@companion/core/surveys/answers';
import { statusOfSurvey } from '@companion/core/surveys/lifecycle';
import { useInfiniteQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';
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
import { now } from '@/lib/services/clock';
import { SURVEYS, type SurveyName } from '@/lib/services/content/surveys';
import { addToOutbox } from '@/lib/services/outbox';
import { cursorPaging } from '@/lib/utils/paging';
import {
  useContent,
  useItems,
  useListedItem,
  type ContentList,
  type ItemList,
} from './contentQuery';

export interface ShownSurvey extends Survey {
  /** It was open when the server last told of it, and its time has run out since. */
  hasLapsed: boolean;
}

/** A stored survey can outlive its last day. */
const asNow = (survey: Survey): Survey =>
  statusOfSurvey(survey, now()) === 'closed' ? { ...survey, status: 'closed' } : survey;

function everySecond(look: () => void): () => void {
  const timer = setInterval(look, 1000);
  return () => clearInterval(timer);
}

export function useSurveys(status: SurveyFilter): ItemList<Survey> {
  return useItems(SURVEYS, { status }, fetchSurveys, asNow);
}

/** It closes on time, also while it is on the screen. */
export function useSurvey(id: string): PageQuery<ShownSurvey> {
  const { data, ...query } = useListedItem(SURVEYS, id, fetchSurvey);
  const status = useSyncExternalStore(everySecond, () => data && asNow(data).status);
  return {
    ...query,
    data: data && status && { ...data, status, hasLapsed: status !== data.status },
  };
}

export function useSurveyResults(id: string): PageQuery<SurveyResults> {
  return useContent(['surveys', 'results', id], () => fetchSurveyResults(id));
}

/** Other people's words, so they are never stored on the phone. */
export function useSurveyComments(id: string): ContentList<SurveyComment> {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['surveys', 'comments', id],
    queryFn: ({ pageParam }) => fetchSurveyComments(id, pageParam),
  });
}

/** Answers that are still on this phone. Each item's id is its survey's. */
export function useUnsentAnswers(): Outbox<SurveySubmission, SurveyName> {
  return useOutbox('survey');
}

/** Resolves once the answers are stored; the outbox sends them when it can. */
export async function submitAnswers({ id, title }: Survey, answers: Answers): Promise<void> {
  await addToOutbox<SurveySubmission, SurveyName>({
    id,
    kind: 'survey',
    path: answersPath(id),
    body: { id: randomUUID(), answers },
    shown: { title },
    refreshes: [SURVEYS.name],
  });
}
