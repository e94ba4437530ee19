import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/localDate';
import { openTab, preloadTabs, press } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';
import { INJECTION_ROUTINE } from '@tests/support/routineFixtures';

const HIDDEN = { includeHiddenElements: true };

const OVERLINES = {
  Log: 'Your history',
  Map: 'Where and when',
  Vials: 'Your supply',
  Progress: 'Photos and trends',
};

function listPreloadedTabs(): string[] {
  return Object.entries(OVERLINES)
    .filter(([, overline]) => screen.queryByText(overline, HIDDEN))
    .map(([tabName]) => tabName);
}

async function logDoseWithPreloadedTabs(): Promise<void> {
  await preloadTabs(
    await renderApp({ records: { vials: [buildVial()], routines: [INJECTION_ROUTINE] } }),
  );
  await press('Log dose, BPC-157');
  await press('Save session');
}

describe('preloading', () => {
  test('a launch mounts no tab besides Today', async () => {
    await renderApp();

    expect(listPreloadedTabs()).toEqual([]);
  });

  test('one idle period mounts one tab', async () => {
    const { services } = await renderApp();

    await flushAsyncWork(services.idleScheduler.runTasks);

    expect(listPreloadedTabs()).toEqual(['Log']);
  });

  test('further idle periods mount every tab', async () => {
    await preloadTabs(await renderApp());

    expect(listPreloadedTabs()).toEqual(['Log', 'Map', 'Vials', 'Progress']);
  });

  test('no tab is mounted while a form is open', async () => {
    const app = await renderApp();
    await press('New session');

    await preloadTabs(app);

    expect(listPreloadedTabs()).toEqual([]);
  });
});

describe('a hidden tab', () => {
  test('is not rendered by a save', async () => {
    await logDoseWithPreloadedTabs();

    expect(screen.getByText('No sessions yet', HIDDEN)).toBeOnTheScreen();
  });

  test('shows the saved session when it is opened', async () => {
    await logDoseWithPreloadedTabs();

    await openTab('Log');

    expect(screen.getByRole('button', { name: /^BPC-157, 250 mcg/ })).toBeOnTheScreen();
  });

  test('shows the new vial balance when it is opened', async () => {
    await logDoseWithPreloadedTabs();

    await openTab('Vials');

    expect(screen.getByText('4.75 of 5 mg left')).toBeOnTheScreen();
  });

  test('shows the new day when it is opened', async () => {
    const app = await renderApp({ records: { sessions: [buildSession()] } });
    await preloadTabs(app);
    await flushAsyncWork(() => app.services.clock.advance(DAY_MS));

    await openTab('Log');

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });
});

test('the selected tab is updated under a pushed screen', async () => {
  const app = await renderApp();
  await press('Settings');

  await flushAsyncWork(() => app.services.clock.advance(DAY_MS));

  expect(screen.getByText('Tuesday 12 January', HIDDEN)).toBeOnTheScreen();
});

test('an unchanged row follows a change of the clock format', async () => {
  const { services } = await renderApp({ records: { sessions: [buildSession()] } });

  await flushAsyncWork(() => {
    services.locale.setPreferences({ uses24HourClock: false });
    services.clock.advance(0);
  });

  expect(screen.getByRole('button', { name: /8:04 AM/ })).toBeOnTheScreen();
});
