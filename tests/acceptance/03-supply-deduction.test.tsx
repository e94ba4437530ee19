import { screen } from '@testing-library/react-native';

import { openTab, press, typeText } from '@tests/support/interactions';
import { buildSession, buildVial } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';
import { openNewSession, openSessionDetail } from '@tests/support/sessionForm';

const vial = buildVial({ amount: 5 });

test('logging 0.25 mg from a 5 mg vial leaves 4.75 mg', async () => {
  await renderApp({ records: { vials: [vial] } });
  await openNewSession('Peptide', /^BPC-157/);
  await typeText('Dose', '0.25');
  await press('Save session');
  await openTab('Vials');

  expect(screen.getByText('4.75 of 5 mg left')).toBeOnTheScreen();
});

test('deleting that session restores 5 mg', async () => {
  await renderApp({ records: { vials: [vial], sessions: [buildSession({ dose: 0.25 }, vial)] } });
  await openSessionDetail(/^BPC-157, 0.25 mg/);
  await press('Delete session');
  await press('Delete');
  await openTab('Vials');

  expect(screen.getByText('5 of 5 mg left')).toBeOnTheScreen();
});
