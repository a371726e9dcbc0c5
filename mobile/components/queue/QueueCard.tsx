import type { QueueItem } from '@companion/core/api/reports';
import { isWaiting } from '@companion/core/reports/transitions';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TYPE_ICONS } from '@/components/reports/appearance';
import { PersonRow } from '@/components/reports/PersonRow';
import { StatusLine } from '@/components/reports/StatusLine';
import { useWording } from '@/components/reports/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export const QueueCard = memo(function QueueCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['reports', 'queue']);
  const words = useWording();
  const { id, type, status, term, requestedUnit, resubmitted, overdue } = item;
  const subject = [
    term ? words.term(term) : t(`type.${type}`),
    requestedUnit?.code,
    resubmitted && t('queue:resubmitted'),
  ];
  const waitingStripe = overdue ? 'danger' : 'primary';

  return (
    <Card
      stripe={isWaiting(status) ? waitingStripe : 'border'}
      style={styles.card}
      onPress={() => router.push({ pathname: '/queue/[id]', params: { id } })}
    >
      <PersonRow person={item.member} trailing={<Icon name="chevron-right" tone="muted" />} />
      <View style={styles.subject}>
        <Icon name={TYPE_ICONS[type]} size={18} />
        <Text variant="caption" style={styles.words}>
          {subject.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <StatusLine standing={status} changedAt={item.updatedAt} report={item} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm },
  subject: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
});
