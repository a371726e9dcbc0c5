import { dottedDate, kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/lib/hooks/useTheme';
import type { DateInputProps } from './dateInputProps';

// The picker works in instants. Pinned to UTC both ways, it never sees the phone's time zone.
const instantOf = (date: IsoDate) => new Date(`${date}T12:00:00Z`);

export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  invalid,
  clearable,
}: DateInputProps): ReactElement {
  const { t, i18n } = useTranslation();
  const input = useInputStyles();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const shown = value ? dottedDate(value) : t('form.chooseDate');
  const start = value || (min ?? max ?? kyivDate(new Date()));

  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: instantOf(start),
    minimumDate: min ? instantOf(min) : undefined,
    maximumDate: max ? instantOf(max) : undefined,
    onChange(event: DateTimePickerEvent, picked?: Date) {
      if (event.type === 'set' && picked) onChange(picked.toISOString().slice(0, 10));
    },
  } as const;

  const toggle = () => {
    // As a component, Android's dialog would jump back to `value` whenever the form redraws.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(picker);
    // iOS reports no press on the day that its calendar opens on, so opening chooses that day.
    if (!open) onChange(start);
    setOpen(!open);
  };
  const clear = () => {
    setOpen(false);
    onChange('');
  };

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${shown}`}
          aria-expanded={open}
          onPress={toggle}
          style={[input.box, styles.row, styles.grow, invalid && input.invalid]}
        >
          <Text tone={value ? 'text' : 'muted'} style={styles.grow}>
            {shown}
          </Text>
          <Icon name="event" />
        </Touchable>
        {clearable && value ? <IconButton icon="close" label={t('clear')} onPress={clear} /> : null}
      </View>
      {open && (
        <DateTimePicker
          {...picker}
          display="inline"
          locale={i18n.language}
          accentColor={palette.primary}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
