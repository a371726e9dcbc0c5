import type { Report } from '@companion/core/api/reports';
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
import type { Standing } from '@/lib/services/reports/entries';
import { formatDay } from '@/lib/utils/dates';
import { STANDING_LOOKS } from './appearance';
import { useWording } from './wording';

interface StatusLineProps {
  standing: Standing;
  changedAt: string;
  report?: Pick<Report, 'status' | 'dueOn'>;
}

/** The status pill, with the due date while a reviewer has the report and the last change otherwise. */
export function StatusLine({ standing, changedAt, report }: StatusLineProps): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const dueOn = report && isWaiting(report.status) ? report.dueOn : null;
  const overdue = report !== undefined && isOverdue(report, kyivDate(now()));
  return (
    <View style={styles.line}>
      <Pill label={words.standing(standing)} {...STANDING_LOOKS[standing]} />
      <Text variant={overdue ? 'label' : 'caption'} tone={overdue ? 'danger' : 'muted'}>
        {dueOn
          ? t(overdue ? 'overdueSince' : 'dueOn', { date: dottedDate(dueOn) })
          : formatDay(changedAt)}
      </Text>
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
