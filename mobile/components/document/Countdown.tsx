import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { fixedColors, space } from '@/constants/theme';
import { CardText } from './CardText';

const SIZE = 28;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 12, fill: 'none', strokeWidth: 3 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** It moves, which also tells a checkpoint that this is no screenshot. */
export function Countdown({ secondsLeft }: { secondsLeft: number }): ReactElement {
  const { t } = useTranslation('document');
  return (
    <View accessible role="timer" style={styles.countdown}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={fixedColors.borderOnBlack} />
          <Circle
            {...RING}
            stroke={fixedColors.white}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * secondsLeft) / 60, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      <View>
        <CardText variant="caption" muted style={styles.label}>
          {t('newCodeIn')}
        </CardText>
        <CardText variant="strong" style={styles.digits}>
          {t('seconds', { seconds: secondsLeft })}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ring: { transform: [{ rotate: '-90deg' }] },
  label: { fontSize: 11, lineHeight: 14 },
  digits: { fontVariant: ['tabular-nums'] },
});
