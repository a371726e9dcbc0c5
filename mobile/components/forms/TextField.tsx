import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '@/components/ui/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur'> & {
    /** Keeps a whole number in the form, or null for none. Other text stays, for the schema to refuse. */
    numeric?: boolean;
  };

function wholeNumber(text: string): number | string | null {
  return /^\s*\d{1,15}\s*$/.test(text) ? Number(text) : text || null;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  optional,
  errorText,
  numeric,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <FieldFrame {...{ label, hint, optional, error, errorText }}>
      <Input
        inputMode={numeric ? 'numeric' : undefined}
        {...input}
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={String(value ?? '')}
        onChangeText={(text) => onChange(numeric ? wholeNumber(text) : text)}
        onBlur={onBlur}
      />
    </FieldFrame>
  );
}
