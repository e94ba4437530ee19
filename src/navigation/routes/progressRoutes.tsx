import { PhotoComparisonScreen } from '@/screens/progress/PhotoComparisonScreen';

import { Stack } from '../Stack';

export type ProgressRouteParams = {
  PhotoComparison: undefined;
};

export function renderProgressRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="PhotoComparison" component={PhotoComparisonScreen} />
    </Stack.Group>
  );
}
