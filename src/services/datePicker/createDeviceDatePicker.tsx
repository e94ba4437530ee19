import DateTimePicker, {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { toLocalDate, toTimeOfDay, toTimestamp } from '@/domain/localDate';

import type { DatePicker, DatePickerRequest, InlinePickerProps, WallClockTime } from './DatePicker';

function toNativeDates({ value, minimumDate, maximumDate }: DatePickerRequest) {
  return {
    value: new Date(toTimestamp(value.date, value.time)),
    minimumDate: minimumDate ? new Date(toTimestamp(minimumDate)) : undefined,
    maximumDate: maximumDate ? new Date(toTimestamp(maximumDate, '23:59')) : undefined,
  };
}

function toWallClockTime(date: Date): WallClockTime {
  return { date: toLocalDate(date.getTime()), time: toTimeOfDay(date.getTime()) };
}

/** UIDatePicker takes the 12- or 24-hour clock and the first weekday from the system. */
function IosPicker({ onChange, colorScheme, accentColor, ...request }: InlinePickerProps) {
  return (
    <DateTimePicker
      {...toNativeDates(request)}
      mode={request.mode}
      display={request.mode === 'time' ? 'spinner' : 'inline'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toWallClockTime(date))}
      style={styles.picker}
    />
  );
}

function openAndroidDialog(mode: 'date' | 'time', request: DatePickerRequest) {
  return new Promise<WallClockTime | undefined>((resolve) => {
    DateTimePickerAndroid.open({
      ...toNativeDates(request),
      mode,
      is24Hour: request.uses24HourClock,
      firstDayOfWeek: request.firstWeekday as AndroidNativeProps['firstDayOfWeek'],
      onValueChange: (_event, date) => {
        resolve({ ...request.value, [mode]: toWallClockTime(date)[mode] });
      },
      onDismiss: () => resolve(undefined),
      onError: () => resolve(undefined),
    });
  });
}

/** Android has no combined dialog, so `datetime` asks for the date and then for the time. */
async function openAndroidPicker(request: DatePickerRequest) {
  if (request.mode !== 'datetime') return openAndroidDialog(request.mode, request);
  const value = await openAndroidDialog('date', request);
  return value && openAndroidDialog('time', { ...request, value });
}

export function createDeviceDatePicker(): DatePicker {
  return Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidPicker }
    : { kind: 'inline', Picker: IosPicker };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
