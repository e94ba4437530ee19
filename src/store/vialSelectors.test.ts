import { buildSession, buildVial, NOW } from '@tests/support/records';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

import { toTimestamp } from '@/domain/localDate';
import { EMPTY_DATASET } from '@/domain/records/collections';
import type { Session } from '@/domain/records/session';

import { applyChanges, createTables } from './tables';
import { selectDoseWarnings, selectVialState } from './vialSelectors';

const vial = buildVial();
const previousSession = buildSession({ dose: 250, doseUnit: 'mcg' }, vial);

function selectWarnings(
  sessions: Session[],
  amountMg: number,
  overrides: Partial<Parameters<typeof selectDoseWarnings>[1]> = {},
) {
  return selectDoseWarnings(createTables({ ...EMPTY_DATASET, sessions }), {
    dose: { amount: amountMg, unit: 'mg' },
    occurredAt: NOW,
    vial,
    ...overrides,
  });
}

describe('selectDoseWarnings', () => {
  test('accepts exactly twice the previous dose', () => {
    expect(selectWarnings([previousSession], 0.5)).toEqual([]);
  });

  test('warns above twice the previous dose', () => {
    expect(selectWarnings([previousSession], 0.51)).toMatchObject([
      { kind: 'dose_increase', previousDose: { amount: 250, unit: 'mcg' } },
    ]);
  });

  test('compares a clinic dose by substance, ignoring case', () => {
    const warnings = selectWarnings([previousSession], 1, {
      vial: undefined,
      substance: 'bpc-157',
    });
    expect(warnings).toMatchObject([{ kind: 'dose_increase' }]);
  });

  test('ignores doses of another substance', () => {
    expect(selectWarnings([{ ...previousSession, substance: 'TB-500' }], 1)).toEqual([]);
  });

  test('compares with the latest session that has a dose', () => {
    const sessions = [
      buildSession({ id: 'oldest', dose: 1, occurredAt: NOW - 2 }, vial),
      { ...previousSession, occurredAt: NOW - 1 },
      buildSession({ id: 'no-dose', substance: 'BPC-157' }),
    ];
    expect(selectWarnings(sessions, 1)).toMatchObject([{ previousDose: { amount: 250 } }]);
  });

  test('compares with the concentration of the latest session that had one', () => {
    const sessions = [
      { ...previousSession, occurredAt: NOW - 2 },
      buildSession(
        { id: 'stronger', dose: 0.25, occurredAt: NOW - 1 },
        buildVial({ diluentMl: 1 }),
      ),
      buildSession({ id: 'clinic', dose: 0.25, substance: 'BPC-157' }),
    ];
    expect(selectWarnings(sessions, 0.25)).toMatchObject([
      { previousConcentration: { amount: 5 } },
    ]);
  });

  test('accepts a backdated dose from before the vial expired', () => {
    const occurredAt = toTimestamp('2027-01-05', '08:00');
    const expiredVial = buildVial({ expiry: '2027-01-05' });
    expect(selectWarnings([], 1, { vial: expiredVial, occurredAt })).toEqual([]);
  });

  test('ignores later sessions', () => {
    expect(selectWarnings([{ ...previousSession, occurredAt: NOW + 1 }], 1)).toEqual([]);
  });

  test('compares doses of a blend by their totals', () => {
    const blend = buildVial({ amount: 10, components: BLEND_CONTENTS.components });
    const basis = { kind: 'component', substance: 'BPC-157' } as const;
    const session = buildSession({ dose: 250, doseUnit: 'mcg', doseBasis: basis }, blend);
    expect(selectWarnings([session], 0.6, { vial: blend })).toEqual([]);
  });

  describe('across a blend and a plain vial', () => {
    const blend = buildVial({
      id: 'blend',
      substance: 'BPC-157 + TB-500',
      amount: 10,
      components: BLEND_CONTENTS.components,
    });
    const total = { kind: 'total' } as const;

    test("compares a blend's component with the plain dose before it", () => {
      const dose = { amount: 1.2, unit: 'mg', basis: total } as const;
      expect(selectWarnings([previousSession], 0, { vial: blend, dose })).toMatchObject([
        {
          kind: 'dose_increase',
          dose: { amount: 0.6, basis: { substance: 'BPC-157' } },
          previousDose: { amount: 250, unit: 'mcg' },
        },
      ]);
    });

    test("compares a plain dose with the blend's component before it", () => {
      const session = buildSession({ dose: 0.5, doseBasis: total }, blend);
      expect(selectWarnings([session], 0.6)).toMatchObject([
        { kind: 'dose_increase', previousDose: { amount: 0.25, basis: { substance: 'BPC-157' } } },
      ]);
    });

    test("compares the component's concentration", () => {
      const session = buildSession({ dose: 0.5, doseBasis: total }, { ...blend, diluentMl: 1 });
      expect(selectWarnings([session], 0.25)).toMatchObject([
        { kind: 'concentration_change', previousConcentration: { amount: 5, unit: 'mg' } },
      ]);
    });
  });

  test('compares doses without a substance by treatment type', () => {
    const session = buildSession({ dose: 2.5 });
    const { treatmentTypeId } = session;
    expect(selectWarnings([session], 25, { vial: undefined, treatmentTypeId })).toMatchObject([
      { kind: 'dose_increase' },
    ]);
  });

  test("warns when the concentration differs from the previous vial's", () => {
    const nextVial = buildVial({ id: 'vial-2', diluentMl: 1 });
    expect(selectWarnings([previousSession], 0.25, { vial: nextVial })).toEqual([
      {
        kind: 'concentration_change',
        concentration: { amount: 5, unit: 'mg' },
        previousConcentration: { amount: 2.5, unit: 'mg' },
      },
    ]);
  });

  test('accepts the same concentration in another unit and vial size', () => {
    const nextVial = buildVial({
      id: 'vial-2',
      amount: 10_000,
      amountUnit: 'mcg',
      diluentMl: 4,
    });
    expect(selectWarnings([previousSession], 0.25, { vial: nextVial })).toEqual([]);
  });

  test('accepts a dose of exactly the remaining amount', () => {
    expect(selectWarnings([], 5)).toEqual([]);
  });

  test('warns when dose and waste exceed the remaining amount', () => {
    expect(selectWarnings([], 5, { wasteMl: 0.1 })).toEqual([
      {
        kind: 'exceeds_remaining',
        deduction: { amount: 5.25, unit: 'mg' },
        remaining: { amount: 5, unit: 'mg' },
      },
    ]);
  });

  test('excludes the edited session from the balance and the comparison', () => {
    expect(selectWarnings([previousSession], 5, { sessionId: previousSession.id })).toEqual([]);
  });

  test("warns when the vial had expired on the session's day", () => {
    expect(selectWarnings([], 1, { vial: buildVial({ expiry: '2027-01-05' }) })).toEqual([
      { kind: 'expired', useByDate: '2027-01-05' },
    ]);
  });

  test('warns when the vial is discarded', () => {
    const warnings = selectWarnings([], 1, { vial: buildVial({ discardedAt: 0 }) });
    expect(warnings).toEqual([{ kind: 'discarded' }]);
  });
});

test('selectVialState reflects a session that is added after the first call', () => {
  const tables = createTables({ ...EMPTY_DATASET, vials: [vial] });
  selectVialState(tables, vial, '2027-01-11');
  const nextTables = applyChanges(tables, { sessions: { put: [previousSession] } });
  expect(selectVialState(nextTables, vial, '2027-01-11').remainingAmount).toBe(4.75);
});

test('selectVialState reflects an expiry that passes after the first call', () => {
  const expiringVial = buildVial({ expiry: '2027-01-11' });
  const tables = createTables({ ...EMPTY_DATASET, vials: [expiringVial] });
  selectVialState(tables, expiringVial, '2027-01-11');
  expect(selectVialState(tables, expiringVial, '2027-01-12').isExpired).toBe(true);
});
