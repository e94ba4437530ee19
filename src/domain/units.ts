import Big from 'big.js';

import { AMOUNT_UNITS, type AmountUnit } from './records/fields';

const MICROGRAM_EXPONENTS: Partial<Record<AmountUnit, number>> = { g: 6, mg: 3, mcg: 0 };

/** `g`, `mg` and `mcg` convert into each other. Every other unit converts only into itself. */
export function areUnitsCompatible(firstUnit: AmountUnit, secondUnit: AmountUnit): boolean {
  return (
    firstUnit === secondUnit ||
    (firstUnit in MICROGRAM_EXPONENTS && secondUnit in MICROGRAM_EXPONENTS)
  );
}

export function getCompatibleUnits(unit: AmountUnit): AmountUnit[] {
  return AMOUNT_UNITS.filter((otherUnit) => areUnitsCompatible(unit, otherUnit));
}

/** Exact. Returns `undefined` when the units are incompatible. */
export function convertAmount(
  amount: number,
  sourceUnit: AmountUnit,
  targetUnit: AmountUnit,
): number | undefined {
  if (sourceUnit === targetUnit) return amount;
  const sourceExponent = MICROGRAM_EXPONENTS[sourceUnit];
  const targetExponent = MICROGRAM_EXPONENTS[targetUnit];
  if (sourceExponent === undefined || targetExponent === undefined) return undefined;
  return new Big(amount).times(`1e${sourceExponent - targetExponent}`).toNumber();
}
