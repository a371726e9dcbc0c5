import type { Saved } from '@companion/core/api/editing';
import {
  courseInput,
  courseRow,
  type CourseInput,
  type TestQuestionInput,
} from '@companion/core/api/training';
import { courseSlips } from '@companion/core/editing/slips';
import { eq } from 'drizzle-orm';
import type { Edit, Editable } from '../editing/editable';
import { newestFirst } from '../editing/newestFirst';
import { readsTheSame } from '../editing/questions';
import type { Queryable } from '../platform/database';
import { courses } from './tables';

type StoredCourse = typeof courses.$inferSelect;

export const editableCourses: Editable<CourseInput> = {
  name: 'courses',
  table: courses,
  input: courseInput,
  slips: courseSlips,
  row: courseRow,
  create: createCourse,
  read: readCourse,

  async list(db, cursor) {
    const { id, title, authorName, published, createdAt } = courses;
    const query = newestFirst(createdAt, id, cursor);
    const rows = await db
      .select({ id, title, authorName, published, createdAt })
      .from(courses)
      .where(query.where)
      .orderBy(...query.orderBy)
      .limit(query.limit);
    return query.page(rows, (row) => row.createdAt);
  },

  async replace(db, id, input) {
    const before = await readCourse(db, id);
    const [course] = await db
      .update(courses)
      .set(withIds(input, before?.questions ?? []))
      .where(eq(courses.id, id))
      .returning();
    return course;
  },
};

export async function createCourse(
  db: Queryable,
  input: CourseInput,
  { now, id = crypto.randomUUID() }: Edit,
): Promise<StoredCourse> {
  const course = { ...withIds(input, []), id, createdAt: now };
  await db.insert(courses).values(course);
  return course;
}

async function readCourse(db: Queryable, id: string): Promise<StoredCourse | undefined> {
  const [course] = await db.select().from(courses).where(eq(courses.id, id));
  return course;
}

/**
 * A question keeps its id while it reads the same. So an edit elsewhere disturbs no test under way,
 * and nobody is marked against options that they did not see.
 */
function withIds(input: CourseInput, earlierQuestions: Saved<TestQuestionInput>[]) {
  const unclaimed = new Set(earlierQuestions);
  const questions = input.questions.map((question) => {
    const earlier = [...unclaimed].find((other) => readsTheSame(question, other));
    if (earlier) unclaimed.delete(earlier);
    return { ...question, id: earlier?.id ?? crypto.randomUUID() };
  });
  const lessons = input.lessons.map((lesson) => ({
    ...lesson,
    id: lesson.id ?? crypto.randomUUID(),
  }));
  return { ...input, questions, lessons, lessonIds: lessons.map(({ id }) => id) };
}
