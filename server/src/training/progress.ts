import type { Enrollment, TestResult, TestSubmission } from '@companion/core/api/training';
import { markTest } from '@companion/core/training/scoring';
import { and, eq, sql } from 'drizzle-orm';
import { found } from '../editing/found';
import type { Queryable } from '../platform/database';
import { ApiError, notFound } from '../platform/errors';
import { findCertificate, issueCertificate } from './certificates';
import { courses, enrollments } from './tables';

export interface Study {
  userId: string;
  courseId: string;
  now: Date;
}

const enrollmentKey = [enrollments.userId, enrollments.courseId];

export function completeLesson(
  db: Queryable,
  { userId, courseId, now }: Study,
  lessonId: string,
): Promise<Enrollment> {
  return db.transaction(async (tx) => {
    const { lessonIds } = await holdCourse(tx, courseId);
    if (!lessonIds.includes(lessonId)) throw notFound();
    const others = sql`array_remove(${enrollments.completedLessonIds}, ${lessonId}::uuid)`;
    const [progress] = await tx
      .insert(enrollments)
      .values({ userId, courseId, completedLessonIds: [lessonId], studiedAt: now })
      .onConflictDoUpdate({
        target: enrollmentKey,
        set: { completedLessonIds: sql`${others} || ${lessonId}::uuid`, studiedAt: now },
      })
      .returning();
    return toEnrollment(found(progress), lessonIds);
  });
}

export function submitTest(
  db: Queryable,
  { userId, courseId, now }: Study,
  { answers, questionCount }: TestSubmission,
): Promise<TestResult> {
  return db.transaction(async (tx) => {
    const course = await holdCourse(tx, courseId);
    const asked = new Set(course.questions.map(({ id }) => id));
    const sawAll = (questionCount ?? asked.size) === asked.size;
    if (!sawAll || Object.keys(answers).some((id) => !asked.has(id))) {
      throw new ApiError(409, 'testChanged', {
        uk: 'Тест щойно змінили. Перегляньте запитання й завершіть його ще раз',
        en: 'The test has just been changed. Check the questions and finish it again',
      });
    }
    const mark = markTest(course.questions, answers, course.passPercent);
    const passedAt = mark.passed ? now : null;
    const [progress] = await tx
      .insert(enrollments)
      .values({ userId, courseId, bestScore: mark.score, attempts: 1, passedAt, studiedAt: now })
      .onConflictDoUpdate({
        target: enrollmentKey,
        set: {
          bestScore: sql`greatest(${enrollments.bestScore}, excluded.best_score)`,
          attempts: sql`${enrollments.attempts} + 1`,
          passedAt: sql`coalesce(${enrollments.passedAt}, excluded.passed_at)`,
          studiedAt: now,
        },
      })
      .returning();
    if (mark.passed) await issueCertificate(tx, userId, course, now);
    return {
      ...mark,
      enrollment: toEnrollment(found(progress), course.lessonIds),
      certificate: await findCertificate(tx, userId, courseId),
    };
  });
}

/** The member's progress through the lessons that the course has now. */
export function toEnrollment(
  progress: typeof enrollments.$inferSelect,
  lessonIds: string[],
): Enrollment {
  return {
    ...progress,
    completedLessonIds: lessonIds.filter((id) => progress.completedLessonIds.includes(id)),
    passedAt: progress.passedAt?.toISOString() ?? null,
  };
}

/** A published course, kept from being deleted until the transaction ends. */
async function holdCourse(tx: Queryable, courseId: string) {
  const { id, title, passPercent, lessonIds, questions, published } = courses;
  const [course] = await tx
    .select({ id, title, passPercent, lessonIds, questions })
    .from(courses)
    .where(and(eq(id, courseId), eq(published, true)))
    .for('key share');
  return found(course);
}
