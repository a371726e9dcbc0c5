import { correctionsToShow } from '@companion/core/checkpoint/outcome';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { fixedColors, radius, space } from '@/constants/theme';
import { useTap } from '@/lib/hooks/verify/useCheck';
import { describeCorrection } from '@/lib/services/checkpoint/alerts';
import { useCheckpoint } from '@/lib/stores/checkpoint';

/** About someone checked earlier. White, so that it never passes for the present person's verdict. */
export function CorrectionAlert(): ReactElement | null {
  const { t } = useTranslation('verify');
  const [oldest, ...others] = useCheckpoint(useShallow(correctionsToShow));
  const dismiss = useTap('dismissCorrection');
  const words = oldest && describeCorrection(oldest);

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);

  if (!oldest) return null;
  const color = oldest.ruling === 'valid' ? fixedColors.black : fixedColors.invalid;
  return (
    <View testID="correction" role="alert" style={styles.alert}>
      <Icon name="campaign" size={24} color={color} />
      <Text variant="label" style={[styles.words, { color }]}>
        {words}
        {others.length > 0 && ` ${t('correction.more', { number: others.length })}`}
      </Text>
      <IconButton {...dismiss} icon="close" label={t('correction.dismiss')} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.sm,
    borderRadius: radius.card,
    backgroundColor: fixedColors.white,
  },
  words: { flex: 1, paddingLeft: space.sm, paddingVertical: space.sm },
});
