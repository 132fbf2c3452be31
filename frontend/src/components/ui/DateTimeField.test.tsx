import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { openPickerDialog } from '../../../testing/fakes/android-date-picker';
import { DateTimeField } from './DateTimeField';

/** Returns the instant and the time zone that the native picker was given. */
function pickTimestamp(mode, timestamp) {
  const field = screen.getByLabelText('Start');
  if (Platform.OS === 'ios') {
    fireEvent(field, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    return { date: new Date(field.props.date), timeZone: field.props.timeZoneName };
  }
  openPickerDialog.mockResolvedValue({ action: `${mode}SetAction`, timestamp, utcOffset: 0 });
  fireEvent.press(field);
  const [{ value, timeZoneName }] = openPickerDialog.mock.lastCall;
  return { date: new Date(value), timeZone: timeZoneName };
}

describe.each([
  { mode: 'date', value: '2027-03-28', picked: '2027-10-31T12:00Z', expected: '2027-10-31' },
  { mode: 'time', value: '18:30', picked: '2000-01-01T00:05Z', expected: '00:05' },
])('the native $mode picker', ({ mode, value, picked, expected }) => {
  test('shows the current value', () => {
    render(<DateTimeField label="Start" mode={mode} value={value} onChange={jest.fn()} />);
    const { date, timeZone } = pickTimestamp(mode, Date.parse(picked));
    expect(date.toLocaleString('sv-SE', { timeZone })).toContain(value);
  });

  test('reports the picked value', async () => {
    const onChange = jest.fn();
    render(<DateTimeField label="Start" mode={mode} value={value} onChange={onChange} />);
    pickTimestamp(mode, Date.parse(picked));
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(expected));
  });
});
