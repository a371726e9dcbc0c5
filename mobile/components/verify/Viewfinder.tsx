import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radius, space } from '@/constants/theme';
import { NightText } from './NightText';

const FRAME = 260;

/** The frame gives way to the words around it. It only guides the hand: the whole picture is read. */
export function Viewfinder({ help }: { help: string | null }): ReactElement {
  return (
    <View style={styles.centre}>
      <View style={styles.frame} />
      {help ? (
        <NightText role="status" variant="strong" centered style={styles.help}>
          {help}
        </NightText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  frame: {
    flexGrow: 1,
    width: FRAME,
    maxHeight: FRAME,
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
