import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ReportEntry } from '@/lib/services/reports/entries';
import { TYPE_ICONS } from './appearance';
import { StatusLine } from './StatusLine';
import { useWording } from './wording';

export function ReportCard({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const { id, stage, content, report, outgoing, typed } = entry;
  const subject = words.field('termId', content) ?? words.field('targetUnitCode', content);
  const ownWords = stage === 'kept' ? content.payload.reason || content.payload.note : undefined;
  const remark = outgoing
    ? outgoing.refusal && words.refusal(outgoing.refusal)
    : (report?.comment ?? ownWords);

  return (
    <Card
      stripe={stage === 'notSent' ? 'danger' : stage === 'returned' ? 'primary' : undefined}
      onPress={() => router.push({ pathname: '/reports/[id]', params: { id } })}
    >
      <ListRow
        icon={TYPE_ICONS[content.type]}
        title={t(`type.${content.type}`)}
        subtitle={subject ?? undefined}
        trailing={<Icon name="chevron-right" tone="muted" />}
      />
      {remark ? (
        <Text variant="caption" numberOfLines={2}>
          {remark}
        </Text>
      ) : null}
      {typed && stage !== 'kept' && <Text variant="label">{t('kept.changes')}</Text>}
      <StatusLine {...entry} />
    </Card>
  );
}
