import type { CourseCard } from '@companion/core/api/training';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { CourseProgress } from './CourseProgress';

export function CourseSummary({ course }: { course: CourseCard }): ReactElement {
  const { t } = useTranslation('training');
  return (
    <Card role="link" onPress={() => router.push(`/training/${course.id}`, { withAnchor: true })}>
      <ListRow
        icon="school"
        title={course.title}
        subtitle={`${t('lessonCount', { count: course.lessonIds.length })} · ${course.authorName}`}
      />
      <CourseProgress course={course} />
    </Card>
  );
}
