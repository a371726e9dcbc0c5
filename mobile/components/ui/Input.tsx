import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { fonts, radius, size, space } from '@/constants/theme';
import { makeStyles, usePalette } from '@/lib/hooks/useTheme';

export interface InputProps extends TextInputProps {
  'aria-label': string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box. In a form, use `TextField`, which adds the label and the error. */
export function Input({ invalid, style, onFocus, onBlur, ...props }: InputProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      {...props}
      aria-invalid={invalid}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
}

export const useInputStyles = makeStyles((palette) => ({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // Under 16, Safari zooms the page when the field takes focus.
  text: { fontFamily: fonts.regular, fontSize: 16, color: palette.text },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: palette.primary },
  invalid: { borderColor: palette.danger },
}));
