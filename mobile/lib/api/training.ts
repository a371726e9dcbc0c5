import type { Page } from '@companion/core/api/common';
import type {
  Certificate,
  Course,
  CourseCard,
  Enrollment,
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

export async function completeLesson(courseId: string, lessonId: string): Promise<Enrollment> {
  return (await api.post(`/courses/${courseId}/lessons/${lessonId}/complete`)).data;
}

export async function submitTest(courseId: string, body: TestSubmission): Promise<TestResult> {
  return (await api.post(`/tests/${courseId}/submit`, body)).data;
}

export async function fetchCertificates(cursor?: string): Promise<Page<Certificate>> {
  return (await api.get('/certificates', { params: { cursor } })).data;
}
