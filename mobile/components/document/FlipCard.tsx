import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet } from 'react-native';
import { fixedColors, radius, space } from '@/constants/theme';
import { useCardLayout } from './cardLayout';
import { Rosette } from './Rosette';

type Face = (flip: () => void) => ReactNode;

const QUARTER_TURN_MS = 130;

/** A black card with two faces. Only the one that shows is mounted, so a reader never finds both. */
export function FlipCard({ front, back }: { front: Face; back: Face }): ReactElement {
  const { padding } = useCardLayout();
  const [showsBack, setShowsBack] = useState(false);
  const [turn] = useState(() => new Animated.Value(0));
  // Whoever comes back to this screen wants the code.
  useFocusEffect(useCallback(() => () => setShowsBack(false), []));

  const turnTo = (toValue: number, easing: (progress: number) => number) =>
    Animated.timing(turn, {
      toValue,
      easing,
      duration: QUARTER_TURN_MS,
      useNativeDriver: Platform.OS !== 'web',
    });

  const flip = async () => {
    if (await AccessibilityInfo.isReduceMotionEnabled()) return setShowsBack(!showsBack);
    turnTo(1, Easing.in(Easing.quad)).start(({ finished }) => {
      if (!finished) return;
      setShowsBack(!showsBack);
      turn.setValue(-1);
      turnTo(0, Easing.out(Easing.quad)).start();
    });
  };

  const rotateY = turn.interpolate({ inputRange: [-1, 1], outputRange: ['-90deg', '90deg'] });
  return (
    <Animated.View
      testID="document-card"
      style={[styles.card, { padding, transform: [{ perspective: 1200 }, { rotateY }] }]}
    >
      <Rosette />
      {(showsBack ? back : front)(() => void flip())}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    overflow: 'hidden',
    borderRadius: radius.frame + space.xs,
    borderWidth: 1,
    borderColor: fixedColors.borderOnBlack,
    backgroundColor: fixedColors.black,
  },
});
