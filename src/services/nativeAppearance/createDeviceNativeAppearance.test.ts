import { Appearance } from 'react-native';

import { createDeviceNativeAppearance } from './createDeviceNativeAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the appearance %s sets the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createDeviceNativeAppearance().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
