import type { Page } from '@companion/core/api/common';
import type {
  Certificate,
  Course,
  CourseCard,
  TestResult,
  TestSubmission,
} from '@companion/core/api/training';
import { api } from './client';

export async function fetchCourses(params: {
  scope?: 'started';
  cursor?: string;
}): Promise<Page<CourseCard>> {
  return (await api.get('/courses', { params })).data;
}

export async function fetchCourse(id: string): Promise<Course> {
  return (await api.get(`/courses/${encodeURIComponent(id)}`)).data;
}

/** A lesson's mark is posted by the outbox. */
export const markPath = (courseId: string, lessonId: string): string =>
  `/courses/${courseId}/lessons/${lessonId}/complete`;

export async function submitTest(courseId: string, body: TestSubmission): Promise<TestResult> {
  return (await api.post(`/tests/${courseId}/submit`, body)).data;
}

export async function fetchCertificates(cursor?: string): Promise<Page<Certificate>> {
  return (await api.get('/certificates', { params: { cursor } })).data;
}
