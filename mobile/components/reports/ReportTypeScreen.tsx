import { REPORT_TYPES } from '@companion/core/reports/transitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useOwnReports } from '@/lib/hooks/reports/useOwnReports';
import { openEntryOf } from '@/lib/services/reports/entries';
import { TYPE_ICONS } from './appearance';
import { StatusLine } from './StatusLine';

export function ReportTypeScreen(): ReactElement {
  const { t } = useTranslation('reports');
  const entries = useOwnReports().data ?? [];
  return (
    <Page title={t('new')} backTo="/reports">
      <Text tone="muted">{t('chooseType')}</Text>
      {REPORT_TYPES.map((type) => {
        const begun =
          openEntryOf(entries, type)?.entry ??
          entries.find(({ typed, content }) => typed && content.type === type);
        return (
          <Card
            key={type}
            onPress={() => router.push({ pathname: '/reports/new/[type]', params: { type } })}
          >
            <ListRow
              icon={TYPE_ICONS[type]}
              title={t(`type.${type}`)}
              subtitle={t(`typeHint.${type}`)}
              trailing={<Icon name="chevron-right" tone="muted" />}
            />
            {begun && <StatusLine {...begun} />}
          </Card>
        );
      })}
    </Page>
  );
}
