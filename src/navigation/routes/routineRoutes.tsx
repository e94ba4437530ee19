import { MoveStepsScreen } from '@/screens/routines/MoveStepsScreen';
import { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
import { RoutineEditorScreen } from '@/screens/routines/RoutineEditorScreen';

import { Stack } from '../Stack';

export type RoutineRouteParams = {
  Routines: undefined;
  RoutineEditor: { routineId?: string; copyOfRoutineId?: string } | undefined;
  MoveSteps: { vialId: string };
};

export function renderRoutineRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Routines" component={RoutinesScreen} />
      <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
      <Stack.Screen name="MoveSteps" component={MoveStepsScreen} />
    </Stack.Group>
  );
}
