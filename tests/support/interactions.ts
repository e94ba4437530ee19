import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork, waitForTabTransition, type RenderedApp } from './renderApp';

type Name = string | RegExp;

const HIDDEN_TAB_COUNT = 4;

/** Presses the control with `role` and accessible `name`, then lets the app finish reacting. */
export async function press(name: Name, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await flushAsyncWork(() => void fireEvent.press(control));
}

export async function openTab(name: string): Promise<void> {
  await press(name, 'tab');
  await waitForTabTransition();
}

/** Lets the app be idle once for each hidden tab. */
export async function preloadTabs({ services }: RenderedApp): Promise<void> {
  for (let tabIndex = 0; tabIndex < HIDDEN_TAB_COUNT; tabIndex += 1) {
    await flushAsyncWork(services.idleScheduler.runTasks);
  }
}

/** Replaces the text of the input with accessible `label`. */
export async function typeText(label: Name, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await flushAsyncWork(() => void fireEvent.changeText(input, text));
}
