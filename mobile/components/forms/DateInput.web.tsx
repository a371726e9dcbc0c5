import type { ReactElement } from 'react';
import { fonts, radius, size, space } from '@/constants/theme';
import { usePalette, useScheme } from '@/lib/hooks/useTheme';
import type { DateInputProps } from './dateInputProps';

/** The browser's own date field, whose value is already a calendar date. */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateInputProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: size.control,
        paddingInline: space.md,
        border: `1.5px solid ${invalid ? palette.danger : palette.border}`,
        borderRadius: radius.control,
        background: palette.card,
        color: palette.text,
        colorScheme: useScheme(),
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}
