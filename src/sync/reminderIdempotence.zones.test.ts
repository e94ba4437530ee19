import fc from 'fast-check';

import { HOUR_MS, toLocalDate, toTimeOfDay, toTimestamp } from '@/domain/localDate';
import type { RoutineStep } from '@/domain/records/routine';
import { parseItemReference } from '@/domain/reminders/calendarEvent';
import { verifyEntitlement } from '@/store/entitlementActions';
import { enableCalendarSync } from '@/store/reminderSettings';
import { logItems, skipItems } from '@/store/scheduleItemActions';
import { createReminderContext, type ReminderContext } from '@tests/support/createReminderContext';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { createCalendarReconciler } from './createCalendarReconciler';
import { createNotificationReconciler } from './createNotificationReconciler';

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 25 };
/** A few days before the 2027 daylight saving changes of America, Europe and Australia. */
const START_DATES = ['2027-03-10', '2027-03-25', '2027-04-01', '2027-09-30', '2027-10-28'];

const timeArbitrary = fc.constantFrom('00:00', '01:30', '02:30', '08:00', '23:59');
const recurrenceArbitrary = fc.constantFrom<Partial<RoutineStep>>(
  { recurrence: 'daily' },
  { recurrence: 'every_n', everyN: 3.5 },
  { recurrence: 'every_n', everyN: 90 },
  { recurrence: 'weekdays', weekdays: 0b0100101 },
  { recurrence: 'after_last_session', everyN: 10 },
);
const scenarioArbitrary = fc.record({
  startDate: fc.constantFrom(...START_DATES),
  steps: fc.array(fc.tuple(recurrenceArbitrary, timeArbitrary), { minLength: 1, maxLength: 5 }),
  operations: fc.array(
    fc.oneof(
      fc.record({ kind: fc.constant('advance'), hourCount: fc.integer({ min: 1, max: 200 }) }),
      fc.record({ kind: fc.constantFrom('log', 'skip'), itemIndex: fc.nat(5) }),
      fc.record({ kind: fc.constant('move'), timeOfDay: timeArbitrary }),
    ),
    { maxLength: 5 },
  ),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createContextAt(startDate: string, steps: RoutineStep[]): Promise<ReminderContext> {
  const context = await createReminderContext({
    routines: [buildRoutine({ startDate, steps, calendarSyncOn: true })],
  });
  context.services.clock.setNow(toTimestamp(startDate));
  await verifyEntitlement(context);
  await enableCalendarSync(context);
  await context.reconcile('launch');
  return context;
}

async function runScenario({ startDate, steps, operations }: Scenario): Promise<ReminderContext> {
  const context = await createContextAt(
    startDate,
    steps.map(([recurrence, timeOfDay], index) =>
      buildStep({ id: `step-${index}`, timeOfDay, ...recurrence }),
    ),
  );
  const { clock, notifier } = context.services;
  for (const operation of operations) {
    if (operation.kind === 'advance') {
      clock.advance(operation.hourCount * HOUR_MS);
      notifier.fireDue(clock.getNow());
      await verifyEntitlement(context);
    } else if (operation.kind === 'move') {
      await context.updateSteps({ timeOfDay: operation.timeOfDay });
    } else {
      const item = context.store.getState().scheduleItems.records[operation.itemIndex];
      await (operation.kind === 'log' ? logItems : skipItems)(context, item ? [item.id] : []);
    }
    await context.reconcile(operation.kind === 'advance' ? 'foreground' : 'recordChange');
  }
  return context;
}

function assertForAllScenarios(check: (context: ReminderContext) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => check(await runScenario(scenario))),
    PROPERTY_OPTIONS,
  );
}

it('makes no notifier call on a second run', () =>
  assertForAllScenarios(async ({ services, reconcile }) => {
    services.notifier.calls.length = 0;
    await reconcile();
    expect(services.notifier.calls).toEqual([]);
  }));

it('leaves the same notifications pending after a relaunch', () =>
  assertForAllScenarios(async ({ services, reconcile }) => {
    const expectedNotifications = await services.notifier.getPendingNotifications();
    await reconcile('launch');
    expect(await services.notifier.getPendingNotifications()).toEqual(expectedNotifications);
  }));

it('only reads the calendar after a relaunch', () =>
  assertForAllScenarios(async ({ services, reconcile }) => {
    services.calendar.calls.length = 0;
    await reconcile('launch');
    expect(services.calendar.calls).toEqual(['getEvents']);
  }));

it('commits nothing on a second run', () =>
  assertForAllScenarios(async ({ store, reconcile }) => {
    const expectedTables = store.getState();
    await reconcile('launch');
    expect(store.getState()).toBe(expectedTables);
  }));

it('keeps one event for each scheduled time, at the time of its item', () =>
  assertForAllScenarios(async ({ services, store }) => {
    const { scheduleItems } = store.getState();
    const items = scheduleItems
      .getRange(toTimestamp(toLocalDate(services.clock.getNow())), Infinity)
      .filter((item) => !item.skipped);
    const expectedTimes = [...new Set(items.map((item) => item.dueAt))];
    const events = services.calendar.getAllEvents();
    expect(events.map((event) => event.startAt)).toEqual(expectedTimes);
    expect(
      events.map((event) => scheduleItems.getById(parseItemReference(event.notes))?.dueAt),
    ).toEqual(expectedTimes);
  }));

it.each(START_DATES)('reminds at 08:00 local time on each day from %s', async (startDate) => {
  const { services } = await createContextAt(startDate, [buildStep()]);
  const reminderTimes = (await services.notifier.getPendingNotifications())
    .filter(({ target }) => target.kind === 'scheduleItems')
    .map(({ dueAt }) => toTimeOfDay(dueAt));
  expect(reminderTimes).toEqual(Array<string>(31).fill('08:00'));
});

it('moves reminders and events that were planned in another zone', async () => {
  const { services, store, reconcile } = await createContextAt('2027-03-10', [buildStep()]);
  // Items generated five hours further west hold the same dates and later instants.
  await store.commit(({ scheduleItems }) => ({
    scheduleItems: {
      put: scheduleItems.records.map((item) => ({ ...item, dueAt: item.dueAt + 5 * HOUR_MS })),
    },
  }));
  await createNotificationReconciler().reconcile({ services, store }, new Set(['launch']));
  await createCalendarReconciler().reconcile({ services, store }, new Set(['launch']));

  await reconcile('launch');

  const [notification] = await services.notifier.getPendingNotifications();
  expect(notification?.dueAt).toBe(toTimestamp('2027-03-10', '08:00'));
  expect(services.calendar.getAllEvents().map(({ startAt }) => toTimeOfDay(startAt))).toEqual(
    Array<string>(31).fill('08:00'),
  );
});
