import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';

export function LinkField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
      placeholder="https://"
    />
  );
}
