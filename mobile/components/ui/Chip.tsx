import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, role = 'radio' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" tone={selected ? 'onPrimary' : 'primary'} centered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.primary,
  },
  selected: { backgroundColor: palette.primary },
}));
