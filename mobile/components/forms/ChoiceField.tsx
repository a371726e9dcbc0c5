import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Option } from '@/components/ui/ChipGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { space } from '@/constants/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly (Option<string | number> & { description?: string; disabled?: boolean })[];
  /** Check boxes, whose value is an array, in place of radio buttons. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  multiple,
  ...frame
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const chosen: unknown[] = multiple ? (field.value ?? []) : [field.value];
  const toggled = (value: unknown) =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={frame.label}
        style={styles.options}
      >
        {options.map(({ value, ...option }) => (
          <ChoiceRow
            key={value}
            {...option}
            role={multiple ? 'checkbox' : 'radio'}
            checked={chosen.includes(value)}
            onPress={() => field.onChange(multiple ? toggled(value) : value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
