import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, toTimestamp } from '@/domain/localDate';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { press } from '@tests/support/interactions';
import { buildVial } from '@tests/support/records';
import { flushAsyncWork, renderApp, type RenderedApp } from '@tests/support/renderApp';
import { buildRoutine, buildStep, INJECTION_ROUTINE } from '@tests/support/routineFixtures';

const SKINCARE = buildRoutine({
  steps: [buildStep({ id: 'a', name: 'Cleanser' }), buildStep({ id: 'b', name: 'Sunscreen' })],
});

const renderSkincare = () => renderApp({ records: { routines: [SKINCARE] } });
const renderInjection = (vial = buildVial()) =>
  renderApp({ records: { vials: [vial], routines: [INJECTION_ROUTINE] } });
const readSessions = async (app: RenderedApp) => (await app.readStoredTables()).sessions.records;

it('explains what to do when nothing is scheduled', async () => {
  await renderApp();

  expect(screen.getByText('Nothing scheduled. Add a routine or log a session.')).toBeVisible();
});

describe('the highlight card', () => {
  it('shows dose, volume and syringe units together', async () => {
    await renderInjection();

    expect(screen.getByText('250 mcg · 0.10 mL · 10 syringe units')).toBeVisible();
  });

  it('warns about an expired vial', async () => {
    await renderInjection(buildVial({ expiry: '2027-01-09' }));

    expect(screen.getByText('This vial expired on 9 Jan 2027.')).toBeVisible();
  });

  it('logs the usual dose in two taps', async () => {
    const app = await renderInjection();

    await press('Log dose, BPC-157');
    await press('Save session');

    expect(await readSessions(app)).toMatchObject([
      { scheduleItemId: 'step-1:2027-01-11', dose: 250, doseUnit: 'mcg', deductedAmount: 0.25 },
    ]);
  });

  it('brings a skipped dose back on Undo', async () => {
    await renderInjection();

    await press('Skip BPC-157');
    expect(screen.getByRole('button', { name: /^BPC-157, .*Skipped/ })).toBeVisible();
    await press('Undo');

    expect(screen.getByRole('button', { name: 'Log dose, BPC-157' })).toBeVisible();
  });

  it('shows the end of a snooze', async () => {
    await renderInjection();

    await press('More options for BPC-157');
    await press('Snooze 15 min');

    expect(screen.getAllByText('Snoozed until 08:19')).not.toHaveLength(0);
  });
});

describe('a checklist', () => {
  it('saves quick taps on two steps and a double tap once', async () => {
    const app = await renderSkincare();

    await flushAsyncWork(() => {
      for (const name of ['Cleanser', 'Cleanser', 'Sunscreen']) {
        fireEvent.press(screen.getByRole('checkbox', { name }));
      }
    });

    expect((await readSessions(app)).map(({ productName }) => productName)).toEqual([
      'Cleanser',
      'Sunscreen',
    ]);
  });

  it('removes every session of Log all on Undo', async () => {
    const app = await renderSkincare();

    await press('Log all, Morning routine');
    expect(await readSessions(app)).toHaveLength(2);
    await press('Undo');

    expect(await readSessions(app)).toEqual([]);
  });

  it('stays unchecked and reports a failed write', async () => {
    const app = await renderSkincare();
    app.services.storage.setFailure('write');

    await press('Cleanser', 'checkbox');

    expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
    expect(screen.getByRole('checkbox', { name: 'Cleanser' })).not.toBeChecked();
  });

  it('logs nothing in read-only mode', async () => {
    const app = await renderSkincare();
    await flushAsyncWork(() => {
      app.services.entitlement.setAccount('expired');
      app.services.appLifecycle.setState('active');
    });

    await press('Cleanser', 'checkbox');

    expect(await readSessions(app)).toEqual([]);
    expect(screen.getByRole('button', { name: /^Restore/ })).toBeVisible();
  });
});

describe('other days', () => {
  it('logs a missed step late, at its scheduled time', async () => {
    const app = await renderSkincare();
    await flushAsyncWork(() => app.services.clock.advance(2 * DAY_MS));

    await press(/^Monday 11 January/, 'tab');
    await press('Cleanser', 'checkbox');

    expect(await readSessions(app)).toMatchObject([
      { occurredAt: toTimestamp('2027-01-11', '08:00') },
    ]);
  });

  it('offers no one-tap logging for tomorrow', async () => {
    await renderSkincare();
    await press('Log all, Morning routine');

    await press('See tomorrow');

    expect(screen.getByRole('button', { name: 'Cleanser, 08:00 · Face, Planned' })).toBeVisible();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('returns to today when midnight passes', async () => {
    const { services } = await renderSkincare();
    await press(/^Saturday 9 January/, 'tab');

    await flushAsyncWork(() => services.clock.setNow(toTimestamp('2027-01-12')));

    expect(screen.getByRole('tab', { name: /^Tuesday 12 January, 0 of 2/ })).toBeSelected();
  });

  it('shows today’s steps and one row per missed day on resume after 40 days', async () => {
    const { services } = await renderSkincare();

    await flushAsyncWork(() => {
      services.clock.advance(40 * DAY_MS);
      services.appLifecycle.setState('active');
    });
    await press('Show 4 more, Missed');

    expect(screen.getByRole('button', { name: 'Cleanser, 08:00 · Face, Due' })).toBeVisible();
    expect(screen.getAllByRole('button', { name: /2 steps, Missed$/ })).toHaveLength(7);
  });
});

describe('without notification permission', () => {
  async function renderWithPermission(permission: 'denied' | 'undetermined') {
    const services = createFakeServices();
    services.notifier.setPermission(permission);
    return renderApp({ services, records: { routines: [SKINCARE] } });
  }

  it('shows a banner after a denial', async () => {
    await renderWithPermission('denied');

    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('schedules reminders once the banner obtains permission', async () => {
    const { services } = await renderWithPermission('undetermined');

    await press('Allow notifications');

    expect(screen.queryByText('Notifications are off')).toBeNull();
    expect(await services.notifier.getPendingNotifications()).toHaveLength(31);
  });
});
