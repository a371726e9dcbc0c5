import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { fixedColors, radius, space } from '@/constants/theme';
import { useRenewal } from '@/lib/stores/renewal';
import { CardText } from './CardText';

interface ReconnectPanelProps {
  height: number;
  onRetry: () => Promise<void>;
}

/** Takes the code's place once the pass has run out. */
export function ReconnectPanel({ height, onRetry }: ReconnectPanelProps): ReactElement {
  const { t } = useTranslation(['document', 'common']);
  const busy = useRenewal(({ underWay }) => underWay);
  return (
    <View role="alert" style={[styles.panel, { minHeight: height }]}>
      <Icon name="cloud-off" size={40} color={fixedColors.white} />
      <CardText variant="title" centered>
        {t('reconnect.title')}
      </CardText>
      <CardText variant="caption" muted centered>
        {t('reconnect.message')}
      </CardText>
      <Button
        variant="solidOnBlack"
        icon="refresh"
        label={t('common:retry')}
        busy={busy}
        onPress={() => void onRetry()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: fixedColors.mutedOnBlack,
    backgroundColor: fixedColors.black,
  },
});
