import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputProps';
import { FieldFrame, type FieldProps } from './FieldFrame';

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Pick<DateInputProps, 'min' | 'max'>;

/** Keeps a calendar date in the form as `YYYY-MM-DD`, or '' while there is none. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  min,
  max,
  ...frame
}: DateFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <DateInput
        label={frame.label}
        value={field.value ?? ''}
        onChange={field.onChange}
        min={min}
        max={max}
        invalid={fieldState.invalid}
        clearable={frame.optional}
      />
    </FieldFrame>
  );
}
