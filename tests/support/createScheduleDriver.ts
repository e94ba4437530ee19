import { toTimeOfDay, toTimestamp } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import type { LocalDate, TimeOfDay } from '@/domain/records/fields';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { SessionInput } from '@/domain/session';
import { selectItemDetails, selectItemStatus } from '@/store/scheduleSelectors';
import { saveSessions } from '@/store/sessionActions';
import { createScheduleItemReconciler } from '@/sync/createScheduleItemReconciler';
import type { SyncTrigger } from '@/sync/Reconciler';

import { createTestContext } from './createTestContext';
import { buildRoutine, buildStep } from './routineFixtures';
import { updateRoutineSteps } from './updateRoutineSteps';

/** A store and the schedule item reconciler, without React. Each method ends with a reconciler run. */
export async function createScheduleDriver(records: Partial<Dataset>) {
  const context = await createTestContext(records);
  const { services, store } = context;
  const reconciler = createScheduleItemReconciler();
  const reconcile = (trigger: SyncTrigger = 'recordChange') =>
    reconciler.reconcile(context, new Set([trigger]));

  /** The items with `startDate <= date <= endDate`. */
  const getItems = (startDate: LocalDate, endDate = startDate) =>
    store
      .getState()
      .scheduleItems.records.filter(({ date }) => date >= startDate && date <= endDate);

  function getItem(date: LocalDate): ScheduleItem {
    const [item] = getItems(date);
    if (!item) throw new Error(`no schedule item has date ${date}`);
    return item;
  }

  async function saveSession(input: Partial<SessionInput> & Pick<SessionInput, 'treatmentTypeId'>) {
    const occurredAt = services.clock.getNow();
    await saveSessions(context, [{ occurredAt, area: 'face', doseUnit: 'none', ...input }]);
    await reconcile();
  }

  await reconcile('launch');
  return {
    context,
    reconcile,
    getItems,
    getItem,
    saveSession,

    /** One `date time status` string per item. */
    describeItems: (startDate: LocalDate, endDate = startDate) =>
      getItems(startDate, endDate).map((item) => {
        const status = selectItemStatus(store.getState(), item, services.clock.getNow());
        return `${item.date} ${toTimeOfDay(item.dueAt)} ${status}`;
      }),

    async openAt(date: LocalDate, timeOfDay: TimeOfDay) {
      services.clock.setNow(toTimestamp(date, timeOfDay));
      await reconcile('foreground');
    },

    logItem: (date: LocalDate, overrides: Partial<SessionInput> = {}) =>
      saveSession({
        ...selectItemDetails(store.getState(), getItem(date)).sessionDefaults,
        ...overrides,
      }),

    async skipItem(date: LocalDate) {
      await store.commit(() => ({ scheduleItems: { put: [{ ...getItem(date), skipped: true }] } }));
      await reconcile();
    },

    async changeSteps(update: Partial<RoutineStep>) {
      await updateRoutineSteps(context, update);
      await reconcile();
    },
  };
}

/** A driver for one routine with one step. The clock is at Monday 2027-01-11 08:04. */
export function createStepDriver(step: Partial<RoutineStep> = {}, routine: Partial<Routine> = {}) {
  return createScheduleDriver({
    routines: [buildRoutine({ steps: [buildStep(step)], ...routine })],
  });
}
