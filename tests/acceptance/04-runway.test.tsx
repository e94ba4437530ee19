import { screen } from '@testing-library/react-native';

import { openTab, typeText } from '@tests/support/interactions';
import { buildVial } from '@tests/support/records';
import {
  chooseVial,
  finishRoutine,
  renderAppBeforeFirstStep,
  startRoutine,
} from '@tests/support/routineInteractions';

it('shows a runway of 4 days and the reorder badge for 0.25 mg daily from 1 mg', async () => {
  await renderAppBeforeFirstStep({ vials: [buildVial({ amount: 1, reorderDays: 7 })] });
  await startRoutine('Recovery', 'Peptide');
  await chooseVial('BPC-157');
  await typeText('Dose', '0.25');
  await finishRoutine();

  await openTab('Vials');

  expect(screen.getByText(/^4 days/)).toBeOnTheScreen();
  expect(screen.getByText('Reorder')).toBeOnTheScreen();
});
