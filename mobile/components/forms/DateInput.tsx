import { dottedDate, kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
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

// The picker works in instants. Pinned to UTC both ways, iOS's never sees the phone's time zone.
const UTC = {
  timeZoneName: 'UTC',
  instantOf: (date: IsoDate) => new Date(`${date}T12:00:00Z`),
  dateOf: (instant: Date) => instant.toISOString().slice(0, 10),
};
// Android's reads its limits in the phone's zone whatever it is told, and would be a day out.
const PHONE_ZONE = {
  timeZoneName: undefined,
  instantOf: (date: IsoDate) => new Date(`${date}T12:00:00`),
  dateOf: (instant: Date) => lightFormat(instant, 'yyyy-MM-dd'),
};

function nearestToToday(min?: IsoDate, max?: IsoDate): IsoDate {
  const today = kyivDate(new Date());
  if (min && today < min) return min;
  return max && today > max ? max : today;
}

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
  const start = value || nearestToToday(min, max);
  const { timeZoneName, instantOf, dateOf } = Platform.OS === 'android' ? PHONE_ZONE : UTC;

  const picker = {
    mode: 'date',
    timeZoneName,
    value: instantOf(start),
    minimumDate: min ? instantOf(min) : undefined,
    maximumDate: max ? instantOf(max) : undefined,
    onChange(event: DateTimePickerEvent, picked?: Date) {
      if (event.type === 'set' && picked) onChange(dateOf(picked));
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
