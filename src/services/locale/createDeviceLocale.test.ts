import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createDeviceLocale } from './createDeviceLocale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: 'de-DE', decimalSeparator: ',' }],
  getCalendars: jest.fn(),
}));

function setTimeZone(timeZone: string): void {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ calendar: null, uses24hourClock: true, firstWeekday: 2, timeZone }]);
}

test('maps the library values to preferences', () => {
  setTimeZone('Europe/Berlin');

  expect(createDeviceLocale().getPreferences()).toEqual({
    languageTag: 'de-DE',
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Europe/Berlin',
  });
});

test('reads the time zone again when the app state changes', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  setTimeZone('Europe/Berlin');
  const locale = createDeviceLocale();
  setTimeZone('Asia/Tokyo');
  addEventListener.mock.lastCall?.[1]('active');

  expect(locale.getPreferences().timeZone).toBe('Asia/Tokyo');
});
