import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors } from '@/constants/theme';

const RADIUS = 170;
const LOOPS = 18;

const PATTERN = Array.from({ length: LOOPS }, (_, index) => {
  const degrees = (180 * index) / LOOPS;
  const x = Math.round(RADIUS * Math.cos((degrees * Math.PI) / 180));
  const y = Math.round(RADIUS * Math.sin((degrees * Math.PI) / 180));
  const arc = `A${RADIUS} ${RADIUS * 0.42} ${degrees} 0 1`;
  return `M${x} ${y}${arc} ${-x} ${-y}${arc} ${x} ${y}`;
}).join('');

/** The fine line pattern of a printed document, in the card's top corner. Decoration only. */
export const Rosette = memo(function Rosette(): ReactElement {
  return (
    <View aria-hidden style={styles.corner}>
      <Svg width={RADIUS} height={RADIUS} viewBox={`${-RADIUS} 0 ${RADIUS} ${RADIUS}`}>
        <Path d={PATTERN} fill="none" stroke={fixedColors.borderOnBlack} strokeWidth={0.6} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, opacity: 0.8, pointerEvents: 'none' },
});
