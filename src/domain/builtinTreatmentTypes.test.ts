import { BUILTIN_TYPES } from './builtinTreatmentTypes';
import { TREATMENT_CATEGORIES } from './records/treatmentType';

const types = Object.values(BUILTIN_TYPES);

test('every category has a built-in type', () => {
  expect(new Set(types.map(({ category }) => category))).toEqual(new Set(TREATMENT_CATEGORIES));
});

test('only injections and microneedling have a default interval', () => {
  const intervals = types
    .filter(({ minIntervalDays }) => minIntervalDays > 0)
    .map(({ category, minIntervalDays }) => [category, minIntervalDays]);

  expect(Object.fromEntries(intervals)).toEqual({
    injectable: 14,
    filler: 14,
    booster: 14,
    microneedling: 28,
    peptide: 7,
    glp1: 7,
    trt: 7,
  });
});
