import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { fixedColors, radius, space } from '@/constants/theme';
import { makeStyles, usePalette } from '@/lib/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ICONS = { info: 'info-outline', warning: 'warning-amber', danger: 'error-outline' } as const;

interface BannerProps {
  variant?: keyof typeof ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons under the text. On the red banner, use their `…OnBlack` variants. */
  children?: ReactNode;
}

export function Banner({
  variant = 'info',
  icon,
  title,
  message,
  children,
}: BannerProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = variant === 'danger' ? fixedColors.white : palette.text;
  return (
    <View role={variant === 'info' ? 'status' : 'alert'} style={[styles.banner, styles[variant]]}>
      <View style={styles.row}>
        <Icon name={icon ?? ICONS[variant]} size={20} color={color} />
        <View style={styles.words}>
          {title ? (
            <Text variant="strong" style={{ color }}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" style={{ color }}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  banner: { gap: space.md, padding: space.md, borderRadius: radius.card },
  row: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  info: { backgroundColor: palette.borderLight },
  warning: { backgroundColor: palette.card, borderWidth: 1.5, borderColor: palette.primary },
  danger: { backgroundColor: fixedColors.invalid },
}));
