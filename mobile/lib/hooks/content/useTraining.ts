import type {
  Certificate,
  Course,
  CourseCard,
  Enrollment,
  TestResult,
  TestSubmission,
} from '@companion/core/api/training';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { errorCode } from '@/lib/api/errors';
import {
  completeLesson,
  fetchCertificates,
  fetchCourse,
  fetchCourses,
  submitTest,
} from '@/lib/api/training';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { queryClient, showChange } from '@/lib/services/queryClient';
import { useContent, useContentList, type ContentList } from './contentQuery';

const courseKeys = {
  lists: ['courses', 'list'],
  list: (scope?: string) => ['courses', 'list', { scope }],
  certificates: ['courses', 'list', 'certificates'],
  one: (id: string) => ['courses', 'one', id],
};

export function useCourses(scope?: 'started'): ContentList<CourseCard> {
  return useContentList(courseKeys.list(scope), (cursor) => fetchCourses({ scope, cursor }));
}

export function useCourse(id: string): PageQuery<Course> {
  return useContent(courseKeys.one(id), () => fetchCourse(id));
}

export function useCertificates(): ContentList<Certificate> {
  return useContentList(courseKeys.certificates, fetchCertificates);
}

function noteProgress(courseId: string, progress: Partial<Course>): void {
  showChange<Course>(courseKeys.one(courseId), (course) => course && { ...course, ...progress });
  void queryClient.invalidateQueries({ queryKey: courseKeys.lists });
}

/** Needs a network. */
export function useCompleteLesson(courseId: string): UseMutationResult<Enrollment, Error, string> {
  return useMutation({
    mutationFn: (lessonId) => completeLesson(courseId, lessonId),
    onSuccess: (enrollment) => noteProgress(courseId, { enrollment }),
  });
}

/** Needs a network, since only the server knows the right answers. */
export function useSubmitTest(
  courseId: string,
): UseMutationResult<TestResult, Error, TestSubmission> {
  return useMutation({
    mutationFn: (submission) => submitTest(courseId, submission),
    onSuccess: ({ enrollment, certificate }) => noteProgress(courseId, { enrollment, certificate }),
    async onError(error) {
      if (errorCode(error) === 'testChanged')
        await queryClient.invalidateQueries({ queryKey: courseKeys.one(courseId) });
    },
  });
}
