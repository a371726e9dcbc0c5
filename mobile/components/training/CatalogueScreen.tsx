import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListPage } from '@/components/ui/ListPage';
import { useCourses } from '@/lib/hooks/content/useTraining';
import { CourseSummary } from './CourseSummary';

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation(['training', 'shell']);
  const courses = useCourses();
  return (
    <ListPage
      title={t('shell:tabs.training')}
      leading="menu"
      actions={
        <IconButton
          icon="workspace-premium"
          label={t('certificates.title')}
          onPress={() => router.push('/training/certificates')}
        />
      }
      query={courses}
      items={courses.data ?? []}
      keyOf={(course) => course.id}
      renderItem={(course) => <CourseSummary course={course} />}
      empty={<EmptyState icon="school" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
