import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors, fonts, radius, space } from '@/constants/theme';
import { standingOf } from '@/lib/services/checkpoint/judging';
import type { Check } from '@/lib/stores/checkpoint';

const { black, white, valid, invalid, caution } = fixedColors;

const LOOKS = {
  valid: { fill: valid, ink: white, icon: 'check-circle' },
  invalid: { fill: invalid, ink: white, icon: 'cancel' },
  expired: { fill: caution, ink: black, icon: 'hourglass-bottom' },
  cannotCheck: { fill: caution, ink: black, icon: 'help' },
} as const;

const SMALL_SCREEN = 700;
const LONG_WORD = 9;

/** A colour, an icon and a word, each enough by itself at arm's length. */
export function VerdictBlock({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation('verify');
  const isSmall = useWindowDimensions().height < SMALL_SCREEN;
  const standing = standingOf(check);
  const { fill, ink, icon } = LOOKS[standing];
  const word = t(`standing.${standing}`);
  const detail = check.reason
    ? t(`cause.${check.reason}`)
    : t(`holder.${check.claims?.kind ?? 'document'}`);

  useEffect(() => AccessibilityInfo.announceForAccessibility(`${word}. ${detail}`), [word, detail]);

  return (
    <View
      testID="verdict"
      role="alert"
      style={[styles.block, !isSmall && styles.roomy, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={isSmall ? 40 : 72} color={ink} />
      <Text
        role="heading"
        aria-level={2}
        centered
        maxFontSizeMultiplier={1}
        style={[styles.word, word.length > LONG_WORD && styles.longWord, { color: ink }]}
      >
        {word}
      </Text>
      <Text variant="strong" centered style={{ color: ink }}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', padding: space.sm, borderRadius: radius.frame },
  roomy: { gap: space.xs, paddingVertical: space.xl },
  word: { fontFamily: fonts.bold, fontSize: 42, lineHeight: 48 },
  longWord: { fontSize: 31, lineHeight: 37 },
});
