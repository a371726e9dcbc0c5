import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps
  extends TouchableProps, Pick<ComponentProps<typeof Icon>, 'tone' | 'color'> {
  icon: IconName;
  label: string;
}

export function IconButton({
  icon,
  label,
  tone,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
