import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextProps } from '@/components/ui/Text';
import { fixedColors, space } from '@/constants/theme';

/** The scanner is black in both themes, so that it neither blinds the guard nor shows where they are. */
export function NightText({ style, ...props }: TextProps): ReactElement {
  return <Text {...props} style={[styles.white, style]} />;
}

interface NightNoteProps {
  icon: IconName;
  text: string;
  /** For what the guard must not overlook. */
  urgent?: boolean;
}

export function NightNote({ icon, text, urgent }: NightNoteProps): ReactElement {
  const color = urgent ? fixedColors.caution : fixedColors.mutedOnBlack;
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Text variant={urgent ? 'label' : 'caption'} style={[styles.words, { color }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  white: { color: fixedColors.white },
  note: { flexDirection: 'row', gap: space.sm },
  words: { flexShrink: 1 },
});
