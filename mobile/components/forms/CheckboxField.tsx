import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FieldFrame, type FieldProps } from './FieldFrame';

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  errorText,
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame error={fieldState.error} errorText={errorText}>
      <ChoiceRow
        role="checkbox"
        label={label}
        description={hint}
        checked={Boolean(field.value)}
        onPress={() => field.onChange(!field.value)}
      />
    </FieldFrame>
  );
}
