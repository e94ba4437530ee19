import { screen } from '@testing-library/react-native';

import { toTimestamp } from '@/domain/localDate';
import { press } from '@tests/support/interactions';
import { deliverNotificationAt } from '@tests/support/notifications';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const NEXT_MORNING = toTimestamp('2027-01-12', '08:00');
const ROUTINE = buildRoutine({ createdAt: NOW, steps: [buildStep({ name: 'Vitamin C serum' })] });

describe('a routine with a daily 08:00 step and notifications allowed', () => {
  it('fires a reminder the next morning', async () => {
    const { services } = await renderApp({ records: { routines: [ROUTINE] } });

    const notification = await deliverNotificationAt(services, NEXT_MORNING);

    expect(notification).toMatchObject({ dueAt: NEXT_MORNING, title: 'Routine reminder' });
  });

  it('shows the item as logged on Today after logging from the reminder', async () => {
    const app = await renderApp({ records: { routines: [ROUTINE] } });
    const notification = await deliverNotificationAt(app.services, NEXT_MORNING);

    await flushAsyncWork(() => app.services.notifier.respond(notification, 'log'));
    await press('Save session');

    expect(screen.getByRole('checkbox', { name: 'Vitamin C serum' })).toBeChecked();
    expect(screen.getByRole('tab', { name: /12 January, 1 of 1 logged/ })).toBeSelected();
    expect((await app.readStoredTables()).sessions.records).toMatchObject([
      { scheduleItemId: 'step-1:2027-01-12' },
    ]);
  });
});
