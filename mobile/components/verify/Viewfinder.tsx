import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radius, space } from '@/constants/theme';
import { NightText } from './NightText';

const FRAME = 260;

export function Viewfinder({ help }: { help: string }): ReactElement {
  return (
    <View style={styles.centre}>
      <View style={styles.frame} />
      <NightText role="status" variant="strong" centered style={styles.help}>
        {help}
      </NightText>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  frame: {
    width: FRAME,
    height: FRAME,
    borderWidth: 3,
    borderColor: fixedColors.white,
    borderRadius: radius.frame,
  },
  help: {
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: fixedColors.black,
  },
});
