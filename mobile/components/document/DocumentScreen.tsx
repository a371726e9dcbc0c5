import type { DocumentKind } from '@companion/core/pass/types';
import { router, useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { MissingData } from '@/components/ui/QueryStates';
import { useDocumentRefresh } from '@/lib/hooks/documents/useDocumentRefresh';
import { useDocumentSlot, useHasUsableDefenderId } from '@/lib/hooks/documents/useDocuments';
import { useOnShow } from '@/lib/hooks/documents/useOnShow';
import { blockCapture } from '@/lib/device/display';
import { useRenewal } from '@/lib/stores/renewal';
import { MAX_PAGE_WIDTH } from './cardLayout';
import { HeldDocument } from './HeldDocument';

export function DocumentScreen({ kind }: { kind: DocumentKind }): ReactElement {
  const { t } = useTranslation(['document', 'common']);
  const { held, unsaved } = useDocumentSlot(kind);
  const error = useRenewal((renewal) => renewal.error);
  const offersDefenderId = useHasUsableDefenderId() && kind === 'document';
  const onShow = useOnShow();
  const refresh = useDocumentRefresh(kind, onShow);
  // By focus alone: the app switcher takes its picture just as the app leaves the foreground.
  useFocusEffect(blockCapture);

  const query = { data: undefined, dataUpdatedAt: 0, error, refetch: refresh };
  return (
    <Page
      title={t(`${kind}.title`)}
      leading={kind === 'document' ? 'menu' : 'back'}
      actions={
        <IconButton icon="refresh" label={t('common:refresh')} onPress={() => void refresh()} />
      }
      onRefresh={refresh}
      contentStyle={styles.content}
    >
      {held && <HeldDocument {...{ kind, held, onShow, unsaved, refresh }} />}
      {held === undefined && <MissingData query={query} />}
      {held === null && (
        <EmptyState
          icon="badge"
          title={t(`${kind}.none`)}
          message={t(offersDefenderId ? 'useDefenderId' : 'askUnit')}
        />
      )}
      {offersDefenderId && (
        <Card onPress={() => router.push('/defender-id')}>
          <ListRow
            icon="shield"
            title={t('defenderId.title')}
            subtitle={t('defenderId.about')}
            trailing={<Icon name="chevron-right" tone="muted" />}
          />
        </Card>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: MAX_PAGE_WIDTH, alignSelf: 'center' },
});
