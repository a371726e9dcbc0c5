import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { PassState } from '@/lib/services/documents/passState';
import { formatDateTime } from '@/lib/utils/dates';

/** When the server last confirmed the document, and what to do if its code will soon stop. */
export function Freshness({ syncedAt, pass }: { syncedAt: string; pass: PassState }): ReactElement {
  const { t } = useTranslation('document');
  const warning = pass.state === 'active' ? pass.warning : null;
  return (
    <Card>
      <ListRow
        icon="update"
        title={t('verifiedAt', { time: formatDateTime(syncedAt) })}
        subtitle={warning ? t(`warning.${warning}.message`) : undefined}
      />
    </Card>
  );
}
