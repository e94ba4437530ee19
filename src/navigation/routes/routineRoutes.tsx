import type { RoutineStep } from '@/domain/records/routine';
import type { RoutineInput } from '@/domain/schedule/routineEdits';
import type { StarterLayoutId } from '@/domain/schedule/starterLayouts';
import { StepEditorScreen } from '@/screens/routines/StepEditorScreen';
import { MoveStepsScreen } from '@/screens/routines/MoveStepsScreen';
import { RoutinesScreen } from '@/screens/routines/RoutinesScreen';
import { RoutineEditorScreen } from '@/screens/routines/RoutineEditorScreen';

import { Stack } from '../Stack';

export type RoutineRouteParams = {
  Routines: undefined;
  RoutineEditor:
    | {
        routineId?: string;
        copyOfRoutineId?: string;
        starterLayoutId?: StarterLayoutId;
        /** Set by the step editor as it closes. An absent `step` removes the step `stepId`. */
        stepChange?: { stepId: string; step?: RoutineStep };
      }
    | undefined;
  /** Edits a step of the routine editor's draft, or adds one if the draft has no step `stepId`. */
  StepEditor: { draft: RoutineInput; stepId: string };
  MoveSteps: { vialId: string };
};

export function renderRoutineRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="Routines" getComponent={() => RoutinesScreen} />
      <Stack.Screen name="RoutineEditor" getComponent={() => RoutineEditorScreen} />
      <Stack.Screen name="StepEditor" getComponent={() => StepEditorScreen} />
      <Stack.Screen name="MoveSteps" getComponent={() => MoveStepsScreen} />
    </Stack.Group>
  );
}
