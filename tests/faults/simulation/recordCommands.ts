import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { SessionInput } from '@/domain/session';
import { deleteMeasurement, saveMeasurement } from '@/store/measurementActions';
import { addSessionPhotos, deleteSessionPhoto } from '@/store/photoActions';
import { deleteSessions, saveSessions } from '@/store/sessionActions';
import { adjustVial, createVial, deleteVial } from '@/store/vialActions';
import type { TestContext } from '@tests/support/createTestContext';
import { ZINC_PRODUCT } from '@tests/support/healthFixtures';
import { buildVial } from '@tests/support/records';

import { attachPhoto } from '../attachPhoto';
import type { CommandTable } from './Command';
import { DAY_MS, getUsedMcg, HOUR_MS } from './model';

const DOSES_MCG = [100, 175, 250, 1300];
const TIME_OFFSETS_MS = [0, 0, -3 * DAY_MS, 2 * HOUR_MS];

export function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('The app lacks a record that the model has');
  return value;
}

function getVialId({ store }: TestContext, name: string): string {
  return requireValue(store.getState().vials.records.find((vial) => vial.productName === name)).id;
}

function getSession({ store }: TestContext, id: string) {
  return requireValue(store.getState().sessions.getById(id));
}

/** Changes to vials, sessions, photos and weights. Each is one commit. */
export const RECORD_COMMANDS: CommandTable = {
  createVial({ model, context, id, pick }) {
    const amount = pick([2, 5, 10]);
    return {
      requiresEntitlement: true,
      runOnApp: () => createVial(context, buildVial({ productName: id, amount })),
      applyToModel: () => model.records.vials.push({ name: id, suppliedMcg: amount * 1000 }),
    };
  },

  correctVial({ model, context, pick }) {
    const vial = pick(model.records.vials);
    const remainingMcg = pick([0, 300, 1700]);
    const correction = { kind: 'correction', amount: remainingMcg / 1000 } as const;
    return {
      runOnApp: () => adjustVial(context, getVialId(context, vial.name), correction),
      applyToModel: () => (vial.suppliedMcg = remainingMcg + getUsedMcg(model, vial.name)),
    };
  },

  deleteVial({ model: { records }, context, pick }) {
    const { name } = pick(records.vials.slice(2));
    return {
      runOnApp: () => deleteVial(context, getVialId(context, name)),
      applyToModel() {
        records.vials = records.vials.filter((vial) => vial.name !== name);
        for (const session of records.sessions) {
          if (session.vialName === name) session.vialName = undefined;
        }
      },
    };
  },

  logInjection({ model: { records, now }, context, id, pick }) {
    const { name: vialName } = pick(records.vials);
    const doseMcg = pick(DOSES_MCG);
    const occurredAt = now + pick(TIME_OFFSETS_MS);
    const input: SessionInput = {
      id,
      occurredAt,
      treatmentTypeId: BUILTIN_TYPES.peptide.id,
      area: 'body',
      vialId: getVialId(context, vialName),
      dose: doseMcg / 1000,
      doseUnit: 'mg',
      // Long notes spread a year of sessions over several partitions.
      notes: 'x'.repeat(pick([0, 5000])),
    };
    return {
      requiresEntitlement: true,
      runOnApp: () =>
        attachPhoto(context, id, (photos) => saveSessions(context, [{ ...input, photos }])),
      applyToModel: () =>
        records.sessions.push({
          id,
          kind: 'injection',
          occurredAt,
          doseMcg,
          vialName,
          photos: [id],
        }),
    };
  },

  logSupplement({ model: { records, now }, context, id, pick }) {
    const doseMcg = pick(DOSES_MCG);
    const occurredAt = now + pick(TIME_OFFSETS_MS);
    const input: SessionInput = {
      id,
      occurredAt,
      treatmentTypeId: BUILTIN_TYPES.supplement.id,
      area: 'systemic',
      productId: ZINC_PRODUCT.id,
      dose: doseMcg,
      doseUnit: 'mcg',
    };
    return {
      requiresEntitlement: true,
      runOnApp: () => saveSessions(context, [input]),
      applyToModel: () =>
        records.sessions.push({ id, kind: 'zinc', occurredAt, doseMcg, photos: [] }),
    };
  },

  editDose({ model, context, pick }) {
    const session = pick(model.records.sessions.filter(({ kind }) => kind !== 'other'));
    const doseMcg = pick(DOSES_MCG);
    return {
      runOnApp: () =>
        saveSessions(context, [
          { ...getSession(context, session.id), dose: doseMcg, doseUnit: 'mcg' },
        ]),
      applyToModel: () => (session.doseMcg = doseMcg),
    };
  },

  changeSessionVial({ model, context, pick }) {
    const session = pick(model.records.sessions.filter(({ kind }) => kind === 'injection'));
    const { name } = pick(model.records.vials);
    const vialId = getVialId(context, name);
    return {
      runOnApp: () => saveSessions(context, [{ ...getSession(context, session.id), vialId }]),
      applyToModel: () => (session.vialName = name),
    };
  },

  deleteSession({ model: { records }, context, pick }) {
    const { id } = pick(records.sessions.slice(-8));
    return {
      runOnApp: () => deleteSessions(context, [id]),
      applyToModel: () => (records.sessions = records.sessions.filter((other) => other.id !== id)),
    };
  },

  addPhoto({ model, context, id, pick }) {
    const session = pick(model.records.sessions);
    return {
      runOnApp: () =>
        attachPhoto(context, id, (photos) => addSessionPhotos(context, session.id, photos)),
      applyToModel: () => session.photos.push(id),
    };
  },

  cancelFormWithPhoto: ({ context, id }) => ({
    runOnApp: () => attachPhoto(context, id, async () => undefined),
    applyToModel: () => undefined,
  }),

  deletePhoto({ model, context, pick }) {
    const session = pick(model.records.sessions.filter(({ photos }) => photos.length > 0));
    const photo = requireValue(getSession(context, session.id).photos[0]);
    return {
      runOnApp: () => deleteSessionPhoto(context, session.id, photo.id),
      applyToModel: () => session.photos.shift(),
    };
  },

  logWeight({ model: { records, now }, context, id, pick }) {
    const kilograms = pick([68.4, 70, 71.25]);
    const weight = { id, measuredAt: now };
    return {
      runOnApp: () =>
        saveMeasurement(context, { ...weight, kind: 'weight', unit: 'kg', value: kilograms }),
      applyToModel: () => records.weights.push({ ...weight, kilograms }),
    };
  },

  deleteWeight({ model: { records }, context, pick }) {
    const { id } = pick(records.weights);
    return {
      runOnApp: () => deleteMeasurement(context, id),
      applyToModel: () => (records.weights = records.weights.filter((other) => other.id !== id)),
    };
  },
};
