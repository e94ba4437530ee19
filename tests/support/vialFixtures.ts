import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { calculateDeduction, type Dose } from '@/domain/dose';
import type { Session } from '@/domain/records/session';
import type { Vial, VialContents } from '@/domain/records/vial';
import { getVialContents } from '@/domain/vial';

const FIXTURE_TIME = Date.UTC(2027, 0, 4, 12);

/** 5 mg of each component in 2 mL. */
export const BLEND_CONTENTS: VialContents = {
  amount: 10,
  amountUnit: 'mg',
  volumeMl: 2,
  components: [
    { substance: 'BPC-157', amount: 5 },
    { substance: 'TB-500', amount: 5 },
  ],
};

/** 5 mg of powder in 2 mL, unless overridden. */
export function createPowderVial(overrides: Partial<Vial> = {}): Vial {
  return {
    id: 'vial-1',
    kind: 'powder',
    productName: 'BPC-157',
    substance: 'BPC-157',
    amount: 5,
    amountUnit: 'mg',
    diluentMl: 2,
    reorderDays: 7,
    adjustments: [],
    createdAt: FIXTURE_TIME,
    ...overrides,
  };
}

export function createVialSession(
  vial: Vial,
  dose: Dose,
  overrides: Partial<Session> = {},
): Session {
  const vialContents = getVialContents(vial);
  return {
    id: 'session-1',
    occurredAt: FIXTURE_TIME,
    utcOffsetMinutes: 0,
    treatmentTypeId: BUILTIN_TYPES.peptide.id,
    area: 'body',
    vialId: vial.id,
    dose: dose.amount,
    doseUnit: dose.unit,
    doseBasis: dose.basis,
    productName: vial.productName,
    substance: vial.substance,
    vialContents,
    deductedAmount: calculateDeduction(vialContents, dose),
    notes: '',
    points: [],
    photos: [],
    createdAt: FIXTURE_TIME,
    updatedAt: FIXTURE_TIME,
    ...overrides,
  };
}
