import { screen } from '@testing-library/react-native';

import { buildZincSession, ZINC_PRODUCT } from '@tests/support/healthFixtures';
import { press } from '@tests/support/interactions';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine } from '@tests/support/routineFixtures';
import { createFakeServices } from '@dev/fakes/createFakeServices';

/** The phone has reminders, calendar events and one health sample. */
async function openConfirmation(): Promise<RenderedApp> {
  const services = createFakeServices();
  services.calendar.setPermission('granted');
  const [calendar] = await services.calendar.getWritableCalendars();
  const app = await renderApp({
    services,
    records: {
      products: [ZINC_PRODUCT],
      sessions: [buildZincSession()],
      routines: [buildRoutine({ calendarSyncOn: true })],
      deviceState: [{ id: 'deviceState', calendarId: calendar?.id, healthSync: true }],
    },
  });
  await press('Settings');
  await press('Delete all data');
  return app;
}

test('Cancel deletes nothing', async () => {
  const app = await openConfirmation();
  await press('Cancel');

  expect((await app.readStoredTables()).sessions.records).toHaveLength(1);
});

test('deletes the records and returns to onboarding', async () => {
  const app = await openConfirmation();
  await press('Delete everything');

  expect(await screen.findByText('All data deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Your data', { includeHiddenElements: true })).toBeNull();
  expect((await app.readStoredTables()).sessions.records).toEqual([]);
});

test('removes notifications and calendar events', async () => {
  const { notifier, calendar } = (await openConfirmation()).services;
  expect(await notifier.getPendingNotifications()).not.toEqual([]);
  expect(calendar.getAllEvents()).not.toEqual([]);

  await press('Delete everything');

  expect(await notifier.getPendingNotifications()).toEqual([]);
  expect(calendar.getAllEvents()).toEqual([]);
});

test('keeps health samples by default', async () => {
  const { health } = (await openConfirmation()).services;
  await press('Delete everything');

  expect(health.getSamples()).toHaveLength(1);
});

test('deletes health samples when the user chooses to', async () => {
  const { health } = (await openConfirmation()).services;
  await press(/Apple Health/, 'checkbox');
  await press('Delete everything');

  expect(health.getSamples()).toEqual([]);
});

test('says what could not be deleted', async () => {
  const { health } = (await openConfirmation()).services;
  await flushAsyncWork(() => health.setBehavior('deny'));
  await press(/Apple Health/, 'checkbox');
  await press('Delete everything');

  expect(await screen.findByText(/Some entries remain in Apple Health/)).toBeOnTheScreen();
});
