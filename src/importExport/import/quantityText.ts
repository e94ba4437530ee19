import type { AmountUnit } from '@/domain/records/fields';
import type { WeightUnit } from '@/domain/records/measurement';

export type QuantityUnit = AmountUnit | WeightUnit | 'mm' | 'min';

/** Regular expression sources. Upper-casing turns the micro sign into a Greek capital mu. */
const UNIT_SPELLINGS: Record<QuantityUnit, string> = {
  mcg: 'mcgs?|[uµμΜ]g|micrograms?',
  mg: 'mgs?|milligrams?',
  g: 'g|grams?',
  IU: 'ius?|i\\.u\\.?',
  units: 'u|units?',
  mL: 'mls?|cc|millilit(?:re|er)s?',
  kg: 'kgs?|kilos?|kilograms?',
  lb: 'lbs?|pounds?',
  mm: 'mm',
  min: 'mins?|minutes?',
};
const UNIT_PATTERNS = Object.entries(UNIT_SPELLINGS).map(
  ([unit, source]) => [unit as QuantityUnit, new RegExp(`^(?:${source})\\.?$`, 'i')] as const,
);

// The number takes in ranges, fractions and products (`1-2`, `1/2`, `2 x 250`), so that they fail
// to parse as a whole. A unit before a slash or "per" is a concentration or a rate.
const QUANTITY = new RegExp(
  `((?:\\.|(?<=\\s),)?\\d(?:[\\d.,/–\\u00a0\\u202f'’-]| ?[x×] ?)*) ?` +
    `(${Object.values(UNIT_SPELLINGS).join('|')})(?![a-z])(?! ?(?:/|per ) ?[\\d.,]* ?(?:ml|kg))`,
  'gi',
);
const CONCENTRATION_SUFFIX = /(?:\/|per ) ?$/i;

export interface FoundQuantity {
  text: string;
  index: number;
  unit: QuantityUnit;
}

export function parseUnit(text: string): QuantityUnit | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

export function isWeightUnit(unit: QuantityUnit | undefined): unit is WeightUnit {
  return unit === 'kg' || unit === 'lb';
}

export function isDoseUnit(unit: QuantityUnit | undefined): unit is AmountUnit {
  return unit !== undefined && unit !== 'mm' && unit !== 'min' && !isWeightUnit(unit);
}

/** Splits `2.5 mg` at its first letter. Either part may be empty. */
export function splitQuantity(text: string): { numberText: string; unitText: string } {
  const unitIndex = text.search(/[a-zµμΜ]/i);
  if (unitIndex < 0) return { numberText: text, unitText: '' };
  return { numberText: text.slice(0, unitIndex).trim(), unitText: text.slice(unitIndex) };
}

/** The numbers with a unit in free text, in order. */
export function findQuantities(text: string): FoundQuantity[] {
  return [...text.matchAll(QUANTITY)].flatMap((match) => {
    const unit = parseUnit(match[2] ?? '');
    const isDenominator = CONCENTRATION_SUFFIX.test(text.slice(0, match.index));
    return unit && !isDenominator ? [{ text: match[0], index: match.index, unit }] : [];
  });
}
