import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, type Palette } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  tone?: keyof Palette;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...props
}: TextProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
