import fc from 'fast-check';

import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import { createTestContext, loadContext } from '@tests/support/createTestContext';
import { buildSession, buildVial, NOW } from '@tests/support/records';

import { deleteSessions, saveSessions } from './sessionActions';
import { selectVialState } from './vialSelectors';

const VIALS = [buildVial({ id: 'small', amount: 5 }), buildVial({ id: 'large', amount: 50 })];

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const operationArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('save' as const),
      id: idArbitrary,
      vialId: fc.constantFrom('small', 'large', undefined),
      doseMcg: fc.integer({ min: 1, max: 4000 }),
      doseUnit: fc.constantFrom('mg' as const, 'mcg' as const),
      isWriteFailing: fc.constantFrom(false, false, false, true),
    }),
  },
  fc.record({ kind: fc.constant('delete' as const), id: idArbitrary }),
  fc.record({ kind: fc.constant('restart' as const) }),
);

test('after any sequence of create, edit, delete and restart, records and balances equal the model', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { maxLength: 30, size: 'max' }),
      async (operations) => {
        let context = await createTestContext({ vials: VIALS });
        // The model counts whole micrograms, so it needs no decimal arithmetic.
        const model = new Map<
          string,
          { id: string; vialId?: string; dose: number; doseUnit: string; doseMcg: number }
        >();

        for (const operation of operations) {
          if (operation.kind === 'restart') {
            context = await loadContext(context.services);
          } else if (operation.kind === 'delete') {
            await deleteSessions(context, [operation.id]);
            model.delete(operation.id);
          } else {
            const { id, vialId, doseMcg, doseUnit, isWriteFailing } = operation;
            const fields = {
              id,
              vialId,
              doseUnit,
              dose: doseUnit === 'mg' ? doseMcg / 1000 : doseMcg,
            };
            context.services.storage.setFailure(isWriteFailing ? 'write' : 'none');
            await saveSessions(context, [
              {
                ...fields,
                occurredAt: NOW,
                area: 'body',
                treatmentTypeId: BUILTIN_TYPES.peptide.id,
              },
            ]).catch(() => undefined);
            context.services.storage.setFailure();
            if (!isWriteFailing) model.set(id, { ...fields, doseMcg });
          }

          const expectedSessions = [...model.values()].sort((first, second) =>
            first.id.localeCompare(second.id),
          );
          for (const tables of [
            context.store.getState(),
            (await loadContext(context.services)).store.getState(),
          ]) {
            expect(
              tables.sessions.records.map(({ id, vialId, dose, doseUnit }) => ({
                id,
                vialId,
                dose,
                doseUnit,
              })),
            ).toEqual(expectedSessions.map(({ doseMcg, ...fields }) => fields));
            for (const vial of VIALS) {
              const usedMcg = expectedSessions
                .filter(({ vialId }) => vialId === vial.id)
                .reduce((sum, { doseMcg }) => sum + doseMcg, 0);
              expect(selectVialState(tables, vial, '2027-01-11').remainingAmount).toBe(
                Math.max(vial.amount * 1000 - usedMcg, 0) / 1000,
              );
            }
          }
        }
      },
    ),
    { seed: 20270111, numRuns: 60 },
  );
});

test('a session more than one day in the future is rejected', async () => {
  const context = await createTestContext();

  await expect(
    saveSessions(context, [buildSession({ occurredAt: NOW + DAY_MS + 1 })]),
  ).rejects.toThrow('occurredAt');
});
