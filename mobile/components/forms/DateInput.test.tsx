import { runInThisContext } from 'node:vm';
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

// Jest gives a test only a copy of `process`, whose time zone `Date` does not follow.
const { env }: NodeJS.Process = runInThisContext('process');
const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  env.TZ = machineZone;
  jest.restoreAllMocks();
  jest.mocked(DateTimePickerAndroid.open).mockClear();
  jest.useRealTimers();
});

test("iOS's picker is pinned to UTC, so the phone's zone cannot move the date", () => {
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
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

/**
 * As the library's Java has it: the limits are widened to whole days in the zone that it is given,
 * and Android then reads them in the phone's.
 */
function androidDialog() {
  const given = jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  const dayOf = (instant?: Date, timeZone?: string) =>
    instant!.toLocaleDateString('sv', { timeZone });
  const at = (day: string, time: string) =>
    new Date(`${day}T${time}${given.timeZoneName === 'UTC' ? 'Z' : ''}`);
  return {
    first: dayOf(at(dayOf(given.minimumDate, given.timeZoneName), '00:00:00')),
    chosen: dayOf(given.value, given.timeZoneName),
    last: dayOf(at(dayOf(given.maximumDate, given.timeZoneName), '23:59:59')),
    pick: (day: string) => given.onChange!({ type: 'set' } as never, at(day, '12:00:00')),
  };
}

test.each(['Europe/Kyiv', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  "in %s, Android's dialog offers the allowed days and no other",
  (zone) => {
    env.TZ = zone;
    jest.replaceProperty(Platform, 'OS', 'android');
    const [first, chosen, last] = ['2026-03-29', '2026-05-01', '2026-10-25'];
    const onChange = jest.fn();
    render(<DateInput label="Start" value={chosen} min={first} max={last} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button'));

    expect(new Date().getTimezoneOffset()).not.toBe(0);
    expect(androidDialog()).toMatchObject({ first, chosen, last });
    androidDialog().pick(last);
    expect(onChange.mock.calls).toEqual([[last]]);
  },
);

test.each([
  [{ min: '2014-02-20', max: '2099-12-31' }, '2027-01-07'],
  [{ min: '2027-03-01' }, '2027-03-01'],
  [{ max: '2026-12-31' }, '2026-12-31'],
])('an empty field within %j opens on the day nearest to today', (limits, day) => {
  jest.useFakeTimers({ now: new Date('2027-01-07T10:00:00Z') });
  const onChange = jest.fn();
  render(<DateInput label="Day" value="" onChange={onChange} {...limits} />);
  fireEvent.press(screen.getByRole('button'));
  expect(onChange.mock.calls).toEqual([[day]]);
});
