import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { fonts, radius, size, space } from '@/constants/theme';
import { usePalette, useScheme } from '@/lib/hooks/useTheme';
import { useLanguage } from '@/lib/stores/preferences';
import type { DateInputProps } from './dateInputProps';

const LOCALES = { uk: 'uk', en: 'en-GB' };

/**
 * The browser's own date field, whose value is already a calendar date. It orders day and month as
 * the browser likes, so the date is repeated in words.
 */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
}: DateInputProps): ReactElement {
  const palette = usePalette();
  const locale = LOCALES[useLanguage()];
  const inWords =
    value && new Date(value).toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return (
    <>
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
      {inWords ? <Text variant="label">{inWords}</Text> : null}
    </>
  );
}
