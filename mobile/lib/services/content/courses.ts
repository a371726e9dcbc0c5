import type { Certificate, Course, CourseCard, Enrollment } from '@companion/core/api/training';
import { itemsOf } from '@/lib/utils/paging';
import { queryClient, showChange } from '../queryClient';
import { noteChange } from './copies';
import { dropUnusedTexts, keptCourses } from './keptCourses';
import type { ListData, Section } from './section';

/** The body of a lesson's mark in the outbox. */
export interface LessonMark {
  courseId: string;
  lessonId: string;
}

export const COURSES: Section<CourseCard & Partial<Course>, { scope?: 'started' }> = {
  name: 'courses',
  belongs: ({ enrollment }, { scope }) => !scope || enrollment?.passedAt === null,
  isPersonal: ({ scope }) => scope === 'started',
  held: keptCourses,
  onGone: dropUnusedTexts,
};

export const CERTIFICATES_KEY = ['courses', 'list', 'certificates'];

// A first certificate can fill the list before it has ever been opened, and must be stored then too.
queryClient.setQueryDefaults(CERTIFICATES_KEY, { meta: { persist: true } });

const NO_CERTIFICATES: ListData<Certificate> = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

export function noteCertificate(certificate: Certificate | null): void {
  const list = queryClient.getQueryData<ListData<Certificate>>(CERTIFICATES_KEY) ?? NO_CERTIFICATES;
  const [first, ...rest] = list.pages;
  if (!certificate || !first || itemsOf(list).some(({ id }) => id === certificate.id)) return;
  const items = [certificate, ...first.items].sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));
  showChange(CERTIFICATES_KEY, () => ({ ...list, pages: [{ ...first, items }, ...rest] }));
  // There may be others that this phone has not heard of.
  void queryClient.invalidateQueries({ queryKey: CERTIFICATES_KEY });
}

export function noteProgress(enrollment: Enrollment, certificate?: Certificate | null): void {
  noteChange(COURSES, { id: enrollment.courseId, enrollment, certificate });
  noteCertificate(certificate ?? null);
}

/** The course as it will be once these marks have arrived. */
export function withMarks<Card extends CourseCard>(course: Card, marks: LessonMark[]): Card {
  const { id: courseId, enrollment } = course;
  const marked = marks.flatMap((mark) => (mark.courseId === courseId ? mark.lessonId : []));
  if (marked.length === 0) return course;
  const completedLessonIds = [...(enrollment?.completedLessonIds ?? []), ...marked];
  const begun = { courseId, bestScore: null, attempts: 0, passedAt: null };
  return { ...course, enrollment: { ...begun, ...enrollment, completedLessonIds } };
}
