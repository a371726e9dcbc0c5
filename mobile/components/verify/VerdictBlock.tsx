import type { Outcome } from '@companion/core/checkpoint/outcome';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  StyleSheet,
  View,
  type TextStyle,
} from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fixedColors, fonts, radius, space } from '@/constants/theme';
import { useIsShortScreen } from '@/lib/hooks/verify/useIsShortScreen';
import { detailOf, nextStepOf } from './wording';

const { black, white, valid, invalid, caution } = fixedColors;

const FINAL = {
  valid: { fill: valid, ink: white, icon: 'check-circle' },
  invalid: { fill: invalid, ink: white, icon: 'cancel' },
  wrongPhoto: { fill: invalid, ink: white, icon: 'no-accounts' },
  expired: { fill: caution, ink: black, icon: 'hourglass-bottom' },
  cannotCheck: { fill: caution, ink: black, icon: 'help' },
  damagedPhoto: { fill: caution, ink: black, icon: 'broken-image' },
} as const;
const UNFINISHED = { fill: black, ink: white, icon: 'face' } as const;

/** The largest size at which the heading stays compact on a narrow phone. */
function sizeOf({ length }: string): TextStyle {
  if (length <= 9) return { fontSize: 38, lineHeight: 46 };
  return length <= 12 ? { fontSize: 28, lineHeight: 36 } : { fontSize: 20, lineHeight: 26 };
}

/** A colour, an icon and a word, each enough at arm's length. It has no colour until it is final. */
export function VerdictBlock({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('verify');
  const isShort = useIsShortScreen();
  const { fill, ink, icon } = outcome.isFinal ? FINAL[outcome.heading] : UNFINISHED;
  const word = t(`heading.${outcome.heading}`);
  const detail = detailOf(outcome, t);
  const step = nextStepOf(outcome);
  const stepWords = step && t(`next.${step}`);

  const spoken = [word, detail, stepWords].filter(Boolean).join('. ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <View
      testID="verdict"
      role="alert"
      style={[
        styles.block,
        !isShort && styles.roomy,
        step === 'asking' && styles.provisional,
        { backgroundColor: fill, borderColor: outcome.isFinal ? fill : ink },
      ]}
    >
      <View style={[styles.headline, isShort && styles.inRow]}>
        {step === 'asking' ? (
          <ActivityIndicator
            aria-hidden
            size="large"
            color={ink}
            style={!isShort && styles.spinner}
          />
        ) : (
          <Icon name={icon} size={isShort ? 36 : 56} color={ink} />
        )}
        <Text
          role="heading"
          aria-level={2}
          centered
          maxFontSizeMultiplier={1}
          style={[styles.word, sizeOf(word), { color: ink }]}
        >
          {word}
        </Text>
      </View>
      {detail ? (
        <Text variant={step ? 'caption' : 'strong'} centered style={{ color: ink }}>
          {detail}
        </Text>
      ) : null}
      {stepWords ? (
        <Text variant="strong" centered style={styles.step}>
          {stepWords}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { padding: space.sm, paddingTop: space.xs, borderWidth: 2, borderRadius: radius.frame },
  roomy: { gap: space.xs, paddingTop: space.lg, paddingBottom: space.lg },
  provisional: { borderStyle: 'dashed' },
  headline: { alignItems: 'center', justifyContent: 'center' },
  inRow: { flexDirection: 'row', gap: space.sm },
  spinner: { height: 56 },
  word: { flexShrink: 1, fontFamily: fonts.bold },
  step: { color: caution },
});
