import { CoverageScreen } from '@/screens/map/CoverageScreen';

import { Stack } from '../Stack';

export type MapRouteParams = {
  Coverage: undefined;
};

export function renderMapRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Coverage" component={CoverageScreen} />
    </Stack.Group>
  );
}
