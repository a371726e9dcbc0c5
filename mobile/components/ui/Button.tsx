import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { fixedColors, radius, size, space, type Palette } from '@/constants/theme';
import { usePalette } from '@/lib/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const solid = (fill: string, ink: string) => ({ fill, ink, edge: fill });
const outline = (ink: string) => ({ fill: 'transparent', ink, edge: ink });

const VARIANTS = {
  solid: (palette: Palette) => solid(palette.primary, palette.onPrimary),
  outline: (palette: Palette) => outline(palette.primary),
  plain: (palette: Palette) => solid('transparent', palette.primary),
  danger: (palette: Palette) => solid(palette.danger, palette.onDanger),
  dangerOutline: (palette: Palette) => outline(palette.danger),
  solidOnBlack: () => solid(fixedColors.white, fixedColors.black),
  outlineOnBlack: () => outline(fixedColors.white),
};

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'solid',
  icon,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { fill, ink, edge } = VARIANTS[variant](usePalette());
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" centered style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1.5,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
