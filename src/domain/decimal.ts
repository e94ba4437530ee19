import Big from 'big.js';

/** A double represents every decimal of up to 15 digits without loss. */
export const STORED_DIGIT_COUNT = 15;

/** Exact. Equal values are added as one product, because a vial's doses mostly repeat. */
export function sumDecimals(values: readonly number[]): number {
  const countsByValue = new Map<number, number>();
  for (const value of values) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  let sum = new Big(0);
  for (const [value, count] of countsByValue) sum = sum.plus(new Big(value).times(count));
  return sum.toNumber();
}

/** `value × numerator ÷ denominator`. Exact unless the quotient has more than 15 digits. */
export function scaleDecimal(value: number, numerator: number, denominator = 1): number {
  return new Big(value).times(numerator).div(denominator).prec(STORED_DIGIT_COUNT).toNumber();
}

/** Rounds half up. */
export function roundToDigits(value: number, significantDigitCount: number): number {
  return new Big(value).prec(significantDigitCount, Big.roundHalfUp).toNumber();
}

/**
 * Removes the error of storing a repeating decimal in 15 digits. 0.125 mL of 5 mg in 3 mL is
 * stored as 0.208333333333333 mg, which must convert back to 0.125 mL and not to 0.12499… mL.
 */
export function removeStorageError(value: number): number {
  return roundToDigits(value, 12);
}
