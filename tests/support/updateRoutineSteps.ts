import type { RoutineStep } from '@/domain/records/routine';
import type { AppContext } from '@/store/AppContext';
import { saveRoutine } from '@/store/routineActions';

/** Applies `update` to every step of the first routine, as the routine editor would. */
export async function updateRoutineSteps(context: AppContext, update: Partial<RoutineStep>) {
  const [routine] = context.store.getState().routines.records;
  if (!routine) throw new Error('updateRoutineSteps requires a stored routine');
  const steps = routine.steps.map((step) => ({ ...step, ...update }));
  await saveRoutine(context, { ...routine, steps });
}
