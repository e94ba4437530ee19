import type { WeightUnit } from './records/measurement';

const KILOGRAMS_PER_POUND = 0.45359237;

/** The result is not rounded. */
export function convertWeight(value: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  if (fromUnit === toUnit) return value;
  return toUnit === 'kg' ? value * KILOGRAMS_PER_POUND : value / KILOGRAMS_PER_POUND;
}
