import { sumDecimals } from '@/domain/decimal';
import type { Vial, VialAdjustment } from '@/domain/records/vial';
import { clearVialFromSteps } from '@/domain/schedule/routineEdits';
import { areUnitsCompatible } from '@/domain/units';
import { calculateVialBalance, isVialUsed } from '@/domain/vial';
import type { Services } from '@/services/Services';

import type { AppContext } from './AppContext';
import type { Tables } from './tables';
import { selectVialSessions } from './vialSelectors';

/** The part of a vial that its editor changes. */
export interface VialInput extends Omit<Vial, 'id' | 'adjustments' | 'discardedAt' | 'createdAt'> {
  /** What is left in a new vial that is already partly used. */
  openingAmount?: number;
}

export interface AdjustmentInput {
  kind: 'correction' | 'waste';
  /** In the vial's unit: the amount left for a correction, the amount lost for waste. */
  amount: number;
  note?: string;
}

function appendAdjustment(
  services: Services,
  vial: Vial,
  change: Pick<VialAdjustment, 'kind' | 'amount' | 'note'>,
): Vial {
  if (change.amount === 0) return vial;
  const adjustment: VialAdjustment = {
    ...change,
    id: services.idGenerator.createId(),
    amountUnit: vial.amountUnit,
    createdAt: services.clock.getNow(),
  };
  return { ...vial, adjustments: [...vial.adjustments, adjustment] };
}

function updateVial(
  { store }: AppContext,
  vialId: string,
  update: (vial: Vial, tables: Tables) => Vial,
): Promise<void> {
  return store.commit((tables) => {
    const vial = tables.vials.getById(vialId);
    if (!vial) throw new Error(`vialId ${vialId} does not exist`);
    return { vials: { put: [update(vial, tables)] } };
  });
}

/** Returns the new vial's ID. */
export async function createVial(
  { services, store }: AppContext,
  { openingAmount, ...fields }: VialInput,
): Promise<string> {
  const id = services.idGenerator.createId();
  const vial = appendAdjustment(
    services,
    { ...fields, id, adjustments: [], createdAt: services.clock.getNow() },
    {
      kind: 'opening_balance',
      amount: sumDecimals([openingAmount ?? fields.amount, -fields.amount]),
    },
  );
  await store.commit(() => ({ vials: { put: [vial] } }));
  return id;
}

export function editVial(context: AppContext, vialId: string, input: VialInput): Promise<void> {
  const { openingAmount, ...fields } = input;
  return updateVial(context, vialId, (vial, tables) => {
    const keepsMeasure =
      fields.kind === vial.kind && areUnitsCompatible(fields.amountUnit, vial.amountUnit);
    if (!keepsMeasure && isVialUsed(vial, selectVialSessions(tables, vialId))) {
      throw new Error(`used vial ${vialId} cannot become ${fields.kind} in ${fields.amountUnit}`);
    }
    const { id, adjustments, discardedAt, createdAt } = vial;
    return { ...fields, id, adjustments, discardedAt, createdAt };
  });
}

export function adjustVial(
  context: AppContext,
  vialId: string,
  { kind, amount, note }: AdjustmentInput,
): Promise<void> {
  return updateVial(context, vialId, (vial, tables) => {
    // The signed balance, so that correcting an overdrawn vial also ends at `amount`.
    const balance = calculateVialBalance(vial, selectVialSessions(tables, vialId));
    const change = kind === 'waste' ? -amount : sumDecimals([amount, -balance]);
    return appendAdjustment(context.services, vial, { kind, amount: change, note });
  });
}

export function deleteAdjustment(
  context: AppContext,
  vialId: string,
  adjustmentId: string,
): Promise<void> {
  return updateVial(context, vialId, (vial) => ({
    ...vial,
    adjustments: vial.adjustments.filter(({ id }) => id !== adjustmentId),
  }));
}

export function setVialDiscarded(
  context: AppContext,
  vialId: string,
  isDiscarded: boolean,
): Promise<void> {
  const discardedAt = isDiscarded ? context.services.clock.getNow() : undefined;
  return updateVial(context, vialId, (vial) => ({ ...vial, discardedAt }));
}

/** The vial's sessions and steps stay, without their `vialId`. */
export function deleteVial({ store }: AppContext, vialId: string): Promise<void> {
  return store.commit((tables) => {
    const vial = tables.vials.getById(vialId);
    if (!vial) return {};
    const sessions = selectVialSessions(tables, vialId);
    return {
      vials: { remove: [vialId] },
      sessions: { put: sessions.map((session) => ({ ...session, vialId: undefined })) },
      ...clearVialFromSteps(tables.routines.records, vial),
    };
  });
}
