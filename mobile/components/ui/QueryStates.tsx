import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { errorMessage, errorStatus } from '@/lib/api/errors';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { usePalette } from '@/lib/hooks/useTheme';
import { useConnection } from '@/lib/stores/connection';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Stands in for content that has not arrived: a spinner, or the reason and a retry. */
export function MissingData({ query }: { query: PageQuery }): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Spinner />;
  if (errorStatus(query.error) === 404)
    return (
      <EmptyState icon="search-off" title={errorMessage(query.error)} message={t('goneHint')} />
    );
  return (
    <EmptyState icon="cloud-off" title={t('loadFailed')} message={errorMessage(query.error)}>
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
  const online = useConnection((connection) => connection.online);
  if (query?.data === undefined || !query.error) return null;
  return <Banner icon="cloud-off" message={t(online ? 'showingSaved' : 'offlineSaved')} />;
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
