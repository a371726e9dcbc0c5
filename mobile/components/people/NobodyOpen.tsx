import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** The second pane at a desk, until someone is chosen. */
export function NobodyOpen(): ReactElement {
  const { t } = useTranslation('people');
  return <EmptyState icon="person-search" title={t('choose')} message={t('chooseHint')} />;
}
