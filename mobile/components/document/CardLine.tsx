import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { fixedColors, radius, space } from '@/constants/theme';
import { MAX_FRONT_FONT_SCALE } from './cardLayout';
import { CardText } from './CardText';

interface CardLineProps {
  icon: IconName;
  text: string;
  /** Black on white, so that it stands out from the card. */
  warns?: boolean;
}

/** A short fact or warning on a black card. */
export function CardLine({ icon, text, warns }: CardLineProps): ReactElement {
  const color = warns ? fixedColors.black : fixedColors.mutedOnBlack;
  return (
    <View style={[styles.line, warns && styles.warning]}>
      <Icon name={icon} size={16} color={color} />
      <CardText
        variant={warns ? 'label' : 'caption'}
        maxFontSizeMultiplier={MAX_FRONT_FONT_SCALE}
        style={[styles.text, { color }]}
      >
        {text}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1, fontSize: 12, lineHeight: 16 },
  warning: {
    paddingVertical: 3,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    backgroundColor: fixedColors.white,
  },
});
