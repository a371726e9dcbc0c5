import type { ReportEvent } from '@companion/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { formatWithZone } from '@/lib/utils/formatWithZone';
import { ORDER_ICON, STAGE_LOOKS } from './appearance';
import { useWording } from './wording';

interface StepProps {
  event: ReportEvent;
  earlier: ReportEvent | undefined;
  last: boolean;
}

function Step({ event, earlier, last }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const words = useWording();
  const { fromStatus, toStatus, movedToUnit, order, actorName, at } = event;
  const comment = order ? Object.values(words.order(order)).join('\n') : event.comment;

  function heading(): [IconName, string] {
    if (movedToUnit) return ['swap-horiz', t('trail.moved', { unit: movedToUnit })];
    if (order) return [ORDER_ICON, t(earlier?.order ? 'trail.orderMended' : 'trail.ordered')];
    const resubmitted = fromStatus === 'returned' && toStatus === 'submitted';
    return [
      STAGE_LOOKS[toStatus].icon,
      t(resubmitted ? 'trail.resubmitted' : `status.${toStatus}`),
    ];
  }
  const [icon, title] = heading();

  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, last && styles.currentDot]}>
          <Icon name={icon} size={15} tone={last ? 'onPrimary' : 'muted'} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted">
          {[formatWithZone(at), actorName].filter(Boolean).join(' · ')}
        </Text>
        {comment ? (
          <Text selectable style={styles.comment}>
            {comment}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

export function StatusTrail({ events }: { events: ReportEvent[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (events.length === 0) return null;
  return (
    <Section title={t('trail.title')}>
      <Card>
        <View role="list" aria-label={t('trail.title')}>
          {events.map((event, index) => (
            <Step
              key={index}
              event={event}
              earlier={events[index - 1]}
              last={index === events.length - 1}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = makeStyles((palette) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: { padding: 5, borderRadius: radius.pill, backgroundColor: palette.borderLight },
  currentDot: { backgroundColor: palette.primary },
  line: { flex: 1, width: 2, backgroundColor: palette.borderLight },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.lg },
  comment: {
    marginTop: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
}));
