import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDeviceDatePicker } from './createDeviceDatePicker';
import type { DatePickerRequest } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const REQUEST: DatePickerRequest = {
  mode: 'datetime',
  value: { date: '2027-01-11', time: '08:04' },
  uses24HourClock: false,
  firstWeekday: 1,
};
const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const openDialog = jest.mocked(DateTimePickerAndroid.open);

afterEach(() => {
  jest.restoreAllMocks();
  openDialog.mockReset();
});

/** Each answer is the date that one dialog returns, or `undefined` to cancel it. */
function pickOnAndroid(request: DatePickerRequest, answers: (Date | undefined)[]) {
  jest.replaceProperty(Platform, 'OS', 'android');
  for (const answer of answers) {
    openDialog.mockImplementationOnce(({ onValueChange, onDismiss }) =>
      answer ? onValueChange?.(EVENT, answer) : onDismiss?.(),
    );
  }
  const picker = createDeviceDatePicker();
  if (picker.kind !== 'dialog') throw new Error(`picker.kind is ${picker.kind}, expected dialog`);
  return picker.open(request);
}

test('Android combines the date of one dialog with the time of the next', async () => {
  const value = await pickOnAndroid(REQUEST, [
    new Date(2027, 0, 8, 0, 0),
    new Date(2027, 0, 11, 21, 30),
  ]);

  expect(value).toEqual({ date: '2027-01-08', time: '21:30' });
});

test('cancelling the second Android dialog cancels the whole choice', async () => {
  expect(await pickOnAndroid(REQUEST, [new Date(2027, 0, 8), undefined])).toBeUndefined();
});

test('the Android time dialog follows the 12-hour preference', async () => {
  await pickOnAndroid({ ...REQUEST, mode: 'time' }, [undefined]);

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'time', is24Hour: false }),
  );
});

test('iOS reports the picked instant as wall-clock time', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const picker = createDeviceDatePicker();
  if (picker.kind !== 'inline') throw new Error(`picker.kind is ${picker.kind}, expected inline`);
  const onChange = jest.fn();
  render(<picker.Picker {...REQUEST} onChange={onChange} colorScheme="light" accentColor="blue" />);

  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    EVENT,
    new Date(2027, 0, 8, 23, 45),
  );

  expect(onChange).toHaveBeenCalledWith({ date: '2027-01-08', time: '23:45' });
});
