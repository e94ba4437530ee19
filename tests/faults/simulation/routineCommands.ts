import { createItemSessionInput } from '@/store/itemSessionInput';
import { deleteRoutine, saveRoutine, setRoutineActive } from '@/store/routineActions';
import { skipItems, snoozeItems, unskipItems } from '@/store/scheduleItemActions';
import { saveSessions } from '@/store/sessionActions';
import { buildStep } from '@tests/support/routineFixtures';

import type { CommandTable } from './Command';
import {
  DAY_MS,
  getStatus,
  getToday,
  HOUR_MS,
  listOpenItems,
  toWallTime,
  type Model,
  type ModelItem,
  type ModelRoutine,
} from './model';
import { requireValue } from './recordCommands';

const MAX_ROUTINE_COUNT = 4;
/** Daylight saving skips or repeats 01:30, 02:15 or both, depending on the zone. */
const TIMES_OF_DAY = ['00:00', '01:30', '02:15', '08:00', '20:00', '23:59'];

function toRoutineInput(routine: ModelRoutine) {
  const { id, startDate, remindersOn, calendarSyncOn, intervalDays, timeOfDay } = routine;
  const step = buildStep({ id, recurrence: 'every_n', everyN: intervalDays, timeOfDay });
  return { id, name: id, startDate, remindersOn, calendarSyncOn, steps: [step] };
}

function isWithinDays({ now }: Model, dayCount: number) {
  return (item: ModelItem) => Math.abs(item.dueAt - now) < dayCount * DAY_MS;
}

/** Changes to routines and their items. Each is one commit. */
export const ROUTINE_COMMANDS: CommandTable = {
  createRoutine({ model, context, id, pick }) {
    const routine: ModelRoutine = {
      id,
      startDate: getToday(model),
      intervalDays: pick(model.records.routines.length < MAX_ROUTINE_COUNT ? [1, 1, 2, 7] : []),
      timeOfDay: pick(TIMES_OF_DAY),
      remindersOn: true,
      calendarSyncOn: true,
      createdAt: model.now,
      changedAt: toWallTime(model.now),
      pauses: [],
    };
    return {
      requiresEntitlement: true,
      runOnApp: () => saveRoutine(context, toRoutineInput(routine)),
      applyToModel: () => model.records.routines.push(routine),
    };
  },

  changeStepTime({ model, context, pick }) {
    const routine = pick(model.records.routines);
    const timeOfDay = pick(TIMES_OF_DAY.filter((time) => time !== routine.timeOfDay));
    return {
      runOnApp: () => saveRoutine(context, toRoutineInput({ ...routine, timeOfDay })),
      applyToModel: () => Object.assign(routine, { timeOfDay, changedAt: toWallTime(model.now) }),
    };
  },

  setRoutineSwitches({ model, context, pick }) {
    const routine = pick(model.records.routines);
    const switches = {
      remindersOn: pick([true, true, false]),
      calendarSyncOn: pick([true, true, false]),
    };
    return {
      runOnApp: () => saveRoutine(context, toRoutineInput({ ...routine, ...switches })),
      applyToModel: () => Object.assign(routine, switches),
    };
  },

  pauseOrResumeRoutine({ model, context, pick }) {
    const routine = pick(model.records.routines);
    const openPause = routine.pauses.find(({ end }) => end === undefined);
    return {
      runOnApp: () => setRoutineActive(context, routine.id, openPause !== undefined),
      applyToModel() {
        if (openPause) openPause.end = toWallTime(model.now);
        else routine.pauses.push({ start: toWallTime(model.now) });
      },
    };
  },

  deleteRoutine({ model: { records }, context, pick }) {
    const { id } = pick(records.routines.length > 2 ? records.routines : []);
    return {
      runOnApp: () => deleteRoutine(context, id),
      applyToModel: () => (records.routines = records.routines.filter((other) => other.id !== id)),
    };
  },

  logItem({ model, context, id, pick }) {
    const { id: itemId } = pick(listOpenItems(model).filter(isWithinDays(model, 3)));
    const tables = context.store.getState();
    const item = requireValue(tables.scheduleItems.getById(itemId));
    const occurredAt = model.now;
    return {
      requiresEntitlement: true,
      runOnApp: () =>
        saveSessions(context, [{ ...createItemSessionInput(tables, item, occurredAt), id }]),
      applyToModel: () =>
        model.records.sessions.push({ id, kind: 'other', occurredAt, itemId, photos: [] }),
    };
  },

  skipItem({ model, context, pick }) {
    const item = pick(listOpenItems(model).filter(isWithinDays(model, 3)));
    return {
      runOnApp: () => skipItems(context, [item.id]),
      applyToModel: () => (item.skipped = true),
    };
  },

  undoSkip({ model, context, pick }) {
    const item = pick(model.records.items.filter(({ skipped }) => skipped).slice(-3));
    return {
      runOnApp: () => unskipItems(context, [item.id]),
      applyToModel: () => (item.skipped = false),
    };
  },

  snoozeItem({ model, context, pick }) {
    const item = pick(
      model.records.items.filter(
        (other) => other.dueAt <= model.now && getStatus(model, other) === 'due',
      ),
    );
    const snoozedUntil = model.now + HOUR_MS;
    return {
      runOnApp: () => snoozeItems(context, [item.id], snoozedUntil),
      applyToModel: () => (item.snoozedUntil = snoozedUntil),
    };
  },
};
