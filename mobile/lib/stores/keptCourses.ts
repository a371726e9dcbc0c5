import { course } from '@companion/core/api/training';
import { z } from 'zod';
import { declareStored } from './storage/declare';

const TEXT = { lessons: true, questions: true } as const;

const courseText = course.pick(TEXT);
export type CourseText = z.infer<typeof courseText>;

const keptCourse = course.omit(TEXT).extend({ textKey: z.string(), keptAt: z.number() });
export type KeptCourse = z.infer<typeof keptCourse>;

/** The last opened first. Apart from their texts, so that progress never rewrites a megabyte. */
export const storedKeptCourses = declareStored({
  name: 'keptCourses',
  owner: 'signIn',
  schema: keptCourse.array(),
  version: 1,
});

/** Keyed by `textKey`, and read only when its course is opened. */
export const storedCourseText = declareStored({
  name: 'courseText',
  owner: 'signIn',
  schema: courseText,
  version: 1,
});
