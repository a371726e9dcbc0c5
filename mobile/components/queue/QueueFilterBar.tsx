import { REPORT_TYPES } from '@companion/core/reports/transitions';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Input, type InputProps } from '@/components/ui/Input';
import { useQueueCounts } from '@/lib/hooks/queue/useQueue';
import { chooseFilters, useQueueFilters, type QueueFilters } from '@/lib/stores/queueFilters';

const SEARCH_PAUSE_MS = 250;
const LONGEST_SEARCH = 100;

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

export function QueueSearch({ style }: Pick<InputProps, 'style'>): ReactElement {
  const { t } = useTranslation('queue');
  const [search, setSearch] = useState(useQueueFilters().q);

  useEffect(() => {
    const pause = setTimeout(() => chooseFilters({ q: search.trim() }), SEARCH_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [search]);

  return (
    <Input
      aria-label={t('search')}
      placeholder={t('search')}
      inputMode="search"
      autoCorrect={false}
      maxLength={LONGEST_SEARCH}
      value={search}
      onChangeText={setSearch}
      style={style}
    />
  );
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
