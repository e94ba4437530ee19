import { BLEND_CONTENTS } from '@tests/support/vialFixtures';
import fc from 'fast-check';

import { calculateDraw } from './dose';
import {
  changeDoseEntryUnit,
  createDoseEntry,
  getDisplayedEntry,
  getDoseEntryUnits,
  resolveDose,
  type DoseEntry,
} from './doseEntry';
import type { VialContents } from './records/vial';

const POWDER: VialContents = { amount: 5, amountUnit: 'mg', volumeMl: 2 };
const TOXIN: VialContents = { amount: 100, amountUnit: 'units', volumeMl: 2.5 };

describe('resolveDose', () => {
  test.each([
    ['250', 'mcg', POWDER, { amount: 250, unit: 'mcg' }],
    ['0.1', 'mL', POWDER, { amount: 0.25, unit: 'mg' }],
    ['10', 'syringe_units', POWDER, { amount: 0.25, unit: 'mg' }],
    ['10', 'units', TOXIN, { amount: 10, unit: 'units' }],
    ['10', 'syringe_units', TOXIN, { amount: 4, unit: 'units' }],
    ['0.5', 'mL', undefined, { amount: 0.5, unit: 'mL' }],
  ] as const)('resolves %s %s of %j', (text, unit, contents, expectedDose) => {
    expect(resolveDose({ text, unit }, contents, '.')).toEqual({ dose: expectedDose });
  });

  test.each([
    ['', 'mg', POWDER, 'empty'],
    ['0', 'mg', POWDER, 'not_positive'],
    ['5,000', 'mcg', POWDER, 'ambiguous'],
    ['99999999', 'mg', POWDER, 'out_of_range'],
    ['10', 'units', POWDER, 'incompatible_unit'],
    ['10', 'IU', TOXIN, 'incompatible_unit'],
    ['0.1', 'mL', { amount: 5, amountUnit: 'mg' }, 'volume_required'],
    ['10', 'syringe_units', undefined, 'volume_required'],
    ['250', 'mcg', BLEND_CONTENTS, 'basis_required'],
  ] as const)('rejects "%s" %s of %j', (text, unit, contents, expectedError) => {
    expect(resolveDose({ text, unit }, contents, '.')).toEqual({ error: expectedError });
  });

  test('converts a volume of a blend to the chosen component', () => {
    const basis = { kind: 'component', substance: 'TB-500' } as const;
    expect(resolveDose({ text: '0.1', unit: 'mL', basis }, BLEND_CONTENTS, '.')).toEqual({
      dose: { amount: 0.25, unit: 'mg', basis },
    });
  });

  test('asks for the basis again when the blend lacks the chosen component', () => {
    const basis = { kind: 'component', substance: 'GHK-Cu' } as const;
    expect(resolveDose({ text: '1', unit: 'mg', basis }, BLEND_CONTENTS, '.')).toEqual({
      error: 'basis_required',
    });
  });

  test('drops the basis for a vial that is not a blend', () => {
    expect(resolveDose({ text: '1', unit: 'mg', basis: { kind: 'total' } }, POWDER, '.')).toEqual({
      dose: { amount: 1, unit: 'mg' },
    });
  });

  test('a typed volume is drawn as that volume, for any concentration', () => {
    const createCountArbitrary = (max: number) => fc.integer({ min: 1, max });
    fc.assert(
      fc.property(
        createCountArbitrary(5000),
        createCountArbitrary(100),
        createCountArbitrary(600),
        (amount, volumeTenthsMl, halfUnitCount) => {
          const contents: VialContents = {
            amount,
            amountUnit: 'mg',
            volumeMl: volumeTenthsMl / 10,
          };
          const entry: DoseEntry = { text: String(halfUnitCount / 2), unit: 'syringe_units' };
          const result = resolveDose(entry, contents, '.');
          expect('dose' in result && calculateDraw(contents, result.dose)).toMatchObject({
            exactVolumeMl: halfUnitCount / 200,
            syringeUnits: Math.ceil(halfUnitCount / 2),
          });
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('a prefilled dose', () => {
  const entry = createDoseEntry({ amount: 250, unit: 'mcg' }, 'mg');

  test.each([
    ['mg', '0.25'],
    ['mL', '0.1'],
    ['syringe_units', '10'],
  ] as const)('is displayed in %s as %s', (unit, text) => {
    const changedEntry = changeDoseEntryUnit(entry, unit, POWDER);
    expect(getDisplayedEntry(changedEntry, POWDER, '.')).toEqual({ text, unit });
  });

  test('is displayed as its exact volume, not the rounded one', () => {
    const toxinEntry = createDoseEntry({ amount: 1, unit: 'units' }, 'mg');
    const changedEntry = changeDoseEntryUnit(toxinEntry, 'mL', TOXIN);
    expect(getDisplayedEntry(changedEntry, TOXIN, '.').text).toBe('0.025');
  });

  test('keeps its amount when the unit and then the vial change', () => {
    const changedEntry = changeDoseEntryUnit(entry, 'syringe_units', POWDER);
    expect(resolveDose(changedEntry, { ...POWDER, volumeMl: 3 }, '.')).toEqual({
      dose: { amount: 250, unit: 'mcg' },
    });
  });

  test('is displayed in its own unit once the vial is removed', () => {
    const changedEntry = changeDoseEntryUnit(entry, 'mL', POWDER);
    expect(getDisplayedEntry(changedEntry, undefined, '.')).toEqual({ text: '250', unit: 'mcg' });
  });

  test('is cleared by a unit that it cannot be converted to', () => {
    expect(changeDoseEntryUnit(entry, 'IU', undefined)).toEqual({ text: '', unit: 'IU' });
  });

  test('is saved without the rounding of its display', () => {
    const dose = { amount: 0.166666666666667, unit: 'mg' } as const;
    expect(resolveDose(createDoseEntry(dose, 'mg'), POWDER, '.')).toEqual({ dose });
  });
});

test('a typed number takes the unit that is chosen after it', () => {
  expect(changeDoseEntryUnit({ text: '250', unit: 'mg' }, 'mcg', POWDER)).toEqual({
    text: '250',
    unit: 'mcg',
  });
});

test("an empty entry is displayed in the vial's unit", () => {
  expect(getDisplayedEntry({ text: '', unit: 'mg' }, TOXIN, '.').unit).toBe('units');
});

test('a typed number keeps its unit when the vial changes', () => {
  expect(getDisplayedEntry({ text: '5', unit: 'mg' }, TOXIN, '.').unit).toBe('mg');
});

test('a powder without diluent offers no volume units', () => {
  expect(getDoseEntryUnits({ amount: 5, amountUnit: 'mg' })).toEqual(['mg', 'mcg']);
});
