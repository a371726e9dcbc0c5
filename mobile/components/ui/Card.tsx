import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, type Palette } from '@/constants/theme';
import { makeStyles, usePalette } from '@/lib/hooks/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one control; it may then hold no other. */
  onPress?: () => void;
  /** The colour of a stripe down the left side. */
  stripe?: keyof Palette;
}

export function Card({ onPress, stripe, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    stripe && { borderLeftWidth: 4, borderLeftColor: palette[stripe] },
    style,
  ];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    gap: space.md,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
