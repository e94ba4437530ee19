import { DAY_MS, getUtcOffsetMinutes, toEpochDay } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import { RECENT_DAY_COUNT } from '@/domain/schedule/itemStatus';
import type { StepSchedule } from '@/domain/schedule/stepSchedule';
import { planScheduleItems } from '@/store/scheduleItemPlanning';
import { SESSIONS_BY_SCHEDULE_ITEM } from '@/store/sessionIndexes';
import { selectStepSchedule, selectStepTitle } from '@/store/stepSelectors';
import type { Tables } from '@/store/tables';

import type { Reconciler } from './Reconciler';

/** Everything that planning reads for one step. Equal inputs need no second planning. */
interface StepInputs {
  schedule: StepSchedule;
  key: string;
}

export function createScheduleItemReconciler(): Reconciler {
  let plannedInputs = new Map<string, StepInputs>();

  return {
    dependencies: ['routines', 'sessions', 'scheduleItems', 'vials', 'products', 'treatmentTypes'],
    async reconcile({ services, store }, triggers) {
      if (triggers.size > 1 || !triggers.has('recordChange')) plannedInputs = new Map();

      let inputs = plannedInputs;
      const planChanges = (tables: Tables) => {
        const now = services.clock.getNow();
        inputs = selectStepInputs(tables, now);
        const needsPlanning = (_routine: Routine, { id }: RoutineStep) =>
          !areInputsEqual(inputs.get(id), plannedInputs.get(id));
        const isHistoryCurrent = ({ id }: RoutineStep) =>
          inputs.get(id)?.schedule === plannedInputs.get(id)?.schedule;
        return planScheduleItems(tables, now, { needsPlanning, isHistoryCurrent });
      };

      // Most runs change nothing and need not wait for the write queue.
      if (planChanges(store.getState()).scheduleItems) await store.commit(planChanges);
      plannedInputs = inputs;
    },
  };
}

function areInputsEqual(first: StepInputs | undefined, second: StepInputs | undefined): boolean {
  return first?.schedule === second?.schedule && first?.key === second?.key;
}

function selectStepInputs(tables: Tables, now: Timestamp): Map<string, StepInputs> {
  const closedDatesByStep = selectClosedDatesByStep(tables, now);
  const clockKey = `${toEpochDay(now)},${getUtcOffsetMinutes(now)}`;
  const inputs = new Map<string, StepInputs>();
  for (const routine of tables.routines.records) {
    for (const step of routine.steps) {
      inputs.set(step.id, {
        schedule: selectStepSchedule(tables, routine, step),
        key: `${clockKey},${closedDatesByStep.get(step.id) ?? ''},${selectStepTitle(tables, step)}`,
      });
    }
  }
  return inputs;
}

/** The concatenated dates of each step's recent and future items that are logged or skipped. */
function selectClosedDatesByStep(tables: Tables, now: Timestamp): Map<string, string> {
  const sessionsByItem = tables.sessions.getGroups(SESSIONS_BY_SCHEDULE_ITEM);
  const datesByStep = new Map<string, string>();
  const startAt = now - (RECENT_DAY_COUNT + 1) * DAY_MS;
  for (const item of tables.scheduleItems.getRange(startAt, Infinity)) {
    if (item.skipped || sessionsByItem.has(item.id)) {
      datesByStep.set(item.stepId, (datesByStep.get(item.stepId) ?? '') + item.date);
    }
  }
  return datesByStep;
}
