import { z } from 'zod';
import { cursorQuery, filter, givenId, isoTime } from './common';
import {
  draftMarkdown,
  draftQuestionFields,
  draftText,
  draftTitle,
  fault,
  optionalMediaLink,
  optionIndexes,
  title,
} from './editing';

export const TEST_QUESTION_KINDS = ['single', 'multi'] as const;
export const DEFAULT_PASS_PERCENT = 70;
export const MAX_LESSONS = 30;
export const MAX_TEST_QUESTIONS = 50;

/** `POST /courses/{id}/lessons/{lessonId}/complete`, with no body; it can be repeated. */
export const enrollment = z.object({
  courseId: z.string(),
  completedLessonIds: z.array(z.string()),
  bestScore: z.int().nullable(),
  attempts: z.int(),
  passedAt: isoTime.nullable(),
});
export type Enrollment = z.infer<typeof enrollment>;

export const lessonParams = z.object({ id: z.uuid(), lessonId: givenId });

/** `GET /certificates`: a page of the caller's, those of deleted courses too, newest first. */
export const certificate = z.object({
  id: z.string(),
  courseId: z.string().nullable(),
  number: z.string(),
  /** As they were on the day of issue. */
  fullName: z.string(),
  courseTitle: z.string(),
  issuedAt: isoTime,
});
export type Certificate = z.infer<typeof certificate>;

/** `scope=started` lists the courses begun and not yet passed, the last studied first. */
export const coursesQuery = cursorQuery.extend({ scope: filter(z.literal('started')) });

/** `GET /courses?scope=&cursor=`: a page of these, newest first. */
export const courseCard = z.object({
  id: z.string(),
  title: z.string(),
  authorName: z.string(),
  description: z.string(),
  lessonIds: z.array(z.string()),
  passPercent: z.int(),
  published: z.boolean(),
  /** The caller's; null before the first lesson or test. */
  enrollment: enrollment.nullable(),
});
export type CourseCard = z.infer<typeof courseCard>;

export const lesson = z.object({
  id: z.string(),
  courseId: z.string(),
  /** From 1. */
  order: z.int(),
  title: z.string(),
  body: z.string(),
  videoUrl: z.string().nullable(),
});
export type Lesson = z.infer<typeof lesson>;

const testQuestion = z.object({
  id: z.string(),
  text: z.string(),
  kind: z.enum(TEST_QUESTION_KINDS),
  options: z.array(z.string()),
  /** Sent to editors only. */
  correct: z.array(z.int()).optional(),
});

/** `GET /courses/{id}` */
export const course = courseCard.extend({
  lessons: z.array(lesson),
  questions: z.array(testQuestion),
  certificate: certificate.nullable(),
});
export type Course = z.infer<typeof course>;

/**
 * `POST /tests/{courseId}/submit`: the chosen options' indexes by question id. A question left out
 * counts as wrong. 409 `testChanged` when the test is no longer the one that was shown.
 */
export const testSubmission = z.object({
  answers: z.record(z.uuid(), optionIndexes),
  /** How many questions were shown, which tells one that was left out from one added since. */
  questionCount: z.int().optional(),
});
export type TestSubmission = z.infer<typeof testSubmission>;

export const testResult = z.object({
  /** Per cent, rounded down. */
  score: z.int(),
  correctCount: z.int(),
  questionCount: z.int(),
  passed: z.boolean(),
  enrollment,
  /** From the first pass on, also when a later retake fails. */
  certificate: certificate.nullable(),
});
export type TestResult = z.infer<typeof testResult>;

export const lessonInput = z.object({
  /** Send a saved lesson's id back, so that members keep their progress. A new one has none. */
  id: givenId.optional(),
  title: draftTitle,
  body: draftMarkdown,
  videoUrl: optionalMediaLink,
});
export type LessonInput = z.infer<typeof lessonInput>;

export const testQuestionInput = z.object({
  ...draftQuestionFields,
  kind: z.enum(TEST_QUESTION_KINDS),
  correct: optionIndexes,
});
export type TestQuestionInput = z.infer<typeof testQuestionInput>;

const filled = z.string().min(1);

const finishedQuestion = z
  .object({ text: filled, options: z.array(filled), kind: z.string(), correct: optionIndexes })
  .refine(({ options }) => options.length >= 2, fault('twoOptionsNeeded', 'options'))
  .refine(
    ({ options, correct }) => correct.length > 0 && correct.every((at) => at < options.length),
    fault('correctNeeded', 'correct'),
  )
  .refine(
    ({ kind, correct }) => kind === 'multi' || correct.length <= 1,
    fault('oneCorrectNeeded', 'correct'),
  );

const finishedCourse = z.object({
  authorName: filled,
  description: filled,
  lessons: z.array(z.object({ title: filled, body: filled })).min(1),
  questions: z.array(finishedQuestion).min(1),
});

/** `/editor/courses`. Until it is published, a course needs only its title filled in. */
export const courseInput = z
  .object({
    title,
    authorName: draftText(120),
    description: draftText(2000),
    passPercent: z.int().min(1).max(100).default(DEFAULT_PASS_PERCENT),
    published: z.boolean(),
    lessons: z
      .array(lessonInput)
      .max(MAX_LESSONS)
      .refine((lessons) => {
        const ids = lessons.flatMap(({ id }) => id ?? []);
        return new Set(ids).size === ids.length;
      }, fault('lessonRepeated')),
    questions: z.array(testQuestionInput).max(MAX_TEST_QUESTIONS),
  })
  .superRefine((input, context) => {
    if (!input.published) return;
    for (const { path, message } of finishedCourse.safeParse(input).error?.issues ?? []) {
      context.addIssue({ code: 'custom', path, message });
    }
  });
export type CourseInput = z.infer<typeof courseInput>;

export const courseRow = courseCard.pick({
  id: true,
  title: true,
  authorName: true,
  published: true,
});
export type CourseRow = z.infer<typeof courseRow>;
