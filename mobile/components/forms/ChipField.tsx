import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '@/components/ui/ChipGroup';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChipFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: ChipFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <ChipGroup
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
