import fc from 'fast-check';

import { ReadOnlyError } from '@/store/readOnly';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { seedRecords } from '@dev/sampleData/seedRecords';
import { ZINC_PRODUCT } from '@tests/support/healthFixtures';

import { FAULT_KINDS, type Fault } from '../createFaultInjector';
import { InapplicableCommandError, type CommandInput, type CommandTable } from './Command';
import { expectAppToMatchModel } from './expectAppToMatchModel';
import { canCreate, createModel, DAY_MS, reconcileModel, toWallTime } from './model';
import {
  CLOCK_COMMANDS,
  configureServices,
  PHONE_COMMANDS,
  RARE_COMMANDS,
  TIME_ZONES,
} from './phoneCommands';
import { RECORD_COMMANDS } from './recordCommands';
import { ROUTINE_COMMANDS } from './routineCommands';
import { setTimeZone } from './setTimeZone';
import { SimulatedApp } from './SimulatedApp';

const FIRST_SEED = Number(process.env.SIMULATION_SEED ?? 1);
const YEAR_COUNT = Number(process.env.SIMULATION_YEAR_COUNT ?? 1);
const SEEDS = Array.from({ length: YEAR_COUNT }, (_, index) => FIRST_SEED + index);

const START_AT = Date.parse('2027-01-11T08:00Z');
const END_AT = START_AT + 365 * DAY_MS;
const REPORTED_STEP_COUNT = 15;

const COMMAND_GROUPS = [
  { commands: RECORD_COMMANDS, weight: 10, takesFaults: true },
  { commands: ROUTINE_COMMANDS, weight: 10, takesFaults: true },
  { commands: CLOCK_COMMANDS, weight: 8, takesFaults: false },
  { commands: PHONE_COMMANDS, weight: 7, takesFaults: false },
  { commands: RARE_COMMANDS, weight: 1, takesFaults: false },
].flatMap((group) => Array<typeof group>(group.weight).fill(group));

/** Early indexes fall in the action's own writes, and later ones in those of the reconcilers. */
const FAULTS = FAULT_KINDS.flatMap((kind) =>
  [0, 1, 2, 3, 5, 9, 40].map((writeIndex) => ({ kind, writeIndex })),
);

async function runCommand(createCommand: CommandTable[string], input: CommandInput, fault?: Fault) {
  const { app, model } = input;
  const command = createCommand(input);
  if (command.requiresEntitlement && !canCreate(model)) {
    await expect(command.runOnApp()).rejects.toThrow(ReadOnlyError);
  } else if (!fault) {
    await command.runOnApp();
    command.applyToModel();
  } else if (await app.runWithFault(command.runOnApp, fault)) {
    command.applyToModel();
  }
  await app.waitUntilIdle();
  reconcileModel(model);
  await expectAppToMatchModel(app.context, model);
}

async function simulateYear(generate: fc.GeneratorValue): Promise<void> {
  function pick<Value>(values: readonly Value[]): Value {
    if (values.length === 0) throw new InapplicableCommandError();
    return values[generate(fc.nat, values.length - 1)] as Value;
  }

  setTimeZone(pick(TIME_ZONES));
  const model = createModel(START_AT);
  const services = createFakeServices(
    createFakeClock({ getNow: () => START_AT, subscribe: () => () => undefined }),
  );
  configureServices(services, model);
  await seedRecords(services, { products: [ZINC_PRODUCT] });
  const app = await SimulatedApp.launch(services);

  const steps: string[] = [];
  try {
    while (model.now < END_AT) {
      const { commands, takesFaults } = pick(COMMAND_GROUPS);
      const [name, createCommand] = pick(Object.entries(commands));
      const fault = takesFaults && pick([true, false, false]) ? pick(FAULTS) : undefined;
      const id = `step-${steps.length}`;
      steps.push(`${id} ${toWallTime(model.now)} ${name} ${JSON.stringify(fault) ?? ''}`);
      await runCommand(createCommand, { model, app, context: app.context, id, pick }, fault).catch(
        (error: unknown) => {
          if (!(error instanceof InapplicableCommandError)) throw error;
          steps.pop();
        },
      );
    }
  } catch (error) {
    const lastSteps = steps.slice(-REPORTED_STEP_COUNT).join('\n');
    throw new Error(`The last steps were:\n${lastSteps}\n\n${String(error)}`, { cause: error });
  } finally {
    app.stop();
  }
}

afterAll(() => setTimeZone());

test('the simulation can change the time zone', () => {
  setTimeZone('Asia/Kathmandu');

  expect(toWallTime(START_AT)).toBe('2027-01-11T13:45');
});

test.each(SEEDS)('the app matches the model after every step of a year with seed %i', (seed) =>
  fc.assert(fc.asyncProperty(fc.gen(), simulateYear), {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: true,
    // The default report prints every random draw.
    reporter({ failed, errorInstance }) {
      if (failed) throw errorInstance;
    },
  }),
);
