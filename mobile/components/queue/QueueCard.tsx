import type { QueueItem } from '@companion/core/api/reports';
import { awaitsOrder } from '@companion/core/reports/actions';
import { isWaiting } from '@companion/core/reports/transitions';
import { usePathname } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TYPE_ICONS } from '@/components/reports/appearance';
import { PersonRow } from '@/components/reports/PersonRow';
import { StatusLine, StatusNote, StatusPill } from '@/components/reports/StatusLine';
import { useWording } from '@/components/reports/wording';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenItem } from '@/components/ui/TwoPanes';
import { space, type Palette } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';

interface ItemProps {
  item: QueueItem;
}

function stripeOf(item: QueueItem): keyof Palette {
  if (item.overdue) return 'danger';
  return isWaiting(item.status) || awaitsOrder(item) ? 'primary' : 'border';
}

function useSubject({ type, term, requestedUnit, resubmitted }: QueueItem): string {
  const { t } = useTranslation(['reports', 'queue']);
  const words = useWording();
  const parts = [
    term ? words.term(term) : t(`type.${type}`),
    requestedUnit?.code,
    resubmitted && t('queue:resubmitted'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export const QueueCard = memo(function QueueCard({ item }: ItemProps): ReactElement {
  const styles = useStyles();
  const open = useOpenItem();
  const subject = useSubject(item);
  return (
    <Card stripe={stripeOf(item)} style={styles.card} onPress={() => open(`/queue/${item.id}`)}>
      <PersonRow person={item.member} trailing={<Icon name="chevron-right" tone="muted" />} />
      <View style={styles.line}>
        <Icon name={TYPE_ICONS[item.type]} size={18} />
        <Text variant="caption" style={styles.words}>
          {subject}
        </Text>
        <Text variant="caption" tone="muted">
          {item.registerNumber}
        </Text>
      </View>
      <StatusLine stage={item.status} changedAt={item.updatedAt} report={item} />
    </Card>
  );
});

/** The card at a desk: two short lines, since the open report beside it has the rest. */
export const QueueRow = memo(function QueueRow({ item }: ItemProps): ReactElement {
  const styles = useStyles();
  const open = useOpenItem();
  const subject = useSubject(item);
  const path = `/queue/${item.id}` as const;
  const isOpen = usePathname() === path;
  return (
    <Card
      stripe={stripeOf(item)}
      aria-current={isOpen}
      style={[styles.row, isOpen && styles.openRow]}
      onPress={() => open(path)}
    >
      <Icon name={TYPE_ICONS[item.type]} size={18} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="label" style={styles.words}>
            {item.member.fullName}
          </Text>
          <Text variant="caption">{item.registerNumber}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" tone="muted" style={styles.words}>
            {subject}
          </Text>
          <StatusNote changedAt={item.updatedAt} report={item} />
        </View>
      </View>
      <View style={styles.status}>
        <StatusPill stage={item.status} />
      </View>
    </Card>
  );
});

const useStyles = makeStyles((palette) => ({
  card: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
  },
  openRow: {
    borderColor: palette.primary,
    outlineColor: palette.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  status: { minWidth: 124, flexDirection: 'row', justifyContent: 'flex-end' },
}));
