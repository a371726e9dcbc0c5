import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/ui/Text';
import { fixedColors } from '@/constants/theme';

interface CardTextProps extends Omit<TextProps, 'tone'> {
  muted?: boolean;
}

/** Text on the card, which is black in both themes. */
export function CardText({ muted, style, ...props }: CardTextProps): ReactElement {
  const color = muted ? fixedColors.mutedOnBlack : fixedColors.white;
  return <Text {...props} style={[{ color }, style]} />;
}
