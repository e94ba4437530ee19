import { screen } from '@testing-library/react-native';

import type { Session } from '@/domain/records/session';
import { openTab, press } from '@tests/support/interactions';
import { buildSession, NOW } from '@tests/support/records';
import { DAY_MS } from '@/domain/localDate';
import { renderApp } from '@tests/support/renderApp';

/** Opens the Log tab with a session that its row cannot render. */
async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const session = {
    ...buildSession({ occurredAt: NOW - 30 * DAY_MS }),
    dose: 'invalid',
    doseUnit: 'mg',
  };
  await renderApp({ records: { sessions: [session as unknown as Session] } });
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
