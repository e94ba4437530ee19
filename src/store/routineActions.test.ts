import { createTestContext } from '@tests/support/createTestContext';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import { moveStepsToVial } from './routineActions';

test('moveStepsToVial changes the vial of the source vial’s steps and nothing else', async () => {
  const movedStep = buildStep({ vialId: 'source', defaultDose: 0.25 });
  const otherStep = buildStep({ id: 'step-2', vialId: 'other', defaultDose: 1 });
  const context = await createTestContext({
    routines: [buildRoutine({ steps: [movedStep, otherStep] })],
  });
  await moveStepsToVial(context, 'source', 'target');
  expect(context.store.getState().routines.records[0]?.steps).toEqual([
    { ...movedStep, vialId: 'target' },
    otherStep,
  ]);
});
