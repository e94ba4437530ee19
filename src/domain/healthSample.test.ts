import { NOW, buildSession } from '@tests/support/records';

import { planHealthSamples, toMindfulSample, toNutrientSample } from './healthSample';

describe('toNutrientSample', () => {
  test('1000 IU of vitamin D is 25 mcg', () => {
    const session = buildSession({ dose: 1000, doseUnit: 'IU' });
    expect(toNutrientSample(session, 'vitamin_d')).toMatchObject({ amount: 25, unit: 'mcg' });
  });

  test.each([
    ['IU of vitamin A', { dose: 1000, doseUnit: 'IU' }],
    ['a volume', { dose: 5, doseUnit: 'mL' }],
    ['units', { dose: 2, doseUnit: 'units' }],
    ['no dose', {}],
    ['more than 100 g', { dose: 101, doseUnit: 'g' }],
  ] as const)('%s gives no sample', (_name, fields) => {
    expect(toNutrientSample(buildSession(fields), 'vitamin_a')).toBeUndefined();
  });
});

describe('toMindfulSample', () => {
  test("spans a marked session's duration", () => {
    const session = buildSession({ durationMinutes: 10, isMindful: true });
    expect(toMindfulSample(session)).toMatchObject({ startAt: NOW, endAt: NOW + 600_000 });
  });

  test('an unmarked session gives no sample', () => {
    expect(toMindfulSample(buildSession({ durationMinutes: 10 }))).toBeUndefined();
  });
});

describe('planHealthSamples', () => {
  const sample = { id: 'zinc:1', type: 'zinc', startAt: 1000, amount: 15, unit: 'mg' } as const;
  const entry = { id: 'zinc:1', type: 'zinc', version: 1, fingerprint: '1000 15 mg' } as const;

  test('a confirmed sample needs no change', () => {
    expect(planHealthSamples([sample], [entry], 1000)).toEqual({
      samplesToWrite: [],
      idsToDelete: [],
    });
  });

  test('an unconfirmed write is repeated', () => {
    const plan = planHealthSamples([sample], [{ ...entry, fingerprint: undefined }], 1000);
    expect(plan.samplesToWrite).toEqual([sample]);
  });

  test('an entry without a sample is deleted', () => {
    expect(planHealthSamples([], [entry], 1000).idsToDelete).toEqual(['zinc:1']);
  });

  test('a future sample is not written yet', () => {
    expect(planHealthSamples([sample], [], 999).samplesToWrite).toEqual([]);
  });
});
