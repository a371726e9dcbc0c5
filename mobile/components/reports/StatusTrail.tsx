import type { ReportEvent } from '@companion/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { formatDateTime } from '@/lib/utils/dates';
import { STANDING_LOOKS } from './appearance';

function Step({ event, last }: { event: ReportEvent; last: boolean }): ReactElement {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { fromStatus, toStatus, movedToUnit, actorName, comment, at } = event;
  const resubmitted = fromStatus === 'returned' && toStatus === 'submitted';
  const status = t(resubmitted ? 'trail.resubmitted' : `status.${toStatus}`);

  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.dot, last && styles.currentDot]}>
          <Icon
            name={movedToUnit ? 'swap-horiz' : STANDING_LOOKS[toStatus].icon}
            size={15}
            tone={last ? 'onPrimary' : 'muted'}
          />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="strong">
          {movedToUnit ? t('trail.moved', { unit: movedToUnit }) : status}
        </Text>
        <Text variant="caption" tone="muted">
          {[formatDateTime(at), actorName].filter(Boolean).join(' · ')}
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
            <Step key={index} event={event} last={index === events.length - 1} />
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
