import { DAY_MS, toLocalDate, toTimeOfDay, toTimestamp } from '@/domain/localDate';
import type { Routine } from '@/domain/records/routine';
import { disableCalendarSync, enableCalendarSync, setSyncCalendar } from '@/store/reminderSettings';
import { deleteRoutine, saveRoutine } from '@/store/routineActions';
import { logItems, skipItems } from '@/store/scheduleItemActions';
import { selectDeviceState, updateSettings } from '@/store/settings';
import { createReminderContext, type ReminderContext } from '@tests/support/createReminderContext';
import { NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { removeCalendarEvents } from './removeReminders';

const STEP = buildStep({ name: 'Retinol', timeOfDay: '21:00', endDate: '2027-01-12' });
const ROUTINE = buildRoutine({ name: 'Evening routine', steps: [STEP], calendarSyncOn: true });
const FAMILY_CALENDAR = { id: 'family', title: 'Family', accountName: 'Cloud', isDefault: false };

async function createSyncedContext(routine: Routine = ROUTINE): Promise<ReminderContext> {
  const context = await createReminderContext({ routines: [routine] });
  await enableCalendarSync(context);
  await context.reconcile();
  return context;
}

const getEvents = ({ services }: ReminderContext) => services.calendar.getAllEvents();
const getEventTimes = (context: ReminderContext) =>
  getEvents(context).map(({ startAt }) => `${toLocalDate(startAt)} ${toTimeOfDay(startAt)}`);
const getDeviceState = ({ store }: ReminderContext) => selectDeviceState(store.getState());

it('adds events without a name or dose to the default calendar', async () => {
  expect(getEvents(await createSyncedContext())[0]).toEqual({
    id: 'event-1',
    calendarId: 'personal',
    title: 'Stipple routine',
    notes:
      'Added by Stipple. To change this event, edit the routine in the app.\nstipple-item:step-1:2027-01-11',
    startAt: toTimestamp('2027-01-11', '21:00'),
    endAt: toTimestamp('2027-01-11', '21:15'),
  });
});

it('names the routine and its steps when the user allows details', async () => {
  const context = await createSyncedContext();
  await updateSettings(context, { showsReminderDetails: true });
  await context.reconcile();
  expect(getEvents(context)[0]?.title).toBe('Evening routine');
  expect(getEvents(context)[0]?.notes).toMatch(/^Retinol\n/);
});

it('follows the name of the routine when the user allows details', async () => {
  const context = await createSyncedContext();
  await updateSettings(context, { showsReminderDetails: true });
  await context.reconcile();
  await saveRoutine(context, { ...ROUTINE, name: 'Night' });
  await context.reconcile();
  expect(getEvents(context)[0]?.title).toBe('Night');
});

it('gives the steps of one routine at one time a single event', async () => {
  const context = await createSyncedContext({ ...ROUTINE, steps: [STEP, { ...STEP, id: 'b' }] });
  expect(getEventTimes(context)).toEqual(['2027-01-11 21:00', '2027-01-12 21:00']);
});

it('has one event at the new time after the user deleted it and changed the step', async () => {
  const context = await createSyncedContext();
  await context.services.calendar.deleteEvent('event-1');
  await context.updateSteps({ timeOfDay: '22:00' });
  await context.reconcile();
  expect(getEventTimes(context)).toEqual(['2027-01-11 22:00', '2027-01-12 22:00']);
});

it('moves events whose IDs an account sync has changed', async () => {
  const context = await createSyncedContext();
  context.services.calendar.reassignEventIds();
  await context.updateSteps({ timeOfDay: '22:00' });
  await context.reconcile();
  expect(getEventTimes(context)).toEqual(['2027-01-11 22:00', '2027-01-12 22:00']);
});

it('deletes a duplicate of an event', async () => {
  const context = await createSyncedContext();
  for (const event of getEvents(context)) {
    await context.services.calendar.createEvent('personal', event);
  }
  await context.reconcile('foreground');
  expect(getEvents(context)).toHaveLength(2);
});

it('leaves the events only in the newly chosen calendar', async () => {
  const context = await createSyncedContext();
  await setSyncCalendar(context, 'family');
  await context.reconcile();
  expect(getEvents(context).map(({ calendarId }) => calendarId)).toEqual(['family', 'family']);
});

it.each<[string, (context: ReminderContext) => Promise<void>]>([
  ['sync is turned off', (context) => disableCalendarSync(context)],
  [
    'the routine stops syncing',
    (context) => saveRoutine(context, { ...ROUTINE, calendarSyncOn: false }),
  ],
  ['the routine is deleted', (context) => deleteRoutine(context, ROUTINE.id)],
  ['all events are removed', removeCalendarEvents],
])('keeps only the user’s own events when %s', async (_, applyChange) => {
  const context = await createSyncedContext();
  const ownEvent = { title: 'Dentist', notes: '', startAt: NOW, endAt: NOW };
  await context.services.calendar.createEvent('personal', ownEvent);
  await applyChange(context);
  await context.reconcile();
  expect(getEvents(context).map(({ title }) => title)).toEqual(['Dentist']);
});

it('rejects removeCalendarEvents when events remain without access', async () => {
  const context = await createSyncedContext();
  context.services.calendar.setPermission('denied');
  await expect(removeCalendarEvents(context)).rejects.toThrow('Calendar permission is denied');
});

it('removes the event of a skipped item', async () => {
  const context = await createSyncedContext();
  await skipItems(context, ['step-1:2027-01-11']);
  await context.reconcile();
  expect(getEventTimes(context)).toEqual(['2027-01-12 21:00']);
});

it('removes past events after an absence of 200 days', async () => {
  const context = await createSyncedContext();
  context.services.clock.advance(200 * DAY_MS);
  await context.reconcile('launch');
  expect(getEvents(context)).toEqual([]);
});

it('does not query the calendar after a session is saved', async () => {
  const context = await createSyncedContext();
  context.services.calendar.calls.length = 0;
  await logItems(context, ['step-1:2027-01-11']);
  await context.reconcile();
  expect(context.services.calendar.calls).toEqual([]);
});

it('repairs the calendar on the run after a failure', async () => {
  const context = await createSyncedContext();
  await context.updateSteps({ timeOfDay: '22:00' });
  context.services.calendar.setFailing(true);
  await expect(context.reconcile()).rejects.toThrow('Simulated failure');
  context.services.calendar.setFailing(false);
  await context.reconcile();
  expect(getEventTimes(context)).toEqual(['2027-01-11 22:00', '2027-01-12 22:00']);
});

it('turns sync off when access is revoked', async () => {
  const context = await createSyncedContext();
  context.services.calendar.setPermission('denied');
  await context.reconcile('foreground');
  expect(getDeviceState(context).calendarId).toBeUndefined();
  expect(getDeviceState(context).calendarSyncProblem).toBe('accessDenied');
});

it('turns sync off when the chosen calendar is removed', async () => {
  const context = await createSyncedContext();
  context.services.calendar.setCalendars([FAMILY_CALENDAR]);
  await context.reconcile('foreground');
  expect(getDeviceState(context).calendarId).toBeUndefined();
  expect(getDeviceState(context).calendarSyncProblem).toBe('calendarRemoved');
});

it('clears a previous calendar once it is visible again', async () => {
  const context = await createSyncedContext();
  const { calendar } = context.services;
  const allCalendars = await calendar.getWritableCalendars();
  calendar.setCalendars([FAMILY_CALENDAR]);
  await setSyncCalendar(context, 'family');
  await context.reconcile();
  calendar.setCalendars(allCalendars);
  await context.reconcile('foreground');
  expect(getEvents(context).map(({ calendarId }) => calendarId)).toEqual(['family', 'family']);
});
