import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { errorMessage, errorStatus } from '@/lib/api/errors';
import { usePalette } from '@/lib/hooks/useTheme';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** The part of a TanStack Query result that a page reads. */
export interface PageQuery<Data = unknown> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Stands in for content that has not arrived: a spinner, or the reason and a retry. */
export function MissingData({ query }: { query: PageQuery }): ReactElement {
  const { t } = useTranslation();
  if (!query.error && !query.isPaused) return <Spinner />;
  if (errorStatus(query.error) === 404)
    return (
      <EmptyState icon="search-off" title={errorMessage(query.error)} message={t('goneHint')} />
    );
  return (
    <EmptyState
      icon="cloud-off"
      title={t('loadFailed')}
      message={query.error ? errorMessage(query.error) : t('offlineEmpty')}
    >
      <Button
        variant="outline"
        icon="refresh"
        label={t('retry')}
        onPress={() => void query.refetch()}
      />
    </EmptyState>
  );
}

/** Says so when what is on the page could not be refreshed. */
export function StaleNotice({ query }: { query?: PageQuery }): ReactElement | null {
  const { t } = useTranslation();
  if (query?.data === undefined || (!query.error && !query.isPaused)) return null;
  return <Banner icon="cloud-off" message={t(query.isPaused ? 'offlineSaved' : 'showingSaved')} />;
}

/** Spins for the user's own pull only, not for refreshes in the background. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { primary } = usePalette();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;
  const onRefresh = () => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return <RefreshControl refreshing={pulled} onRefresh={onRefresh} tintColor={primary} />;
}
