import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@/domain/localDate';
import { selectNotificationPermission } from '@/store/reminderSettings';
import { saveRoutine, setRoutineActive } from '@/store/routineActions';
import { logItems, skipItems, snoozeItems } from '@/store/scheduleItemActions';
import { deleteSessions, saveSessions } from '@/store/sessionActions';
import { updateSettings } from '@/store/settings';
import { createReminderContext, type ReminderContext } from '@tests/support/createReminderContext';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { removeNotifications } from './removeReminders';

const TODAY_ITEM_ID = 'step-1:2027-01-11';
const TODAY_DUE_AT = toTimestamp('2027-01-11', '21:00');
const ROUTINE = buildRoutine({
  name: 'Evening routine',
  steps: [buildStep({ name: 'Zinc', defaultDose: 12.5, timeOfDay: '21:00' })],
});

const createContext = () => createReminderContext({ routines: [ROUTINE] });
const getPending = ({ services }: ReminderContext) => services.notifier.getPendingNotifications();
const getPendingIds = async (context: ReminderContext) =>
  (await getPending(context)).map(({ id }) => id);

it('schedules a reminder without a name or dose by default', async () => {
  const [notification] = await getPending(await createContext());
  expect(notification).toEqual({
    id: TODAY_ITEM_ID,
    dueAt: TODAY_DUE_AT,
    title: 'Routine reminder',
    body: 'A step is due.',
    target: { kind: 'scheduleItems', itemIds: [TODAY_ITEM_ID] },
  });
});

it('rewrites pending reminders when the user allows details', async () => {
  const context = await createContext();
  await updateSettings(context, { showsReminderDetails: true });
  await context.reconcile();
  const [notification] = await getPending(context);
  expect(notification).toMatchObject({ title: 'Evening routine', body: 'Zinc (12.5 mg)' });
});

it('schedules every reminder again when the queue is empty at launch', async () => {
  const context = await createContext();
  context.services.notifier.clearPending();
  await context.reconcile('launch');
  expect(await getPending(context)).toHaveLength(32);
});

it('renews pending reminders on foreground, because Android lists erased alarms', async () => {
  const context = await createContext();
  context.services.notifier.calls.length = 0;
  await context.reconcile('foreground');
  expect(context.services.notifier.calls).toHaveLength(32);
});

it('counts a reminder that the system is delivering late among the 64', async () => {
  const steps = ['10:00', '14:00', '18:00'].map((timeOfDay, index) =>
    buildStep({ id: `step-${index}`, timeOfDay }),
  );
  const context = await createReminderContext({ routines: [buildRoutine({ steps })] });
  context.services.clock.setNow(toTimestamp('2027-01-11', '10:10'));
  await context.reconcile('foreground');
  expect(await getPending(context)).toHaveLength(64);
});

it('keeps 64 pending for 12 daily steps and a 90-day step, the 90-day one among them', async () => {
  const dailySteps = Array.from({ length: 12 }, (_, index) =>
    buildStep({ id: `daily-${index}`, timeOfDay: `${10 + index}:00` }),
  );
  const toxinStep = buildStep({ id: 'toxin', recurrence: 'every_n', everyN: 90 });
  const context = await createReminderContext({
    routines: [buildRoutine({ steps: [...dailySteps, toxinStep] })],
  });
  const pendingIds = await getPendingIds(context);
  expect(pendingIds).toHaveLength(64);
  expect(pendingIds).toContain('toxin:2027-04-11');
});

it('makes one call after a session is saved for an upcoming item', async () => {
  const context = await createContext();
  context.services.notifier.calls.length = 0;
  await logItems(context, [TODAY_ITEM_ID]);
  await context.reconcile();
  expect(context.services.notifier.calls).toEqual([{ method: 'cancel', id: TODAY_ITEM_ID }]);
});

it('cancels the reminder of a skipped item', async () => {
  const context = await createContext();
  await skipItems(context, [TODAY_ITEM_ID]);
  await context.reconcile();
  expect(await getPendingIds(context)).not.toContain(TODAY_ITEM_ID);
});

it('moves the reminder with the time of its step', async () => {
  const context = await createContext();
  await context.updateSteps({ timeOfDay: '22:30' });
  await context.reconcile();
  expect((await getPending(context))[0]?.dueAt).toBe(toTimestamp('2027-01-11', '22:30'));
});

it('reminds again at the end of a snooze', async () => {
  const context = await createContext();
  context.services.clock.setNow(TODAY_DUE_AT);
  context.services.notifier.fireDue(TODAY_DUE_AT);
  await snoozeItems(context, [TODAY_ITEM_ID], TODAY_DUE_AT + HOUR_MS);
  await context.reconcile();
  expect((await getPending(context))[0]).toMatchObject({
    id: TODAY_ITEM_ID,
    dueAt: toTimestamp('2027-01-11', '22:00'),
  });
});

