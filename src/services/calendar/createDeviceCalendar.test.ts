import * as ExpoCalendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createDeviceCalendar } from './createDeviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  Availability: { FREE: 'free' },
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  createEventAsync: jest.fn(),
  updateEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getEventAsync: jest.fn(),
}));

const library = jest.mocked(ExpoCalendar);
const START_AT = Date.parse('2027-01-12T08:00:00Z');
const END_AT = Date.parse('2027-01-12T08:15:00Z');
const DETAILS = { title: 'Stipple routine', notes: 'Notes', startAt: START_AT, endAt: END_AT };
const EXPECTED_NATIVE_DETAILS = {
  title: 'Stipple routine',
  notes: 'Notes',
  startDate: new Date('2027-01-12T08:00:00Z'),
  endDate: new Date('2027-01-12T08:15:00Z'),
  allDay: false,
  alarms: [],
  availability: 'free',
};

function createNativeCalendar(id: string, overrides: Partial<ExpoCalendar.Calendar> = {}) {
  const source = { name: 'Account', type: 'local' };
  return {
    id,
    title: id,
    source,
    allowsModifications: true,
    ...overrides,
  } as ExpoCalendar.Calendar;
}

async function getDefaultCalendarIds(): Promise<string[]> {
  const calendars = await createDeviceCalendar().getWritableCalendars();
  return calendars.filter(({ isDefault }) => isDefault).map(({ id }) => id);
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getDefaultCalendarAsync.mockResolvedValue(createNativeCalendar('work'));
});

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (permission, expectedState) => {
  library.requestCalendarPermissionsAsync.mockResolvedValue(
    permission as ExpoCalendar.PermissionResponse,
  );
  expect(await createDeviceCalendar().requestPermission()).toBe(expectedState);
});

describe('getWritableCalendars', () => {
  it('requests event calendars only, which needs no reminders permission', async () => {
    library.getCalendarsAsync.mockResolvedValue([]);
    await createDeviceCalendar().getWritableCalendars();
    expect(library.getCalendarsAsync).toHaveBeenCalledWith('event');
  });

  it('omits read-only and hidden calendars', async () => {
    library.getCalendarsAsync.mockResolvedValue([
      createNativeCalendar('home'),
      createNativeCalendar('holidays', { allowsModifications: false }),
      createNativeCalendar('archive', { isVisible: false }),
    ]);
    expect(await createDeviceCalendar().getWritableCalendars()).toEqual([
      { id: 'home', title: 'home', accountName: 'Account', isDefault: false },
    ]);
  });

  it.each([
    ['ios', 'work'],
    ['android', 'home'],
  ] as const)('marks the default calendar on %s', async (platform, expectedId) => {
    jest.replaceProperty(Platform, 'OS', platform);
    library.getCalendarsAsync.mockResolvedValue([
      createNativeCalendar('home', { isPrimary: true }),
      createNativeCalendar('work'),
    ]);
    expect(await getDefaultCalendarIds()).toEqual([expectedId]);
  });

  it('resolves when iOS has no default calendar', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    library.getDefaultCalendarAsync.mockRejectedValue(new Error('No default calendar'));
    library.getCalendarsAsync.mockResolvedValue([createNativeCalendar('home')]);
    expect(await getDefaultCalendarIds()).toEqual([]);
  });
});

describe('getEvents', () => {
  it('converts dates to timestamps and null text to empty text', async () => {
    const nativeEvent = {
      id: '7',
      calendarId: 'home',
      title: null,
      notes: null,
      startDate: '2027-01-12T08:00:00.000Z',
      endDate: '2027-01-12T08:15:00.000Z',
    };
    library.getEventsAsync.mockResolvedValue([nativeEvent as unknown as ExpoCalendar.Event]);
    expect(await createDeviceCalendar().getEvents(['home'], START_AT, END_AT)).toEqual([
      { id: '7', calendarId: 'home', title: '', notes: '', startAt: START_AT, endAt: END_AT },
    ]);
  });

  it('makes no query for an empty calendar list', async () => {
    expect(await createDeviceCalendar().getEvents([], START_AT, END_AT)).toEqual([]);
    expect(library.getEventsAsync).not.toHaveBeenCalled();
  });
});

it('creates a free event without alarms', async () => {
  await createDeviceCalendar().createEvent('home', DETAILS);
  expect(library.createEventAsync).toHaveBeenCalledWith('home', EXPECTED_NATIVE_DETAILS);
});

it('sends every field in an update', async () => {
  await createDeviceCalendar().updateEvent('7', DETAILS);
  expect(library.updateEventAsync).toHaveBeenCalledWith('7', EXPECTED_NATIVE_DETAILS);
});

describe('deleteEvent', () => {
  beforeEach(() => library.deleteEventAsync.mockRejectedValue(new Error('Not deleted')));

  it('resolves when Android rejects an event that no longer exists', async () => {
    library.getEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_FOUND' });
    await expect(createDeviceCalendar().deleteEvent('7')).resolves.toBeUndefined();
  });

  it('rejects when the event still exists', async () => {
    library.getEventAsync.mockResolvedValue({ id: '7' } as ExpoCalendar.Event);
    await expect(createDeviceCalendar().deleteEvent('7')).rejects.toThrow('Not deleted');
  });
});
