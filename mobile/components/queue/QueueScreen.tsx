import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useIsDesk } from '@/components/ui/TwoPanes';
import { useQueue } from '@/lib/hooks/queue/useQueue';
import { stillMatches } from '@/lib/services/reports/queueOrder';
import { useQueueFilters } from '@/lib/stores/queueFilters';
import { itemsOf } from '@/lib/utils/paging';
import { ExportButton } from './ExportButton';
import { QueueCard, QueueRow } from './QueueCard';
import { QueueChips, QueueSearch } from './QueueFilterBar';

export function QueueList(): ReactElement {
  const { t } = useTranslation('queue');
  const isDesk = useIsDesk();
  const query = useQueue();
  const { status, type, q } = useQueueFilters();
  const filtered = status !== 'waiting' || type !== undefined || q !== '';

  return (
    <ListPage
      title={t('title')}
      query={query}
      dense={isDesk}
      actions={
        <>
          {isDesk && (
            <View style={styles.searchInHeader}>
              <QueueSearch />
            </View>
          )}
          <ExportButton />
        </>
      }
      above={
        <>
          {!isDesk && <QueueSearch />}
          <QueueChips />
        </>
      }
      items={itemsOf(query.data).filter((item) => stillMatches(item, status))}
      keyOf={({ id }) => id}
      renderItem={(item) => (isDesk ? <QueueRow item={item} /> : <QueueCard item={item} />)}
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

/** The queue with no report open. At a desk the list has a pane of its own. */
export function QueueScreen(): ReactElement {
  const { t } = useTranslation('queue');
  if (!useIsDesk()) return <QueueList />;
  return <EmptyState icon="fact-check" title={t('choose')} message={t('chooseHint')} />;
}

const styles = StyleSheet.create({ searchInHeader: { width: 236 } });
