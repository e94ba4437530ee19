import { screen } from '@testing-library/react-native';

import { press } from '@tests/support/interactions';
import { buildSession } from '@tests/support/records';
import { flushAsyncWork, renderApp } from '@tests/support/renderApp';

const records = { sessions: [buildSession({ productName: 'Tirzepatide' })] };

test('a failed read shows the recovery screen, and a retry opens the records', async () => {
  const app = await renderApp({ records });
  app.services.storage.setFailure('read');
  await app.restart();
  expect(screen.getByText('Your records didn’t open')).toBeOnTheScreen();

  app.services.storage.setFailure();
  await press('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('records come back from the snapshot after the storage is emptied', async () => {
  const app = await renderApp({ records });
  await flushAsyncWork(() => app.services.appLifecycle.setState('background'));
  await app.services.storage.clear();
  await app.restart();
  expect(screen.getByText(/Safety copy from .*11 Jan.*08:04/)).toBeOnTheScreen();

  await press('Recover records');
  await press('Continue');

  expect((await app.readStoredTables()).sessions.records).toEqual(records.sessions);
});

test('records of a newer version are refused untouched', async () => {
  const app = await renderApp({ records });
  await app.services.storage.setValue('manifest', '{"formatVersion":2}');
  const setValue = jest.spyOn(app.services.storage, 'setValue');
  await app.restart();

  expect(screen.getByText('Update Stipple')).toBeOnTheScreen();
  expect(setValue).not.toHaveBeenCalled();
});
