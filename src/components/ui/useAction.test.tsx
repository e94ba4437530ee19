import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { Button } from './Button';
import { useAction } from './useAction';

function SaveButton({ save }: { save: () => Promise<void> }) {
  const { run } = useAction(save, 'Not saved');
  return <Button label="Save" onPress={() => void run()} />;
}

const createPendingAction = () => jest.fn(() => new Promise<void>(() => undefined));
const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

test('an action does not start again while it is running', async () => {
  const save = createPendingAction();
  await renderComponent(<SaveButton save={save} />);

  await pressSave();
  await pressSave();

  expect(save).toHaveBeenCalledTimes(1);
});

test('a button ignores presses until the promise of its handler settles', async () => {
  const save = createPendingAction();
  await renderComponent(<Button label="Save" onPress={save} />);

  await pressSave();
  await pressSave();

  expect(save).toHaveBeenCalledTimes(1);
});

test('a failed action shows its error message', async () => {
  await renderComponent(<SaveButton save={() => Promise.reject(new Error('write failed'))} />);

  await pressSave();

  expect(screen.getByRole('alert')).toHaveTextContent('Not saved');
});

test('a failed action can run again', async () => {
  const save = jest.fn(() => Promise.reject(new Error('write failed')));
  await renderComponent(<SaveButton save={save} />);

  await pressSave();
  await pressSave();

  expect(save).toHaveBeenCalledTimes(2);
});
