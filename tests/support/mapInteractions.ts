import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { press } from './interactions';
import { flushAsyncWork } from './renderApp';
import { openNewSession } from './sessionForm';

/** Taps the unzoomed face diagram at normalized canvas coordinates. */
export async function tapFace(x: number, y: number): Promise<void> {
  const canvas = await screen.findByLabelText(/^Face map[.,]/);
  // Jest has no layout engine. A square viewport shows exactly the whole canvas.
  const side = Number(StyleSheet.flatten(canvas.props.style as ViewStyle).height);
  fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: side, height: side } } });
  await flushAsyncWork();
  await flushAsyncWork(() =>
    fireGestureHandler(getByGestureTestId('site-canvas-tap'), [{ x: x * side, y: y * side }]),
  );
}

/** Starts a new session of the named treatment type and opens its pick mode. */
export async function openPickMode(treatmentName: string): Promise<void> {
  await openNewSession(treatmentName);
  await press(/^Sites/);
}
