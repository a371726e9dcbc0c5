import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/lib/services/i18n';
import { DateInput } from './DateInput';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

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
