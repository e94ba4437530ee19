import { RoutineChecklistScreen } from '@/screens/today/RoutineChecklistScreen';

import { Stack } from '../Stack';

export type ReminderRouteParams = {
  RoutineChecklist: { routineId: string; date: string };
};

export function renderReminderRoutes() {
  return (
    <Stack.Group>
      <Stack.Screen name="RoutineChecklist" getComponent={() => RoutineChecklistScreen} />
    </Stack.Group>
  );
}
