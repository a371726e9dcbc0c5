import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { fixedColors, space } from '@/constants/theme';
import { useClock } from '@/lib/hooks/useClock';
import { resetClock } from '@/lib/services/clock';
import { formatDateTime } from '@/lib/utils/dates';

interface TimeInUseProps {
  onBlack?: boolean;
  onReset?: () => void;
}

/** The time that the app goes by, and the way out when that is wrong and there is no network. */
export function TimeInUse({ onBlack, onReset }: TimeInUseProps): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const { time } = useClock();
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    void resetClock();
    onReset?.();
  }

  return (
    <View style={styles.block}>
      <Text variant="caption" style={onBlack && styles.onBlack}>
        {t('clock.inUse', { time: formatDateTime(time) })}
      </Text>
      <Button
        variant={onBlack ? 'outlineOnBlack' : 'outline'}
        icon="schedule"
        label={t('clock.isRight')}
        onPress={() => setAsking(true)}
      />
      {/* Not `askToConfirm`: iOS cannot present the root's dialog over the scanner's modal. */}
      {asking && (
        <Dialog
          title={t('clock.confirmTitle', { time: formatDateTime(new Date()) })}
          onDismiss={() => setAsking(false)}
        >
          <Text>{t('clock.confirmMessage')}</Text>
          <Button label={t('clock.confirm')} onPress={confirm} />
          <Button variant="outline" label={t('common:cancel')} onPress={() => setAsking(false)} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.sm },
  onBlack: { color: fixedColors.white },
});
