import type { Changes } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine } from '@/domain/records/routine';
import {
  applyRoutineActive,
  applyRoutineInput,
  type RoutineInput,
  updateSteps,
} from '@/domain/schedule/routineEdits';
import { createSealedCopy } from '@/domain/vial';

import type { AppContext } from './AppContext';
import { planScheduleItems } from './scheduleItemPlanning';
import type { Tables } from './tables';

/** Stores a routine together with its items, so that no screen shows one without the other. */
function putRoutine(tables: Tables, routine: Routine, now: Timestamp): Changes {
  const routines = [...tables.routines.records.filter(({ id }) => id !== routine.id), routine];
  return {
    routines: { put: [routine] },
    ...planScheduleItems(tables, now, { routines, needsPlanning: (other) => other === routine }),
  };
}

/** Creates the routine `input.id`, or replaces it. Saving the same input twice stores one routine. */
export function saveRoutine({ services, store }: AppContext, input: RoutineInput): Promise<void> {
  return store.commit((tables) => {
    const now = services.clock.getNow();
    const routine = applyRoutineInput(tables.routines.getById(input.id), input, now);
    return putRoutine(tables, routine, now);
  });
}

export function setRoutineActive(
  { services, store }: AppContext,
  routineId: string,
  active: boolean,
): Promise<void> {
  return store.commit((tables) => {
    const now = services.clock.getNow();
    const routine = tables.routines.getById(routineId);
    return routine ? putRoutine(tables, applyRoutineActive(routine, active, now), now) : {};
  });
}

/** Sessions stay, and so do the routine's logged, skipped and missed items. */
export function deleteRoutine({ services, store }: AppContext, routineId: string): Promise<void> {
  return store.commit((tables) => ({
    routines: { remove: [routineId] },
    ...planScheduleItems(tables, services.clock.getNow(), {
      routines: tables.routines.records.filter(({ id }) => id !== routineId),
      needsPlanning: () => false,
    }),
  }));
}

function moveSteps(tables: Tables, sourceVialId: string, targetVialId: string): Changes {
  return updateSteps(
    tables.routines.records,
    (step) => step.vialId === sourceVialId,
    (step) => ({ ...step, vialId: targetVialId }),
  );
}

/** The steps keep their dose. The draw follows the target's concentration. */
export function moveStepsToVial(
  { store }: AppContext,
  sourceVialId: string,
  targetVialId: string,
): Promise<void> {
  return store.commit((tables) => moveSteps(tables, sourceVialId, targetVialId));
}

/** Adds a sealed copy of the vial, moves the steps to it and resolves to its ID. */
export async function moveStepsToVialCopy(
  { services, store }: AppContext,
  sourceVialId: string,
): Promise<string> {
  const id = services.idGenerator.createId();
  await store.commit((tables) => {
    const source = tables.vials.getById(sourceVialId);
    if (!source) throw new Error(`sourceVialId ${sourceVialId} matches no vial`);
    const copy = createSealedCopy(source, { id, createdAt: services.clock.getNow() });
    return { vials: { put: [copy] }, ...moveSteps(tables, sourceVialId, id) };
  });
  return id;
}
