import { screen } from '@testing-library/react-native';

import type { Session } from '@/domain/records/session';
import { openTab, preloadTabs, press } from '@tests/support/interactions';
import { buildSession, NOW } from '@tests/support/records';
import { DAY_MS } from '@/domain/localDate';
import { renderApp } from '@tests/support/renderApp';

/** Launches with a session that its row in the Log cannot render. */
function renderWithInvalidSession() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const session = {
    ...buildSession({ occurredAt: NOW - 30 * DAY_MS }),
    dose: 'invalid',
    doseUnit: 'mg',
  };
  return renderApp({ records: { sessions: [session as unknown as Session] } });
}

async function causeRenderError() {
  await renderWithInvalidSession();
  await openTab('Log');
}

afterEach(() => jest.restoreAllMocks());

test('Try again returns to Today after a render error', async () => {
  await causeRenderError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a backup can be started after a render error', async () => {
  await causeRenderError();
  await press('Export a backup');

  expect(screen.getAllByText(/recovery code/i)).not.toEqual([]);
});

test('a render error in a hidden tab leaves Today usable', async () => {
  await preloadTabs(await renderWithInvalidSession());

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('a render error in a hidden tab is shown when the tab is opened', async () => {
  await preloadTabs(await renderWithInvalidSession());

  await openTab('Log');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
