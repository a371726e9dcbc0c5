import type { Course } from '@companion/core/api/training';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Pill } from '@/components/ui/Pill';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCourse, useKeptCourse } from '@/lib/hooks/content/useTraining';
import { CertificateCard } from './CertificateCard';
import { CourseProgress, isLessonDone } from './CourseProgress';

function NextStep({ course }: { course: Course }) {
  const { t } = useTranslation(['training', 'common']);
  const next = course.lessons.find(({ id }) => !isLessonDone(course, id));
  return next ? (
    <Button
      label={t(course.enrollment ? 'common:continue' : 'start')}
      onPress={() => router.push(`/training/${course.id}/${next.id}`)}
    />
  ) : (
    <Button label={t('test.take')} onPress={() => router.push(`/training/${course.id}/test`)} />
  );
}

function Syllabus({ course }: { course: Course }) {
  const { t } = useTranslation(['training', 'surveys']);
  const bestScore = course.enrollment?.bestScore ?? null;
  const aboutTest = [
    t('surveys:questions', { count: course.questions.length }),
    t('test.passMark', { percent: course.passPercent }),
    ...(bestScore === null ? [] : [t('test.best', { percent: bestScore })]),
  ];
  return (
    <Card>
      {course.lessons.map(({ id, order, title }) => {
        const done = isLessonDone(course, id);
        return (
          <ListRow
            key={id}
            role="link"
            icon={done ? 'check-circle' : 'radio-button-unchecked'}
            title={title}
            subtitle={t(done ? 'lesson.numberDone' : 'lesson.number', { order })}
            onPress={() => router.push(`/training/${course.id}/${id}`)}
          />
        );
      })}
      <ListRow
        role="link"
        icon="quiz"
        title={t('test.title')}
        subtitle={aboutTest.join(' · ')}
        onPress={() => router.push(`/training/${course.id}/test`)}
      />
    </Card>
  );
}

export function CourseScreen(): ReactElement {
  const { t } = useTranslation('training');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const kept = useKeptCourse(id);
  return (
    <Page
      title={t('course')}
      backTo="/training"
      query={query}
      footer={query.data && !query.data.certificate && <NextStep course={query.data} />}
    >
      {(course) => (
        <>
          <Text role="heading" aria-level={2} variant="headline">
            {course.title}
          </Text>
          <Text variant="caption" tone="muted">
            {course.authorName}
          </Text>
          <Text>{course.description}</Text>
          {kept && <Pill icon="offline-pin" label={t('kept')} />}
          <CourseProgress course={course} />
          {course.certificate && <CertificateCard certificate={course.certificate} />}
          <Section title={t('syllabus')}>
            <Syllabus course={course} />
          </Section>
        </>
      )}
    </Page>
  );
}
