import fc from 'fast-check';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import * as stepPlanning from '@/domain/schedule/planStepItems';
import { skipItems, unskipItems } from '@/store/scheduleItemActions';
import { planScheduleItems } from '@/store/scheduleItemPlanning';
import { deleteSessions } from '@/store/sessionActions';
import { createStepDriver } from '@tests/support/createScheduleDriver';
import { NOW } from '@tests/support/records';
import { buildStep } from '@tests/support/routineFixtures';

const { microneedling } = BUILTIN_TYPES;

afterEach(() => jest.restoreAllMocks());

describe('incremental runs', () => {
  const steps = [buildStep(), buildStep({ id: 'step-2', timeOfDay: '21:00' })];

  it('plans no step after an item is logged', async () => {
    const driver = await createStepDriver({}, { steps });
    // The run that the commit of the first items triggers.
    await driver.reconcile();
    const planStepItems = jest.spyOn(stepPlanning, 'planStepItems');
    await driver.logItem('2027-01-11');
    expect(planStepItems).not.toHaveBeenCalled();
  });

  it('plans only the step whose item reopens', async () => {
    const driver = await createStepDriver({}, { steps });
    await driver.logItem('2027-01-11', { id: 'session-1' });
    await driver.reconcile('foreground');
    const planStepItems = jest.spyOn(stepPlanning, 'planStepItems');
    await deleteSessions(driver.context, ['session-1']);
    await driver.reconcile();
    expect(planStepItems.mock.calls.map(([input]) => input.schedule.step.id)).toEqual(['step-1']);
  });

  it('leaves nothing for a full plan to change', async () => {
    const stepArbitrary = fc.record(
      {
        recurrence: fc.constantFrom('every_n', 'after_last_session'),
        everyN: fc.constantFrom(1, 3.5, 20, 90),
        pauseAfter: fc.constant({ treatmentTypeId: microneedling.id, dayCount: 5 }),
      },
      { requiredKeys: ['recurrence', 'everyN'] },
    );
    const commandArbitrary = fc.record({
      name: fc.constantFrom('log', 'skip', 'unskip', 'delete', 'pause', 'changeDose'),
      index: fc.nat(40),
    });
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 25 });

    await fc.assert(
      fc.asyncProperty(stepArbitrary, commandsArbitrary, async (step, commands) => {
        const driver = await createStepDriver(step, { startDate: '2026-12-20' });
        const { context } = driver;
        for (const { name, index } of commands) {
          const { scheduleItems, sessions } = context.store.getState();
          const item = scheduleItems.records[index % scheduleItems.records.length];
          const session = sessions.records[index % sessions.records.length];
          if (name === 'log' && item) await driver.logItem(item.date);
          if (name === 'skip' && item) await skipItems(context, [item.id]);
          if (name === 'unskip' && item) await unskipItems(context, [item.id]);
          if (name === 'delete' && session) await deleteSessions(context, [session.id]);
          if (name === 'changeDose')
            await driver.changeSteps({ defaultDose: index + 1, doseUnit: 'mg' });
          if (name === 'pause') {
            await driver.saveSession({
              treatmentTypeId: microneedling.id,
              occurredAt: NOW - index * DAY_MS,
            });
          }
          await driver.reconcile();

          const { scheduleItems: change } = planScheduleItems(context.store.getState(), NOW);
          // An item that reopens before the recent days waits for the next full plan.
          const recentIds = change?.remove?.filter((id) => id >= 'step-1:2027-01-04') ?? [];
          expect({ put: change?.put ?? [], recentIds }).toEqual({ put: [], recentIds: [] });
        }
      }),
      { seed: 20270111, numRuns: 100 },
    );
  });

  it('does not commit when the items are current', async () => {
    const driver = await createStepDriver({}, { steps });
    const commit = jest.spyOn(driver.context.store, 'commit');
    await driver.reconcile('foreground');
    expect(commit).not.toHaveBeenCalled();
  });
});
