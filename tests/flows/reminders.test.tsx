import { screen } from '@testing-library/react-native';

import { toTimestamp } from '@/domain/localDate';
import { RELOAD_DELAY_MS } from '@/navigation/useTimeZoneReload';
import { press, typeText } from '@tests/support/interactions';
import { deliverNotificationAt } from '@tests/support/notifications';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const EVENING = toTimestamp('2027-01-11', '21:00');

async function renderWithReminder(stepNames: string[]) {
  const steps = stepNames.map((name) => buildStep({ id: name, name, timeOfDay: '21:00' }));
  const app = await renderApp({
    records: { routines: [buildRoutine({ name: 'Evening routine', steps })] },
  });
  const notification = await deliverNotificationAt(app.services, EVENING);
  return { app, notification, notifier: app.services.notifier };
}

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

describe('a reminder', () => {
  it('opens the prefilled form from a cold start', async () => {
    const { app, notification, notifier } = await renderWithReminder(['Retinol']);
    screen.unmount();

    notifier.respond(notification);
    await renderApp({ services: app.services, shouldSeed: false });
    await press('Save session');

    expect((await app.readStoredTables()).sessions.records).toMatchObject([
      { productName: 'Retinol', scheduleItemId: 'Retinol:2027-01-11' },
    ]);
  });

  it('opens the checklist when steps share it', async () => {
    const { notification, notifier } = await renderWithReminder(['Cleanser', 'Retinol']);

    await flushAsyncWork(() => notifier.respond(notification, 'log'));

    expect(screen.getByText('Today · 0 of 2 logged')).toBeVisible();
  });

  it('comes again an hour after its Snooze action', async () => {
    const { notification, notifier } = await renderWithReminder(['Retinol']);

    await flushAsyncWork(() => notifier.respond(notification, 'snooze'));

    expect((await notifier.getPendingNotifications())[0]?.dueAt).toBe(
      toTimestamp('2027-01-11', '22:00'),
    );
  });

  it('opens no form for an item that is already logged', async () => {
    const { notification, notifier } = await renderWithReminder(['Retinol']);
    await press('Retinol', 'checkbox');

    await flushAsyncWork(() => notifier.respond(notification, 'log'));

    expect(queryHeading('New session')).toBeNull();
    expect(screen.getByText('That reminder was already logged, skipped or removed.')).toBeVisible();
  });

  it('keeps the input of a form that is already open', async () => {
    const { notification, notifier } = await renderWithReminder(['Retinol']);
    await press('New session');
    await press(/^Supplement/, 'radio');
    await typeText('Dose', '7');

    await flushAsyncWork(() => notifier.respond(notification, 'log'));
    await press('Save session');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('7');
  });
});

describe('a change of time zone', () => {
  function resumeInZone({ services }: RenderedApp, timeZone: string): Promise<void> {
    return flushAsyncWork(() => {
      services.locale.setPreferences({ timeZone });
      services.appLifecycle.setState('active');
    });
  }

  const waitForReloadDelay = () =>
    flushAsyncWork(() => new Promise((resolve) => setTimeout(resolve, RELOAD_DELAY_MS)));

  it('does not reload the runtime when the zone is unchanged', async () => {
    const app = await renderApp();

    await resumeInZone(app, app.services.locale.getPreferences().timeZone);
    await waitForReloadDelay();

    expect(app.services.appLifecycle.getReloadCount()).toBe(0);
  });

  it('keeps a notification tap that is reported just after the resume', async () => {
    const { app, notification, notifier } = await renderWithReminder(['Retinol']);

    await flushAsyncWork(async () => {
      app.services.locale.setPreferences({ timeZone: 'Asia/Tokyo' });
      app.services.appLifecycle.setState('active');
      await new Promise((resolve) => setTimeout(resolve, 20));
      notifier.respond(notification);
    });
    await waitForReloadDelay();

    expect(app.services.appLifecycle.getReloadCount()).toBe(0);
    expect(queryHeading('New session')).toBeOnTheScreen();
  });

  it('reloads the runtime on resume', async () => {
    const app = await renderApp();

    await resumeInZone(app, 'Asia/Tokyo');
    await waitForReloadDelay();

    expect(app.services.appLifecycle.getReloadCount()).toBe(1);
  });

  it('postpones the reload until an open form closes', async () => {
    const { app, notification, notifier } = await renderWithReminder(['Retinol']);
    await flushAsyncWork(() => notifier.respond(notification));

    await resumeInZone(app, 'Asia/Tokyo');
    await waitForReloadDelay();
    expect(app.services.appLifecycle.getReloadCount()).toBe(0);
    await press('Save session');
    await waitForReloadDelay();

    expect(app.services.appLifecycle.getReloadCount()).toBe(1);
  });
});

describe('calendar sync in Settings', () => {
  async function openSettings(): Promise<RenderedApp> {
    const app = await renderApp({
      records: { routines: [buildRoutine({ calendarSyncOn: true })] },
    });
    await press('Settings');
    return app;
  }

  it('stays off with an explanation when access is denied', async () => {
    const { services } = await openSettings();
    services.calendar.setPermissionAnswer('denied');

    await press('Calendar sync', 'switch');

    expect(screen.getByRole('switch', { name: 'Calendar sync' })).not.toBeChecked();
    expect(screen.getByText(/Stipple has no access to your calendar/)).toBeVisible();
  });

  it('moves the events to the chosen calendar', async () => {
    const { services } = await openSettings();
    await press('Calendar sync', 'switch');

    await press('Calendar, Personal · On this phone');
    await press('Family, Cloud account', 'radio');

    expect(services.calendar.getAllEvents().map(({ calendarId }) => calendarId)).toEqual(
      Array<string>(31).fill('family'),
    );
  });
});
