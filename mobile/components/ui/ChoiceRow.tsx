import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MARKS = {
  radio: { on: 'radio-button-checked', off: 'radio-button-unchecked' },
  checkbox: { on: 'check-box', off: 'check-box-outline-blank' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof MARKS;
  label: string;
  description?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function ChoiceRow({
  role,
  label,
  description,
  checked,
  disabled,
  onPress,
  children,
}: ChoiceRowProps): ReactElement {
  const styles = useStyles();
  const tone = disabled ? 'muted' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, checked && styles.checked, disabled && styles.disabled]}
    >
      <Icon name={MARKS[role][checked ? 'on' : 'off']} tone={tone} />
      <View style={styles.words}>
        <Text tone={tone}>{label}</Text>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  checked: { borderColor: palette.primary },
  disabled: { backgroundColor: palette.page, borderStyle: 'dashed' },
  words: { flex: 1, gap: space.xs },
}));
