import { REPORT_TYPES } from '@companion/core/reports/transitions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SearchInput } from '@/components/ui/SearchInput';
import { useQueueCounts } from '@/lib/hooks/queue/useQueue';
import { chooseFilters, useQueueFilters, type QueueFilters } from '@/lib/stores/queueFilters';

const STATUSES: readonly QueueFilters['status'][] = [
  'all',
  'waiting',
  'awaitingOrder',
  'overdue',
  'submitted',
  'inReview',
  'returned',
  'approved',
  'rejected',
  'withdrawn',
];

const counted = (label: string, count: number | undefined) =>
  count === undefined ? label : `${label} · ${count}`;

const searchFor = (q: string): void => chooseFilters({ q });

export function QueueSearch(): ReactElement {
  const { t } = useTranslation('queue');
  return <SearchInput label={t('search')} initial={useQueueFilters().q} onSearch={searchFor} />;
}

export function QueueChips(): ReactElement {
  const { t } = useTranslation('queue');
  const { status, type } = useQueueFilters();
  const counts = useQueueCounts();
  const byStatus: Partial<Record<QueueFilters['status'], number>> = counts?.byStatus ?? {};
  // The server counts types among all waiting reports, which would mislead under another filter.
  const byType = status === 'waiting' ? counts?.byType : undefined;

  return (
    <View>
      <ChipGroup
        scrolls
        label={t('statusFilter')}
        value={status}
        onChange={(chosen) => chooseFilters({ status: chosen })}
        options={STATUSES.map((value) => ({
          value,
          label: counted(t(`status.${value}`), byStatus[value]),
        }))}
      />
      <ChipGroup
        scrolls
        label={t('typeFilter')}
        value={type}
        onChange={(chosen) => chooseFilters({ type: chosen })}
        options={[
          { value: undefined, label: t('allTypes') },
          ...REPORT_TYPES.map((value) => ({
            value,
            label: counted(t(`type.${value}`), byType?.[value]),
          })),
        ]}
      />
    </View>
  );
}
