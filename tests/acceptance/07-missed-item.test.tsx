import { screen } from '@testing-library/react-native';

import { HOUR_MS, toTimestamp } from '@/domain/localDate';
import { openTab } from '@tests/support/interactions';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

const DUE_AT = toTimestamp('2027-01-11', '08:00');
const WEEKLY_STEP = buildStep({ name: 'Glycolic peel', recurrence: 'every_n', everyN: 7 });

async function renderAppAfterHours(hourCount: number): Promise<void> {
  const { services } = await renderApp({
    records: { routines: [buildRoutine({ steps: [WEEKLY_STEP] })] },
  });
  await flushAsyncWork(() => services.clock.setNow(DUE_AT + hourCount * HOUR_MS));
}

describe('a due item that is left unlogged', () => {
  it('is overdue on Today after 23 hours', async () => {
    await renderAppAfterHours(23);

    expect(screen.getByRole('button', { name: /^Glycolic peel, .*Overdue/ })).toBeVisible();
  });

  it('is missed on Today after 25 hours', async () => {
    await renderAppAfterHours(25);

    expect(
      screen.getByRole('button', { name: 'Glycolic peel, Yesterday, 08:00, Missed' }),
    ).toBeVisible();
  });

  it('is missed in history after 25 hours', async () => {
    await renderAppAfterHours(25);

    await openTab('Log');

    expect(await screen.findByRole('button', { name: /^Glycolic peel, Missed/ })).toBeVisible();
  });
});
