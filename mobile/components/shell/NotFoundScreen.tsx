import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  return (
    <Page title={t('common:appName')} leading="none">
      <EmptyState icon="explore-off" title={t('notFound.title')} message={t('notFound.message')}>
        <Button label={t('notFound.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
