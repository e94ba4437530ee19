import { act } from '@testing-library/react-native';
import { KeyboardEvents, type KeyboardEventData } from 'react-native-keyboard-controller';

/** Reports a keyboard of `height` to the listeners of the library's mock. 0 hides it. */
export function setKeyboardHeight(height: number): void {
  const eventName = height > 0 ? 'keyboardWillShow' : 'keyboardWillHide';
  act(() => {
    for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
      if (name === eventName) listener({ height } as KeyboardEventData);
    }
  });
}
