import type { Report } from '@companion/core/api/reports';
import { awaitsOrder } from '@companion/core/reports/actions';
import { isOverdue } from '@companion/core/reports/dueDates';
import { isWaiting } from '@companion/core/reports/transitions';
import { dottedDate, kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { now } from '@/lib/services/clock';
import type { Stage } from '@/lib/services/reports/entries';
import { formatDay } from '@/lib/utils/dates';
import { STAGE_LOOKS } from './appearance';
import { useWording } from './wording';

interface StatusLineProps {
  stage: Stage;
  changedAt?: string;
  report?: Pick<Report, 'type' | 'status' | 'dueOn' | 'order'>;
}

export function StatusPill({ stage }: Pick<StatusLineProps, 'stage'>): ReactElement {
  return <Pill label={useWording().stage(stage)} {...STAGE_LOOKS[stage]} />;
}

/** What the report waits for, or else the day of its last change. */
export function StatusNote({ changedAt, report }: Omit<StatusLineProps, 'stage'>): ReactElement {
  const { t } = useTranslation('reports');
  const overdue = report !== undefined && isOverdue(report, kyivDate(now()));

  function note(): string {
    if (report && awaitsOrder(report)) return t('order.awaited');
    if (!report?.dueOn || !isWaiting(report.status)) return changedAt ? formatDay(changedAt) : '';
    return t(overdue ? 'overdueSince' : 'dueOn', { date: dottedDate(report.dueOn) });
  }

  return (
    <Text variant={overdue ? 'label' : 'caption'} tone={overdue ? 'danger' : 'muted'}>
      {note()}
    </Text>
  );
}

export function StatusLine({ stage, changedAt, report }: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <StatusPill stage={stage} />
      <StatusNote changedAt={changedAt} report={report} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
