import type {
  Certificate,
  Course,
  CourseCard,
  TestResult,
  TestSubmission,
} from '@companion/core/api/training';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { errorCode } from '@/lib/api/errors';
import {
  fetchCertificates,
  fetchCourse,
  fetchCourses,
  markPath,
  submitTest,
} from '@/lib/api/training';
import { noteFailure } from '@/lib/device/failures';
import { StorageError } from '@/lib/device/storage/types';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { dropData, learnItem } from '@/lib/services/content/copies';
import {
  CERTIFICATES_KEY,
  COURSES,
  noteCertificate,
  noteProgress,
  withMarks,
  type LessonMark,
} from '@/lib/services/content/courses';
import { courseTextQuery, keepCourse, keptCourses } from '@/lib/services/content/keptCourses';
import { itemKey, listKey } from '@/lib/services/content/section';
import { feedback } from '@/lib/services/feedback';
import { addToOutbox } from '@/lib/services/outbox';
import { queryClient } from '@/lib/services/queryClient';
import type { KeptCourse } from '@/lib/stores/keptCourses';
import { i18n } from '@/lib/utils/i18n';
import {
  useContent,
  useContentList,
  useItems,
  useRedrawWith,
  type ContentList,
  type ItemList,
} from './contentQuery';

const STARTED_KEY = listKey(COURSES, { scope: 'started' });
/** Where the first release cached a course. That copy serves until the course has been kept. */
const cachedKey = (id: string) => itemKey(COURSES, id);
const fetchedKey = (id: string) => [...cachedKey(id), 'fetched'];

async function keep(course: Course): Promise<void> {
  try {
    await keepCourse(course, () => queryClient.getQueryData(fetchedKey(course.id)));
    const cached = queryClient.getQueryCache().find({ queryKey: cachedKey(course.id) });
    if (cached) dropData(cached);
  } catch (error) {
    noteFailure(error);
    if (error instanceof StorageError) feedback.error(i18n.t('training:notKept'));
  }
}

async function fetchAndKeep(id: string): Promise<Course> {
  const course = await learnItem(COURSES, id, () => fetchCourse(id));
  queryClient.setQueryData(fetchedKey(id), course);
  noteCertificate(course.certificate);
  void keep(course);
  return course;
}

function usePendingMarks(): LessonMark[] {
  return useOutbox<LessonMark>('lesson').items.map(({ body }) => body);
}

export function useCourses(scope?: 'started'): ItemList<CourseCard> {
  const marks = usePendingMarks();
  return useItems(COURSES, { scope }, fetchCourses, (course) => withMarks(course, marks));
}

/** Nothing unless the course can be read with no network. */
export function useKeptCourse(id: string): KeptCourse | undefined {
  return useQuery(keptCourses.query).data?.find((course) => course.id === id);
}

export function useCourse(id: string): PageQuery<Course> {
  useRedrawWith(COURSES);
  const kept = useKeptCourse(id);
  const text = useQuery(courseTextQuery(kept?.textKey)).data;
  const standIn =
    kept && text ? { ...kept, ...text } : queryClient.getQueryData<Course>(cachedKey(id));
  const query = useContent(fetchedKey(id), () => fetchAndKeep(id), { standIn, persist: false });
  const marks = usePendingMarks();
  const dataUpdatedAt = query.dataUpdatedAt || (kept?.keptAt ?? 0);
  return { ...query, dataUpdatedAt, data: query.data && withMarks(query.data, marks) };
}

export function useCertificates(): ContentList<Certificate> {
  return useContentList(CERTIFICATES_KEY, fetchCertificates);
}

/** Resolves once the mark is stored; the outbox sends it when it can. */
export async function markLessonDone(mark: LessonMark): Promise<void> {
  const path = markPath(mark.courseId, mark.lessonId);
  await addToOutbox({ id: path, kind: 'lesson', path, body: mark, refreshes: STARTED_KEY });
}

/** Needs a network, since only the server knows the right answers. */
export function useSubmitTest(
  courseId: string,
): UseMutationResult<TestResult, Error, TestSubmission> {
  return useMutation({
    mutationFn: (submission) => submitTest(courseId, submission),
    onSuccess({ enrollment, certificate }) {
      noteProgress(enrollment, certificate);
      void queryClient.invalidateQueries({ queryKey: STARTED_KEY });
    },
    async onError(error) {
      if (errorCode(error) === 'testChanged')
        await queryClient.invalidateQueries({ queryKey: fetchedKey(courseId) });
    },
  });
}
