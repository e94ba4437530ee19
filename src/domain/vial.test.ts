import { buildSession, buildVial } from '@tests/support/records';

import type { Vial, VialAdjustment } from './records/vial';
import { createSealedCopy, getVialContents, getVialState } from './vial';

const TODAY = '2027-01-11';
const OPENING_BALANCE: VialAdjustment = {
  id: 'a',
  kind: 'opening_balance',
  amount: -1,
  amountUnit: 'mg',
  createdAt: 0,
};

function createSessions(vial: Vial, count: number, amountMg: number) {
  return Array.from({ length: count }, () => buildSession({ dose: amountMg }, vial));
}

describe('the balance', () => {
  test('is exactly 0 after ten doses of 0.1 mg from 1 mg', () => {
    const vial = buildVial({ amount: 1 });
    expect(getVialState(vial, createSessions(vial, 10, 0.1), TODAY)).toMatchObject({
      remainingAmount: 0,
      status: 'empty',
    });
  });

  test('is exactly 0 after three doses of a third', () => {
    const vial = buildVial({ amount: 1 });
    const sessions = createSessions(vial, 3, 0.333333333333333);
    expect(getVialState(vial, sessions, TODAY).remainingAmount).toBe(0);
  });

  test('is shown as 0 when overdrawn', () => {
    const vial = buildVial({ amount: 0.2 });
    expect(getVialState(vial, createSessions(vial, 1, 0.5), TODAY).remainingAmount).toBe(0);
  });

  test('is 0.2 mg and active again without the session that overdrew it', () => {
    const vial = buildVial();
    const sessions = [...createSessions(vial, 1, 4.8), ...createSessions(vial, 1, 0.5)];
    expect(getVialState(vial, sessions.slice(0, 1), TODAY)).toMatchObject({
      remainingAmount: 0.2,
      status: 'active',
    });
  });

  test('includes adjustments', () => {
    const vial = buildVial({
      adjustments: [{ id: 'a', kind: 'waste', amount: -300, amountUnit: 'mcg', createdAt: 0 }],
    });
    expect(getVialState(vial, [], TODAY).remainingAmount).toBe(4.7);
  });

  test("converts earlier deductions after the vial's unit changes", () => {
    const sessions = createSessions(buildVial(), 1, 0.25);
    const editedVial = buildVial({ amount: 5000, amountUnit: 'mcg' });
    expect(getVialState(editedVial, sessions, TODAY).remainingAmount).toBe(4750);
  });
});

describe('the status', () => {
  const premixedVial = buildVial({
    kind: 'premixed',
    diluentMl: undefined,
    fillVolumeMl: 2,
  });

  test('of a powder without diluent is sealed', () => {
    expect(getVialState(buildVial({ diluentMl: undefined }), [], TODAY).status).toBe('sealed');
  });

  test('of a mixed powder is active', () => {
    expect(getVialState(buildVial(), [], TODAY).status).toBe('active');
  });

  test.each([
    [0, 'sealed'],
    [1, 'active'],
  ])('of a premixed vial with %d sessions is %s', (sessionCount, expectedStatus) => {
    const sessions = createSessions(premixedVial, sessionCount, 1);
    expect(getVialState(premixedVial, sessions, TODAY).status).toBe(expectedStatus);
  });

  test('of a premixed vial with an opening balance is active', () => {
    const vial = { ...premixedVial, adjustments: [OPENING_BALANCE] };
    expect(getVialState(vial, [], TODAY).status).toBe('active');
  });

  test('of an overdrawn vial is empty', () => {
    const vial = buildVial({ amount: 0.2 });
    expect(getVialState(vial, createSessions(vial, 1, 0.5), TODAY).status).toBe('empty');
  });

  test('of a discarded vial is discarded', () => {
    expect(getVialState(buildVial({ discardedAt: 0 }), [], TODAY).status).toBe('discarded');
  });
});

describe('expiry', () => {
  test.each([
    ['2027-01-11', false],
    ['2027-01-10', true],
  ])('on %s has passed on 2027-01-11: %s', (expiry, isExpired) => {
    expect(getVialState(buildVial({ expiry }), [], TODAY).isExpired).toBe(isExpired);
  });

  test('"discard after" counts from reconstitution', () => {
    const vial = buildVial({ reconstitutedAt: '2026-12-13', discardAfterDays: 28 });
    expect(getVialState(vial, [], TODAY)).toMatchObject({
      useByDate: '2027-01-10',
      isExpired: true,
    });
  });

  test('"discard after" counts from first use without a reconstitution date', () => {
    const vial = buildVial({ reconstitutedAt: undefined, discardAfterDays: 28 });
    const inTokyo = { occurredAt: Date.parse('2027-01-05T07:00+09:00'), utcOffsetMinutes: 540 };
    const sessions = [buildSession({ dose: 1, ...inTokyo }, vial), ...createSessions(vial, 1, 1)];
    expect(getVialState(vial, sessions, TODAY).useByDate).toBe('2027-02-02');
  });

  test('"discard after" does not count before the vial is opened', () => {
    expect(
      getVialState(buildVial({ reconstitutedAt: undefined, discardAfterDays: 1 }), [], TODAY)
        .useByDate,
    ).toBeUndefined();
  });

  test('the earlier of expiry and discard date applies', () => {
    const vial = buildVial({
      expiry: '2027-01-20',
      reconstitutedAt: TODAY,
      discardAfterDays: 28,
    });
    expect(getVialState(vial, [], TODAY).useByDate).toBe('2027-01-20');
  });
});

test('the volume of a vial that is measured by volume is its amount', () => {
  expect(getVialContents({ kind: 'volume', amount: 2.5, amountUnit: 'mL' }).volumeMl).toBe(2.5);
});

test('a sealed copy has no batch, expiry, diluent or adjustments', () => {
  const vial = buildVial({ batch: 'B1', expiry: TODAY, adjustments: [OPENING_BALANCE] });
  expect(createSealedCopy(vial, { id: 'copy', createdAt: 1 })).toEqual(
    buildVial({ id: 'copy', createdAt: 1, diluentMl: undefined, reconstitutedAt: undefined }),
  );
});
