import { cursorQuery, idParams, pageOf } from '@companion/core/api/common';
import {
  certificate,
  course,
  courseCard,
  coursesQuery,
  enrollment,
  lessonParams,
  testResult,
  testSubmission,
} from '@companion/core/api/training';
import { editorRoutes } from '../editing/editorRoutes';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { listCourses, readCourse } from './catalogue';
import { listCertificates } from './certificates';
import { editableCourses } from './editing';
import { completeLesson, submitTest } from './progress';

const config = { access: 'member' } as const;
const tags = ['Training'];

export function trainingRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const study = (userId: string, courseId: string) => ({ userId, courseId, now: clock.now() });

  api.get(
    '/courses',
    {
      config,
      schema: {
        summary: "Published courses, with the caller's progress",
        tags,
        querystring: coursesQuery,
        response: { 200: pageOf(courseCard) },
      },
    },
    ({ caller, query }) => listCourses(db, caller.userId, query),
  );

  api.get(
    '/courses/:id',
    {
      config,
      schema: {
        summary: 'A course with its lessons and questions',
        tags,
        params: idParams,
        response: { 200: course },
      },
    },
    ({ caller, params }) => readCourse(db, caller, params.id),
  );

  api.post(
    '/courses/:id/lessons/:lessonId/complete',
    {
      config,
      schema: {
        summary: 'Mark a lesson as done',
        tags,
        params: lessonParams,
        response: { 200: enrollment },
      },
    },
    ({ caller, params }) => completeLesson(db, study(caller.userId, params.id), params.lessonId),
  );

  api.post(
    '/tests/:id/submit',
    {
      config,
      schema: {
        summary: "Take a course's test; the id is the course's",
        tags,
        params: idParams,
        body: testSubmission,
        response: { 200: testResult },
      },
    },
    ({ caller, params, body }) => submitTest(db, study(caller.userId, params.id), body),
  );

  api.get(
    '/certificates',
    {
      config,
      schema: {
        summary: "The caller's certificates",
        tags,
        querystring: cursorQuery,
        response: { 200: pageOf(certificate) },
      },
    },
    ({ caller, query }) => listCertificates(db, caller.userId, query.cursor),
  );

  editorRoutes(api, services, editableCourses);
}
