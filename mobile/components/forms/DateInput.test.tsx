import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/lib/utils/i18n';
import { DateInput } from './DateInput';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the picker is pinned to UTC, so the phone's zone cannot move the date", () => {
  const onChange = jest.fn();
  // Kiritimati's own calendar skipped this day.
  render(<DateInput label="Date left" value="1994-12-31" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date left: 31.12.1994' }));

  const picker = screen.UNSAFE_getByProps({ timeZoneName: 'UTC' });
  expect(picker.props.value.toISOString()).toMatch(/^1994-12-31/);
  fireEvent(picker, 'change', { type: 'set' }, new Date('1995-01-02T00:00:00Z'));
  expect(onChange).toHaveBeenLastCalledWith('1995-01-02');
});

test("Android's dialog opens once, however often the form redraws", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const field = () => <DateInput label="Date left" value="2026-05-01" onChange={jest.fn()} />;
  render(field());
  fireEvent.press(screen.getByRole('button'));
  screen.rerender(field());
  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toEqual([
    [expect.objectContaining({ timeZoneName: 'UTC' })],
  ]);
});
