import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork, waitForTabTransition } from './renderApp';

type Name = string | RegExp;

/** Presses the control with `role` and accessible `name`, then lets the app finish reacting. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await flushAsyncWork(() => void fireEvent.press(control));
}

export async function openTab(name: string): Promise<void> {
  await press(name, 'tab');
  await waitForTabTransition();
}

/** Replaces the text of the input with accessible `label`. */
export async function typeText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await flushAsyncWork(() => void fireEvent.changeText(input, text));
}
