import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/theme';
import { pressKeys } from './pressKeys';
import { shieldTap } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && pressKeys(role, props.disabled))}
      role={role}
      onPress={(event) => {
        // A choice stays where it is, and may be changed as fast as one likes.
        if (role === 'button' || role === 'link') shieldTap(event);
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
});
