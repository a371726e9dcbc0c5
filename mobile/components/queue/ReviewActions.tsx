import type { Report } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import { isWaiting } from '@companion/core/reports/transitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ORDER_ICON } from '@/components/reports/appearance';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import { feedback } from '@/lib/services/feedback';
import { Decisions } from './Decisions';
import { OrderDialog } from './OrderDialog';

export function showNext(id: string): void {
  feedback.dismiss();
  router.replace({ pathname: '/queue/[id]', params: { id, passing: 'true' } });
}

interface ReviewActionsProps {
  report: Report;
  passing: boolean;
  nextId: string | undefined;
}

export function ReviewActions({ report, passing, nextId }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation('queue');
  const [recording, setRecording] = useState(false);
  const { contract, review, order } = report;

  return (
    <>
      <Decisions report={report} passing={passing} />
      {!isWaiting(report.status) && (
        <View style={styles.buttons}>
          {may('reviewer', 'recordOrder', report) && (
            <Button
              variant="outline"
              icon={ORDER_ICON}
              label={t(order ? 'order.mend' : 'order.record')}
              style={styles.button}
              onPress={() => setRecording(true)}
            />
          )}
          {nextId ? (
            <Button
              icon="arrow-forward"
              label={t('next')}
              style={styles.button}
              onPress={() => showNext(nextId)}
            />
          ) : (
            <Button
              variant="outline"
              label={t('backToQueue')}
              style={styles.button}
              onPress={() => router.dismissTo('/queue')}
            />
          )}
        </View>
      )}
      {recording && contract && review && (
        <OrderDialog
          report={report}
          contract={contract}
          member={review.member}
          onClose={() => setRecording(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexBasis: 220 },
});