it('cancels everything when the routine turns reminders off', async () => {
  const context = await createContext();
  await saveRoutine(context, { ...ROUTINE, remindersOn: false });
  await context.reconcile();
  expect(await getPending(context)).toEqual([]);
});

it('cancels everything when the routine is paused', async () => {
  const context = await createContext();
  await setRoutineActive(context, ROUTINE.id, false);
  await context.reconcile();
  expect(await getPending(context)).toEqual([]);
});

it('keeps a reminder that the system is delivering late', async () => {
  const context = await createContext();
  context.services.clock.setNow(TODAY_DUE_AT + 10 * MINUTE_MS);
  await context.reconcile('foreground');
  expect(await getPendingIds(context)).toContain(TODAY_ITEM_ID);
});

it('dismisses a delivered reminder once its item is logged', async () => {
  const context = await createContext();
  context.services.clock.setNow(TODAY_DUE_AT);
  context.services.notifier.fireDue(TODAY_DUE_AT);
  await logItems(context, [TODAY_ITEM_ID]);
  await context.reconcile();
  expect(await context.services.notifier.getDeliveredNotifications()).toEqual([]);
});

it('repairs the queue on the run after a failure', async () => {
  const context = await createContext();
  await context.updateSteps({ timeOfDay: '22:30' });
  context.services.notifier.setFailing(true);
  await expect(context.reconcile()).rejects.toThrow('Simulated failure');
  context.services.notifier.setFailing(false);
  await context.reconcile();
  expect((await getPending(context))[0]?.dueAt).toBe(toTimestamp('2027-01-11', '22:30'));
});

it('records a denial and keeps nothing pending', async () => {
  const context = await createContext();
  context.services.notifier.setPermission('denied');
  await context.reconcile('foreground');
  expect(selectNotificationPermission(context.store.getState())).toBe('denied');
  expect(await getPending(context)).toEqual([]);
});

it('leaves no pending or delivered notification after removeNotifications', async () => {
  const context = await createContext();
  context.services.notifier.fireDue(TODAY_DUE_AT);
  await removeNotifications(context);
  expect(await getPending(context)).toEqual([]);
  expect(await context.services.notifier.getDeliveredNotifications()).toEqual([]);
});

describe('the reorder notification', () => {
  const vial = buildVial();
  const step = buildStep({
    treatmentTypeId: BUILTIN_TYPES.peptide.id,
    vialId: vial.id,
    defaultDose: 0.25,
  });
  const largeSession = buildSession({ vialId: vial.id, dose: 4 }, vial);

  const createLowSupplyContext = () =>
    createReminderContext({
      vials: [vial],
      sessions: [largeSession],
      routines: [buildRoutine({ steps: [step], remindersOn: false })],
    });

  function deliverAfter({ services }: ReminderContext, durationMs: number) {
    services.clock.advance(durationMs);
    return services.notifier.fireDue(services.clock.getNow());
  }

  it('names no product by default', async () => {
    expect(await getPending(await createLowSupplyContext())).toEqual([
      {
        id: 'reorder:vial-1',
        dueAt: NOW + MINUTE_MS,
        title: 'Time to reorder',
        body: 'One of your supplies is running low.',
        target: { kind: 'vial', vialId: 'vial-1' },
      },
    ]);
  });

  it('names the product when the user allows details', async () => {
    const context = await createLowSupplyContext();
    await updateSettings(context, { showsReminderDetails: true });
    await context.reconcile();
    expect((await getPending(context))[0]?.body).toBe('BPC-157 is running low.');
  });

  it('is not sent again while the vial stays low', async () => {
    const context = await createLowSupplyContext();
    deliverAfter(context, DAY_MS);
    await context.reconcile('launch');
    expect(await getPending(context)).toEqual([]);
  });

  it('is not sent again after the routine is paused and resumed', async () => {
    const context = await createLowSupplyContext();
    deliverAfter(context, DAY_MS);
    await setRoutineActive(context, 'routine-1', false);
    await context.reconcile();
    await setRoutineActive(context, 'routine-1', true);
    await context.reconcile();
    expect(await getPending(context)).toEqual([]);
  });

  it('is sent again after the supply has risen above the threshold', async () => {
    const context = await createLowSupplyContext();
    deliverAfter(context, DAY_MS);
    await deleteSessions(context, [largeSession.id]);
    await context.reconcile();
    await saveSessions(context, [largeSession]);
    await context.reconcile();
    expect(await getPendingIds(context)).toEqual(['reorder:vial-1']);
  });

  it('is still sent when the first attempt to schedule it fails', async () => {
    const context = await createLowSupplyContext();
    await deleteSessions(context, [largeSession.id]);
    await context.reconcile();
    await saveSessions(context, [largeSession]);
    context.services.notifier.setFailing(true);
    await expect(context.reconcile()).rejects.toThrow('Simulated failure');
    context.services.notifier.setFailing(false);
    deliverAfter(context, DAY_MS);
    await context.reconcile('foreground');
    expect(await getPendingIds(context)).toEqual(['reorder:vial-1']);
  });
});
