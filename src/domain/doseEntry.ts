import { roundToDigits, scaleDecimal } from './decimal';
import {
  formatDecimalInput,
  parseDecimalInput,
  type DecimalInputError,
  type DecimalSeparator,
} from './decimalInput';
import {
  calculateAmountInVolume,
  calculateDraw,
  getBasisAmount,
  isBlend,
  SYRINGE_UNITS_PER_ML,
  type Amount,
  type Dose,
} from './dose';
import { AMOUNT_UNITS, type AmountUnit } from './records/fields';
import type { DoseBasis, VialContents } from './records/vial';
import { areUnitsCompatible, convertAmount, getCompatibleUnits } from './units';

export type DoseEntryUnit = AmountUnit | 'syringe_units';

/** The state of a dose input. */
export interface DoseEntry {
  /** What the user typed. Empty while `prefilledAmount` is set. */
  text: string;
  unit: DoseEntryUnit;
  basis?: DoseBasis;
  /**
   * A stored dose that the user has not typed over. While it is set, `unit` and the vial change
   * only how it is displayed, so it is saved again without conversion or rounding error.
   */
  prefilledAmount?: Amount;
}

export type DoseEntryError =
  | DecimalInputError
  | 'not_positive'
  | 'out_of_range'
  | 'incompatible_unit'
  | 'volume_required'
  | 'basis_required';

export type DoseResolution = { dose: Dose } | { error: DoseEntryError };

const MIN_ENTRY_AMOUNT = 0.000001;
const MAX_ENTRY_AMOUNT = 10_000_000;
const DISPLAYED_DIGIT_COUNT = 7;

/** An entry prefilled with `dose`, or an empty one in `defaultUnit`. */
export function createDoseEntry(dose: Dose | undefined, defaultUnit: AmountUnit): DoseEntry {
  if (!dose) return { text: '', unit: defaultUnit };
  const { amount, unit, basis } = dose;
  return { text: '', unit, basis, prefilledAmount: { amount, unit } };
}

export function isDoseEntryEmpty(entry: DoseEntry): boolean {
  return !entry.prefilledAmount && entry.text.trim() === '';
}

/** The units in which a dose can be typed for `contents`, or without a vial. */
export function getDoseEntryUnits(contents: VialContents | undefined): DoseEntryUnit[] {
  if (!contents) return [...AMOUNT_UNITS];
  const substanceUnits = getCompatibleUnits(contents.amountUnit).filter(
    (unit) => unit !== 'mL' && (unit !== 'g' || contents.amountUnit === 'g'),
  );
  return contents.volumeMl ? [...substanceUnits, 'mL', 'syringe_units'] : substanceUnits;
}

function convertDose(
  dose: Dose,
  unit: DoseEntryUnit,
  contents: VialContents | undefined,
): number | undefined {
  if (unit !== 'syringe_units' && areUnitsCompatible(dose.unit, unit)) {
    return convertAmount(dose.amount, dose.unit, unit);
  }
  const volumeMl = contents && calculateDraw(contents, dose)?.exactVolumeMl;
  if (volumeMl === undefined) return undefined;
  if (unit === 'mL') return volumeMl;
  return unit === 'syringe_units' ? scaleDecimal(volumeMl, SYRINGE_UNITS_PER_ML) : undefined;
}

/** The text and unit that the input shows. Together they always state what would be saved. */
export function getDisplayedEntry(
  entry: DoseEntry,
  contents: VialContents | undefined,
  decimalSeparator: DecimalSeparator,
): { text: string; unit: DoseEntryUnit } {
  const { prefilledAmount, basis, text, unit } = entry;
  if (!prefilledAmount) return { text, unit: getTypingUnit(entry, contents) };
  const convertedAmount = convertDose({ ...prefilledAmount, basis }, unit, contents);
  const amount = roundToDigits(convertedAmount ?? prefilledAmount.amount, DISPLAYED_DIGIT_COUNT);
  return {
    text: formatDecimalInput(amount, decimalSeparator),
    unit: convertedAmount === undefined ? prefilledAmount.unit : unit,
  };
}

/** An empty entry follows the vial's unit. A typed number never changes unit by itself. */
function getTypingUnit(entry: DoseEntry, contents: VialContents | undefined): DoseEntryUnit {
  if (entry.text !== '' || getDoseEntryUnits(contents).includes(entry.unit)) return entry.unit;
  return contents?.amountUnit ?? 'mL';
}

/**
 * A typed number takes the new unit, since people type the number first. A prefilled dose is
 * converted, or cleared when it has no equivalent in `unit`.
 */
export function changeDoseEntryUnit(
  entry: DoseEntry,
  unit: DoseEntryUnit,
  contents: VialContents | undefined,
): DoseEntry {
  const { prefilledAmount, basis } = entry;
  const isConvertible =
    !prefilledAmount || convertDose({ ...prefilledAmount, basis }, unit, contents) !== undefined;
  return isConvertible ? { ...entry, unit } : { text: '', unit, basis };
}

/** Turns an entry into the amount of substance that a session or step stores. */
export function resolveDose(
  entry: DoseEntry,
  contents: VialContents | undefined,
  decimalSeparator: DecimalSeparator,
): DoseResolution {
  if (entry.prefilledAmount) {
    const { amount, unit } = entry.prefilledAmount;
    return resolveAmount(amount, unit, entry.basis, contents);
  }
  const result = parseDecimalInput(entry.text, decimalSeparator);
  if ('error' in result) return result;
  if (result.value <= 0) return { error: 'not_positive' };
  if (result.value < MIN_ENTRY_AMOUNT || result.value > MAX_ENTRY_AMOUNT)
    return { error: 'out_of_range' };
  return resolveAmount(result.value, entry.unit, entry.basis, contents);
}

function resolveAmount(
  amount: number,
  unit: DoseEntryUnit,
  chosenBasis: DoseBasis | undefined,
  contents: VialContents | undefined,
): DoseResolution {
  if (!contents) {
    return unit === 'syringe_units' ? { error: 'volume_required' } : { dose: { amount, unit } };
  }
  const isVolume = unit === 'mL' || unit === 'syringe_units';
  if (!isVolume && !areUnitsCompatible(unit, contents.amountUnit)) {
    return { error: 'incompatible_unit' };
  }
  const basis = isBlend(contents) ? chosenBasis : undefined;
  if (isBlend(contents) && (!basis || getBasisAmount(contents, basis) === undefined)) {
    return { error: 'basis_required' };
  }
  if (!isVolume) return { dose: { amount, unit, basis } };

  const volumeMl = unit === 'mL' ? amount : scaleDecimal(amount, 1, SYRINGE_UNITS_PER_ML);
  const substanceAmount = calculateAmountInVolume(contents, volumeMl, basis);
  if (substanceAmount === undefined) return { error: 'volume_required' };
  return { dose: { amount: substanceAmount, unit: contents.amountUnit, basis } };
}
