import type { CourseCard } from '@companion/core/api/training';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/ui/Pill';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

export const isLessonDone = (course: CourseCard, lessonId: string): boolean =>
  course.enrollment?.completedLessonIds.includes(lessonId) ?? false;

export function CourseProgress({ course }: { course: CourseCard }): ReactElement | null {
  const { t } = useTranslation('training');
  if (!course.enrollment) return null;
  if (course.enrollment.passedAt)
    return <Pill variant="solid" icon="workspace-premium" label={t('completed')} />;

  const done = course.lessonIds.filter((id) => isLessonDone(course, id)).length;
  const total = course.lessonIds.length;
  const label = t('progress', { done, total });
  return (
    <>
      <ProgressBar label={label} done={done} total={total} />
      <Text aria-hidden variant="caption" tone="muted">
        {label}
      </Text>
    </>
  );
}
