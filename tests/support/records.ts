import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import type { Session } from '@/domain/records/session';
import type { Vial } from '@/domain/records/vial';
import { createSession, type SessionInput } from '@/domain/session';

/** The fake clock's initial time: Monday 11 January 2027, 08:04 local time. */
export const NOW = toTimestamp('2027-01-11', '08:04');

/** By default, 5 mg of powder in 2 mL. */
export function buildVial(overrides: Partial<Vial> = {}): Vial {
  return {
    id: 'vial-1',
    kind: 'powder',
    productName: 'BPC-157',
    substance: 'BPC-157',
    amount: 5,
    amountUnit: 'mg',
    diluentMl: 2,
    reconstitutedAt: '2027-01-04',
    reorderDays: 7,
    adjustments: [],
    createdAt: toTimestamp('2027-01-04', '08:00'),
    ...overrides,
  };
}

/** By default, a peptide session without a dose at `NOW`. With `vial`, it deducts from that vial. */
export function buildSession(overrides: Partial<SessionInput> = {}, vial?: Vial): Session {
  const input: SessionInput = {
    occurredAt: NOW,
    treatmentTypeId: BUILTIN_TYPES.peptide.id,
    area: 'body',
    doseUnit: overrides.dose === undefined ? 'none' : 'mg',
    ...overrides,
  };
  return createSession(input, {
    id: overrides.id ?? 'session-1',
    now: input.occurredAt,
    vial,
    ...(overrides.productId && {
      product: {
        id: overrides.productId,
        name: overrides.productName ?? 'Serum',
        category: 'Serum',
      },
    }),
  });
}
