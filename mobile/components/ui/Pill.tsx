import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const INK = { quiet: 'text', outline: 'primary', solid: 'onPrimary', danger: 'danger' } as const;

export interface PillProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof INK;
}

/** A status or a tag. It is not a control. */
export function Pill({ label, icon, variant = 'quiet' }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pill, styles[variant]]}>
      {icon && <Icon name={icon} size={15} tone={INK[variant]} />}
      <Text variant="label" tone={INK[variant]} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  quiet: { backgroundColor: palette.borderLight, borderColor: palette.borderLight },
  outline: { borderColor: palette.primary },
  solid: { backgroundColor: palette.primary, borderColor: palette.primary },
  danger: { borderColor: palette.danger },
}));
