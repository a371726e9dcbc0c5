import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useStatistics } from '@/lib/hooks/content/useStatistics';
import { StatisticsCard } from './StatisticsCard';

export function StatisticsScreen(): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'statistics' });
  return (
    <Page title={t('title')} query={useStatistics()}>
      {(series) =>
        series ? (
          <StatisticsCard series={series} />
        ) : (
          <EmptyState icon="bar-chart" title={t('empty')} message={t('emptyHint')} />
        )
      }
    </Page>
  );
}
