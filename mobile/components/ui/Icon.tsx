import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import type { Palette } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/useTheme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** One of `fixedColors`, on a surface that never inverts. */
  color?: string;
}

/** Decoration: the control or the words beside it carry the meaning. */
export function Icon({ name, size = 22, tone = 'text', color }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? palette[tone]} />;
}
