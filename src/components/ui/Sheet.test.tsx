import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { setKeyboardHeight } from '@tests/support/keyboard';
import { renderComponent } from '@tests/support/renderComponent';

import { TextField } from '../form/TextField';
import { Button } from './Button';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { useConfirm } from './useConfirm';

function NoteEditor({ onAnswer }: { onAnswer?: (isConfirmed: boolean) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');
  const confirm = useConfirm();
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Edit note" onClose={() => setIsOpen(false)}>
        <TextField label="Note" hint={`Typed: ${note}`} onChangeText={setNote} />
        <Button
          label="Remove"
          onPress={() => confirm({ title: 'Remove it?', confirmLabel: 'Yes' }).then(onAnswer)}
        />
      </Sheet>
    </>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the screen behind it from screen readers', async () => {
  await renderComponent(<NoteEditor />);

  await pressButton('Open');

  expect(screen.getByRole('heading', { name: 'Edit note' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('the content follows state that is held outside the sheet', async () => {
  await renderComponent(<NoteEditor />);
  await pressButton('Open');

  await userEvent.type(screen.getByLabelText('Note'), 'Sore');

  expect(screen.getByText('Typed: Sore')).toBeOnTheScreen();
});

describe('the bottom padding', () => {
  function getBottomPadding(): unknown {
    const styles = screen
      .UNSAFE_getAllByType(View)
      .map(({ props }) => StyleSheet.flatten<ViewStyle>(props.style as ViewStyle));
    return styles.find((style) => style?.paddingHorizontal && style.paddingBottom)?.paddingBottom;
  }

  test('lifts the content above the keyboard', async () => {
    await renderComponent(<NoteEditor />);
    await pressButton('Open');

    setKeyboardHeight(300);

    expect(getBottomPadding()).toBe(312);
  });

  test('shrinks as soon as the keyboard starts to hide', async () => {
    await renderComponent(<NoteEditor />);
    await pressButton('Open');
    setKeyboardHeight(300);

    setKeyboardHeight(0);

    expect(getBottomPadding()).toBe(16);
  });
});

test('a closed sheet unmounts its content', async () => {
  await renderComponent(<NoteEditor />);
  await pressButton('Open');

  await pressButton('Close');

  await waitFor(() =>
    expect(screen.queryByText('Edit note', { includeHiddenElements: true })).toBeNull(),
  );
});

test('a sheet opens again while it is still closing', async () => {
  await renderComponent(<NoteEditor />);
  await pressButton('Open');
  await pressButton('Close');

  await pressButton('Open');

  expect(screen.getByRole('heading', { name: 'Edit note' })).toBeOnTheScreen();
});

test.each([
  ['Yes', true],
  ['Cancel', false],
  ['Close', false],
])('a confirmation above a sheet answers %s with %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  await renderComponent(<NoteEditor onAnswer={onAnswer} />);
  await pressButton('Open');
  await pressButton('Remove');

  await pressButton(buttonName);

  expect(onAnswer.mock.calls).toEqual([[expected]]);
});

test('the Android back button closes only the top sheet', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderComponent(<NoteEditor />);
  await pressButton('Open');
  await pressButton('Remove');

  await act(async () =>
    addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Edit note');
});

test('a long option list can be searched', async () => {
  const options = Array.from({ length: 200 }, (_, value) => ({ value, label: `Vial ${value}` }));
  const onSelect = jest.fn();
  await renderComponent(
    <OptionSheet visible title="Vial" options={options} onSelect={onSelect} onClose={jest.fn()} />,
  );

  fireEvent.changeText(screen.getByLabelText('Search options'), 'vial 150');
  await userEvent.press(screen.getByRole('radio', { name: 'Vial 150' }));

  expect(onSelect).toHaveBeenCalledWith(150);
});
