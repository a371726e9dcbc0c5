import type { Page } from '@companion/core/api/common';
import type { Course, CourseCard } from '@companion/core/api/training';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { found } from '../editing/found';
import { mapPage, newestFirst } from '../editing/newestFirst';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { findCertificate } from './certificates';
import { toEnrollment } from './progress';
import { courses, enrollments } from './tables';

const enrollmentOf = (userId: string) =>
  and(eq(enrollments.courseId, courses.id), eq(enrollments.userId, userId));

export async function listCourses(
  db: Queryable,
  userId: string,
  { scope, cursor }: { scope?: 'started'; cursor?: string },
): Promise<Page<CourseCard>> {
  const { id, title, authorName, description, lessonIds, passPercent, published } = courses;
  const started = scope && and(isNotNull(enrollments.userId), isNull(enrollments.passedAt));
  const sortedAt = started ? enrollments.studiedAt : courses.createdAt;
  const query = newestFirst(sortedAt, id, cursor);
  const card = { id, title, authorName, description, lessonIds, passPercent, published };
  const rows = await db
    .select({ ...card, sortedAt, progress: enrollments })
    .from(courses)
    .leftJoin(enrollments, enrollmentOf(userId))
    .where(and(eq(published, true), started, query.where))
    .orderBy(...query.orderBy)
    .limit(query.limit);
  return mapPage(
    query.page(rows, (row) => row.sortedAt as Date),
    (row) => ({ ...row, enrollment: row.progress && toEnrollment(row.progress, row.lessonIds) }),
  );
}

export async function readCourse(db: Queryable, caller: Caller, id: string): Promise<Course> {
  const [row] = await db
    .select({ course: courses, progress: enrollments })
    .from(courses)
    .leftJoin(enrollments, enrollmentOf(caller.userId))
    .where(and(eq(courses.id, id), eq(courses.published, true)));
  const { course, progress } = found(row);
  return {
    ...course,
    lessons: course.lessons.map((lesson, at) => ({ ...lesson, courseId: id, order: at + 1 })),
    questions: course.questions.map(({ correct, ...question }) =>
      caller.role === 'editor' ? { ...question, correct } : question,
    ),
    enrollment: progress && toEnrollment(progress, course.lessonIds),
    certificate: progress?.passedAt ? await findCertificate(db, caller.userId, id) : null,
  };
}
