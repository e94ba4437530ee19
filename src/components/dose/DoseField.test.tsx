import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/ui/Screen';
import { createDoseEntry } from '@/domain/doseEntry';
import { setKeyboardHeight } from '@tests/support/keyboard';
import { renderComponent } from '@tests/support/renderComponent';

import { DoseField } from './DoseField';

const KEYBOARD_HEIGHT = 300;

const getScrollView = () => screen.UNSAFE_getByType(KeyboardAwareScrollView);

async function focusDose(viewportHeight: number): Promise<void> {
  await renderComponent(
    <Screen title="Vial">
      <DoseField
        value={createDoseEntry(undefined, 'mg')}
        onChange={jest.fn()}
        contents={undefined}
      />
    </Screen>,
  );
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height: viewportHeight } } });
  fireEvent(screen.getByLabelText('Dose'), 'focus');
  setKeyboardHeight(KEYBOARD_HEIGHT);
}

test('a focused dose reserves space for its draw above the keyboard', async () => {
  await focusDose(760);
  expect(getScrollView().props.bottomOffset).toBe(320);
});

test('a short viewport reserves only the space that keeps the input visible', async () => {
  await focusDose(560);
  expect(getScrollView().props.bottomOffset).toBe(180);
});

test('the space is released when the dose loses focus', async () => {
  await focusDose(760);
  fireEvent(screen.getByLabelText('Dose'), 'blur');
  expect(getScrollView().props.bottomOffset).toBe(48);
});
