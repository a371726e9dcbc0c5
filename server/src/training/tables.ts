import type { Saved } from '@companion/core/api/editing';
import type { LessonInput, TestQuestionInput } from '@companion/core/api/training';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../records/tables';

/** A course is written and read whole, so its lessons and questions are in its row. */
export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    authorName: text().notNull(),
    description: text().notNull(),
    passPercent: smallint().notNull(),
    published: boolean().notNull(),
    /** Apart from `lessons`, so that the catalogue reads no lesson's text. */
    lessonIds: uuid().array().notNull(),
    lessons: jsonb().$type<Saved<LessonInput>[]>().notNull(),
    questions: jsonb().$type<Saved<TestQuestionInput>[]>().notNull(),
    createdAt: instant().notNull(),
  },
  (course) => [index('courses_by_time').on(course.createdAt, course.id)],
);

export const enrollments = pgTable(
  'enrollments',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    /** May name lessons that the course no longer has. */
    completedLessonIds: uuid().array().notNull().default([]),
    bestScore: smallint(),
    attempts: integer().notNull().default(0),
    passedAt: instant(),
    studiedAt: instant().notNull(),
  },
  (enrollment) => [
    primaryKey({ name: 'enrollments_key', columns: [enrollment.userId, enrollment.courseId] }),
    index('enrollments_by_course').on(enrollment.courseId),
  ],
);

export const certificates = pgTable(
  'certificates',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    number: text().notNull().unique(),
    fullName: text().notNull(),
    courseTitle: text().notNull(),
    issuedAt: instant().notNull(),
  },
  (certificate) => [
    unique('one_certificate_per_course').on(certificate.userId, certificate.courseId),
    index('certificates_by_course').on(certificate.courseId),
  ],
);
