import { fireEvent, screen, within } from '@testing-library/react-native';
import { typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';
import { enterNewVial } from '@tests/support/vialInteractions';

test('250 mcg from 5 mg in 2 mL shows 0.10 mL and 10 syringe units', async () => {
  await renderApp();
  await enterNewVial();

  await typeText('Dose', '250');
  fireEvent.press(within(screen.getByLabelText('Dose unit')).getByRole('radio', { name: 'mcg' }));

  expect(screen.getByText('0.10 mL')).toBeOnTheScreen();
  expect(screen.getByText('10 syringe units')).toBeOnTheScreen();
});
