import { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
import { RoutineEditorScreen } from '@/screens/routines/RoutineEditorScreen';

import { Stack } from '../Stack';

export type RoutineRouteParams = {
  Routines: undefined;
  RoutineEditor: { routineId?: string } | undefined;
};

export function renderRoutineRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Routines" component={RoutinesScreen} />
      <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
    </Stack.Group>
  );
}
