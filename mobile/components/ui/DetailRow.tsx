import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A named value, one above the other, so that neither is cut on a narrow screen. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
