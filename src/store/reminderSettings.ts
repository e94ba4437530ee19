import type { CalendarSyncProblem, PermissionState } from '@/domain/records/deviceState';

import type { AppContext } from './AppContext';
import { selectDeviceState, updateDeviceState } from './settings';
import type { Tables } from './tables';

/** Reports `granted` until the first check, so that no banner flashes at launch. */
export function selectNotificationPermission(tables: Tables): PermissionState {
  return selectDeviceState(tables).notificationPermission ?? 'granted';
}

export async function saveNotificationPermission(
  context: AppContext,
  permission: PermissionState,
): Promise<void> {
  if (permission === selectNotificationPermission(context.store.getState())) return;
  await updateDeviceState(context, { notificationPermission: permission });
}

export async function requestNotificationPermission(context: AppContext): Promise<void> {
  await saveNotificationPermission(context, await context.services.notifier.requestPermission());
}

/** Asks for access and selects the default calendar, unless one is selected. Returns whether sync is on. */
export async function enableCalendarSync(context: AppContext): Promise<boolean> {
  const { calendar } = context.services;
  if ((await calendar.requestPermission()) !== 'granted') {
    await disableCalendarSync(context, 'accessDenied');
    return false;
  }
  const calendars = await calendar.getWritableCalendars();
  const { calendarId } = selectDeviceState(context.store.getState());
  const selectedCalendar =
    calendars.find(({ id }) => id === calendarId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0];
  if (!selectedCalendar) {
    await disableCalendarSync(context, 'noCalendar');
    return false;
  }
  await setSyncCalendar(context, selectedCalendar.id);
  return true;
}

export function setSyncCalendar(context: AppContext, calendarId: string): Promise<void> {
  return updateDeviceState(context, { calendarId, calendarSyncProblem: undefined });
}

export function disableCalendarSync(
  context: AppContext,
  problem?: CalendarSyncProblem,
): Promise<void> {
  return updateDeviceState(context, { calendarId: undefined, calendarSyncProblem: problem });
}
