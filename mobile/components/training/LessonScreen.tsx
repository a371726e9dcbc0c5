import type { Course, Lesson } from '@companion/core/api/training';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Markdown, Video } from '@/components/content/onDemand';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { markLessonDone, useCourse } from '@/lib/hooks/content/useTraining';
import { feedback } from '@/lib/services/feedback';
import { isLessonDone } from './CourseProgress';

function FinishLesson({ course, lesson }: { course: Course; lesson: Lesson }) {
  const { t } = useTranslation('training', { keyPrefix: 'lesson' });
  const next = course.lessons.find(({ order }) => order > lesson.order);

  const finish = () => {
    router.replace(`/training/${course.id}/${next?.id ?? 'test'}`);
    if (isLessonDone(course, lesson.id)) return;
    markLessonDone({ courseId: course.id, lessonId: lesson.id }).then(
      () => feedback.vibrate('success'),
      (error) => feedback.error(`${t('notMarked')} ${errorMessage(error)}`),
    );
  };
  return <Button label={t(next ? 'next' : 'toTest')} onPress={finish} />;
}

export function LessonScreen(): ReactElement {
  const { t } = useTranslation('training', { keyPrefix: 'lesson' });
  const { id, lessonId } = useLocalSearchParams<{ id: string; lessonId: string }>();
  const query = useCourse(id);
  const course = query.data;
  const lesson = course?.lessons.find((other) => other.id === lessonId);

  return (
    <Page
      title={
        lesson ? t('numberOf', { order: lesson.order, total: course?.lessons.length }) : t('title')
      }
      backTo={`/training/${id}`}
      query={query}
      footer={course && lesson && <FinishLesson course={course} lesson={lesson} />}
    >
      {lesson ? (
        <>
          <Text role="heading" aria-level={2} variant="headline">
            {lesson.title}
          </Text>
          {lesson.videoUrl && <Video url={lesson.videoUrl} title={lesson.title} />}
          <Markdown text={lesson.body} />
        </>
      ) : (
        <EmptyState icon="school" title={t('gone')} message={t('goneHint')} />
      )}
    </Page>
  );
}
