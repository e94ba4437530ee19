import { DAY_MS, getUtcOffsetMinutes, toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { RoutineStep } from '@/domain/records/routine';
import { RECENT_DAY_COUNT } from '@/domain/schedule/itemStatus';
import type { StepSchedule } from '@/domain/schedule/stepSchedule';
import { planScheduleItems } from '@/store/scheduleItemPlanning';
import { isItemOpen, selectOpenItems } from '@/store/scheduleSelectors';
import {
  selectStepItems,
  selectStepItemsFrom,
  selectStepSchedule,
  selectStepTitle,
} from '@/store/stepSelectors';
import type { Tables } from '@/store/tables';

import type { Reconciler } from './Reconciler';

/**
 * What a step was last planned from. Logging or skipping an item needs no new plan, unless it was
 * the step's last upcoming one.
 */
interface StepInputs {
  schedule: StepSchedule;
  /** The day, the UTC offset, the title, the item count and whether an item is upcoming. */
  key: string;
  /** Planning left these logged or skipped items as they were, so one that reopens may be stale. */
  closedItemIds: string[];
}

type InputsByStep = ReadonlyMap<string, StepInputs>;

export function createScheduleItemReconciler(): Reconciler {
  let plannedInputs: InputsByStep = new Map();

  return {
    dependencies: ['routines', 'sessions', 'scheduleItems', 'vials', 'products', 'treatmentTypes'],
    async reconcile({ services, store }, triggers) {
      if (triggers.size > 1 || !triggers.has('recordChange')) plannedInputs = new Map();

      let inputs = plannedInputs;
      const planChanges = (tables: Tables) => {
        const now = services.clock.getNow();
        inputs = selectStepInputs(tables, now, plannedInputs);
        return planScheduleItems(tables, now, {
          needsPlanning: (_routine, { id }) => inputs.get(id) !== plannedInputs.get(id),
          isHistoryCurrent: ({ id }) =>
            inputs.get(id)?.schedule === plannedInputs.get(id)?.schedule,
        });
      };

      // Most runs change nothing and need not wait for the write queue.
      if (planChanges(store.getState()).scheduleItems) await store.commit(planChanges);
      plannedInputs = inputs;
    },
  };
}

/** A step that needs no new plan keeps its object from `plannedInputs`. */
function selectStepInputs(
  tables: Tables,
  now: Timestamp,
  plannedInputs: InputsByStep,
): InputsByStep {
  const today = toLocalDate(now);
  const utcOffsetMinutes = getUtcOffsetMinutes(now);
  const inputs = new Map<string, StepInputs>();
  for (const routine of tables.routines.records) {
    for (const step of routine.steps) {
      const schedule = selectStepSchedule(tables, routine, step);
      const key = [
        today,
        utcOffsetMinutes,
        selectStepTitle(tables, step),
        selectStepItems(tables, step.id).length,
        hasUpcomingItem(tables, step, today),
      ].join();
      const planned = plannedInputs.get(step.id);
      const isCurrent =
        planned?.schedule === schedule &&
        planned.key === key &&
        selectOpenItems(tables, planned.closedItemIds).length === 0;
      inputs.set(
        step.id,
        isCurrent
          ? planned
          : { schedule, key, closedItemIds: selectClosedItemIds(tables, step, now) },
      );
    }
  }
  return inputs;
}

/** True when the step has an open item after `today`. */
function hasUpcomingItem(tables: Tables, step: RoutineStep, today: LocalDate): boolean {
  const item = selectStepItems(tables, step.id).findLast(
    (other) => other.date <= today || isItemOpen(tables, other),
  );
  return item !== undefined && item.date > today;
}

/** The step's recent and future items that are logged or skipped. */
function selectClosedItemIds(tables: Tables, step: RoutineStep, now: Timestamp): string[] {
  return selectStepItemsFrom(tables, step.id, now - (RECENT_DAY_COUNT + 1) * DAY_MS)
    .filter((item) => !isItemOpen(tables, item))
    .map((item) => item.id);
}
