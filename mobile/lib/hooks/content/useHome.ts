import type { PostCard } from '@companion/core/api/feed';
import type { Survey } from '@companion/core/api/surveys';
import type { CourseCard } from '@companion/core/api/training';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import type { DailySeries } from '@/lib/utils/dailySeries';
import { usePosts } from './useFeed';
import { useStatistics } from './useStatistics';
import { useSurveys, useUnsentAnswers } from './useSurveys';
import { useCourses } from './useTraining';

const SURVEYS_SHOWN = 3;
const POSTS_SHOWN = 5;

export interface HomeBlocks {
  statistics: DailySeries | null;
  surveys: Survey[];
  course: CourseCard | null;
  posts: PostCard[];
}

/** Four sections' queries as one: it has data once any has, and is as old as the oldest. */
export function useHome(): PageQuery<HomeBlocks> {
  const statistics = useStatistics();
  const surveys = useSurveys('open');
  const courses = useCourses('started');
  const posts = usePosts();
  const unsent = useUnsentAnswers().items;

  const parts = [statistics, surveys, courses, posts];
  const loaded = parts.filter(({ data }) => data !== undefined);
  const blocks: HomeBlocks = {
    statistics: statistics.data ?? null,
    surveys: (surveys.data ?? [])
      .filter(
        ({ id, answered }) => !answered && !unsent.some((item) => item.id === id && !item.refusal),
      )
      .slice(0, SURVEYS_SHOWN),
    course: courses.data?.[0] ?? null,
    posts: posts.data?.slice(0, POSTS_SHOWN) ?? [],
  };

  return {
    data: loaded.length > 0 ? blocks : undefined,
    dataUpdatedAt: loaded.length > 0 ? Math.min(...loaded.map((part) => part.dataUpdatedAt)) : 0,
    error: parts.find(({ error }) => error)?.error,
    refetch: () => Promise.all(parts.map(({ refetch }) => refetch())),
  };
}
