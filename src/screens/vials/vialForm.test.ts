import { buildVial } from '@tests/support/records';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

import type { Vial } from '@/domain/records/vial';

import { createVialFormSchema } from './createVialFormSchema';
import { createVialFormValues, type VialFormValues } from './vialForm';

const TODAY = '2027-01-11';
const PREMIXED = { kind: 'premixed', diluentMl: undefined, reconstitutedAt: undefined } as const;

function parseForm(overrides: Partial<VialFormValues>) {
  const values = createVialFormValues(buildVial(), {
    unit: 'mg',
    today: TODAY,
    decimalSeparator: '.',
  });
  return createVialFormSchema('.', TODAY).safeParse({ ...values, ...overrides });
}

function getErrorPaths(overrides: Partial<VialFormValues>) {
  return parseForm(overrides).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe.each(['.', ','] as const)('with the decimal separator "%s"', (decimalSeparator) => {
  test.each<[string, Partial<Vial>]>([
    ['a 5000 IU vial', { amount: 5000, amountUnit: 'IU' }],
    ['a vial of 1.125 mg', { amount: 1.125 }],
    [
      'a blend',
      { amount: 10, substance: 'BPC-157 + TB-500', components: BLEND_CONTENTS.components },
    ],
    ['a premixed vial', { ...PREMIXED, amount: 2000, fillVolumeMl: 10 }],
    ['a pen of 8 mg in 3 mL', { ...PREMIXED, amount: 8, fillVolumeMl: 3 }],
    ['a filler', { ...PREMIXED, kind: 'volume', amount: 1.2, amountUnit: 'mL' }],
  ])('%s is saved unchanged', (_name, overrides) => {
    const vial = buildVial(overrides);
    const values = createVialFormValues(vial, { unit: 'mcg', today: TODAY, decimalSeparator });
    const { id, createdAt, adjustments, ...expectedInput } = vial;
    expect(createVialFormSchema(decimalSeparator, TODAY).parse(values)).toEqual(expectedInput);
  });
});

test('a premixed vial holds its strength times its fill volume', () => {
  const result = parseForm({
    kind: 'premixed',
    components: [{ substance: '', amount: '2.5' }],
    labelVolumeMl: '0.5',
    fillVolumeMl: '2',
  });
  expect(result.data).toMatchObject({ amount: 10, fillVolumeMl: 2, diluentMl: undefined });
});

test('the substance defaults to the product name', () => {
  const result = parseForm({ productName: 'NAD+', components: [{ substance: ' ', amount: '5' }] });
  expect(result.data?.substance).toBe('NAD+');
});

test('a powder without diluent has no reconstitution date', () => {
  expect(parseForm({ diluentMl: '' }).data).toMatchObject({ reconstitutedAt: undefined });
});

test.each([
  ['0.09', ['diluentMl']],
  ['0.1', []],
  ['10', []],
  ['10.01', ['diluentMl']],
])('a diluent of %s mL has errors at %j', (diluentMl, expectedPaths) => {
  expect(getErrorPaths({ diluentMl })).toEqual(expectedPaths);
});

test('fields of another kind are not validated', () => {
  expect(getErrorPaths({ kind: 'volume', fillVolumeMl: '1', diluentMl: 'abc' })).toEqual([]);
});

test('a blend cannot list a substance twice', () => {
  const components = [
    { substance: 'TB-500', amount: '5' },
    { substance: 'tb-500 ', amount: '5' },
  ];
  expect(getErrorPaths({ components })).toEqual(['components.1.substance']);
});

test('the amount left cannot exceed a full vial', () => {
  expect(getErrorPaths({ openingAmount: '5.1' })).toEqual(['openingAmount']);
});

test('the reconstitution date cannot be in the future', () => {
  expect(getErrorPaths({ reconstitutedAt: '2027-01-12' })).toEqual(['reconstitutedAt']);
});
