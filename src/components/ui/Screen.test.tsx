import { NavigationContext } from '@react-navigation/native';
import type { ContextType } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderComponent } from '@tests/support/renderComponent';

import { Screen } from './Screen';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['calls onBack of the focused screen', true, 1],
  ['skips a screen that another covers', false, 0],
])('the Android back button %s', async (_title, isFocused, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const navigation = { isFocused: () => isFocused } as ContextType<typeof NavigationContext>;
  const onBack = jest.fn();
  await renderComponent(
    <NavigationContext value={navigation}>
      <Screen title="Step" onBack={onBack}>
        {null}
      </Screen>
    </NavigationContext>,
  );

  const isHandled = addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(isFocused);
  expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
});
