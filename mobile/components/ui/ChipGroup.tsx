import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls to the page's edges, for a filter above a list. */
  scrolls?: boolean;
}

/** One choice among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: ChipGroupProps<Value>): ReactElement {
  // A wide window usually means a mouse, which cannot swipe.
  const oneLine = useWindowDimensions().width < size.column && scrolls;
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, oneLine ? styles.inset : styles.wrap]}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!oneLine) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.bleed}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: space.lg },
  bleed: { flexGrow: 0, marginHorizontal: -space.lg },
});
