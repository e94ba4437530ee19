import { screen } from '@testing-library/react-native';
import { press, typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { enterNewVial } from '@tests/support/vialInteractions';

import { createFakeServices } from '@dev/fakes/createFakeServices';

function renderOfflineApp() {
  const services = createFakeServices();
  services.network.setOnline(false);
  services.entitlement.setBehavior('unreachable');
  return renderApp({ services });
}

test('a vial and a session are saved offline', async () => {
  const app = await renderOfflineApp();
  await enterNewVial();
  await press('Save vial');

  await press(/^BPC-157/);
  await press('Log a dose');
  await press('Peptide', 'radio');
  await typeText('Dose', '0.25');
  await press('Save session');

  const { vials, sessions } = await app.readStoredTables();
  expect(vials.records).toMatchObject([{ productName: 'BPC-157', amount: 5, diluentMl: 2 }]);
  expect(sessions.records).toMatchObject([{ dose: 0.25, vialId: vials.records[0]?.id }]);
});

test('the lookup shows the offline message', async () => {
  await renderOfflineApp();
  await enterNewVial();

  await press('Send name to PubChem');

  expect(screen.getByText('Lookup unavailable offline')).toBeOnTheScreen();
});
