import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useQueue } from '@/lib/hooks/queue/useQueue';
import { stillMatches } from '@/lib/services/reports/queueOrder';
import { useQueueFilters } from '@/lib/stores/queueFilters';
import { itemsOf } from '@/lib/utils/paging';
import { QueueCard } from './QueueCard';
import { QueueFilterBar } from './QueueFilterBar';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation('queue');
  const query = useQueue();
  const { status, type, q } = useQueueFilters();
  const filtered = status !== 'waiting' || type !== undefined || q !== '';

  return (
    <ListPage
      title={t('title')}
      query={query}
      above={<QueueFilterBar />}
      items={itemsOf(query.data).filter((item) => stillMatches(item, status))}
      keyOf={({ id }) => id}
      renderItem={(item) => <QueueCard item={item} />}
      empty={
        filtered ? (
          <EmptyState icon="search-off" title={t('noMatch')} message={t('noMatchHint')} />
        ) : (
          <EmptyState icon="done-all" title={t('empty')} message={t('emptyHint')} />
        )
      }
    />
  );
}
