import Big from 'big.js';

import { removeStorageError, scaleDecimal, sumDecimals } from './decimal';
import type { AmountUnit, DoseUnit } from './records/fields';
import type { DoseBasis, VialContents } from './records/vial';
import { convertAmount } from './units';

/** On a U-100 syringe. */
export const SYRINGE_UNITS_PER_ML = 100;
const MAX_UNNOTICED_ROUNDING_RATIO = 0.02;

export interface Amount {
  amount: number;
  unit: AmountUnit;
}

/** An amount of substance. For a blend, an absent `basis` means the total. */
export interface Dose extends Amount {
  basis?: DoseBasis;
}

export interface Draw {
  /** Rounded half up to 0.01 mL. */
  volumeMl: number;
  /** Always `volumeMl × 100`. */
  syringeUnits: number;
  exactVolumeMl: number;
}

/** Builds a `Dose` from the optional fields of a session or step. */
export function toDose(
  amount: number | undefined,
  unit: DoseUnit,
  basis?: DoseBasis,
): Dose | undefined {
  return amount === undefined || unit === 'none' ? undefined : { amount, unit, basis };
}

export function toSubstanceKey(substance: string): string {
  return substance.trim().toLowerCase();
}

export function isSameSubstance(first: string, second: string): boolean {
  return toSubstanceKey(first) === toSubstanceKey(second);
}

/** Equal for two bases exactly when they mean the same part of a vial. Empty for the total. */
export function toBasisKey(basis: DoseBasis | undefined): string {
  return basis?.kind === 'component' ? toSubstanceKey(basis.substance) : '';
}

export function isBlend(contents: VialContents | undefined): boolean {
  return (contents?.components?.length ?? 0) > 0;
}

/** The part of a full vial that `basis` refers to, or `undefined` if the blend lacks that component. */
export function getBasisAmount(contents: VialContents, basis?: DoseBasis): number | undefined {
  if (basis?.kind !== 'component' || !isBlend(contents)) return contents.amount;
  const substanceKey = toSubstanceKey(basis.substance);
  return contents.components?.find(({ substance }) => toSubstanceKey(substance) === substanceKey)
    ?.amount;
}

/** Amount per mL. `undefined` without a volume, and for a product that is measured by volume. */
export function calculateConcentration(
  contents: VialContents,
  basis?: DoseBasis,
): Amount | undefined {
  const basisAmount = getBasisAmount(contents, basis);
  if (!basisAmount || !contents.volumeMl || contents.amountUnit === 'mL') return undefined;
  return { amount: scaleDecimal(basisAmount, 1, contents.volumeMl), unit: contents.amountUnit };
}

/** The part of `fullVialQuantity` (a volume or an amount) that `dose` takes from the vial. */
function scaleToDose(
  contents: VialContents,
  dose: Dose,
  fullVialQuantity: number,
): number | undefined {
  const doseAmount = convertAmount(dose.amount, dose.unit, contents.amountUnit);
  const basisAmount = getBasisAmount(contents, dose.basis);
  if (doseAmount === undefined || basisAmount === undefined) return undefined;
  return scaleDecimal(fullVialQuantity, doseAmount, basisAmount);
}

/** `undefined` when `contents` has no volume or does not match the dose's unit or basis. */
export function calculateDraw(contents: VialContents, dose: Dose): Draw | undefined {
  const storedVolumeMl = contents.volumeMl && scaleToDose(contents, dose, contents.volumeMl);
  if (storedVolumeMl === undefined) return undefined;
  const exactVolumeMl = removeStorageError(storedVolumeMl);
  const volumeMl = new Big(exactVolumeMl).round(2, Big.roundHalfUp).toNumber();
  return { volumeMl, syringeUnits: scaleDecimal(volumeMl, SYRINGE_UNITS_PER_ML), exactVolumeMl };
}

/** The amount of `basis` in `volumeMl`, in `contents.amountUnit`. The inverse of `calculateDraw`. */
export function calculateAmountInVolume(
  contents: VialContents,
  volumeMl: number,
  basis?: DoseBasis,
): number | undefined {
  const basisAmount = getBasisAmount(contents, basis);
  if (basisAmount === undefined || contents.volumeMl === undefined) return undefined;
  return scaleDecimal(basisAmount, volumeMl, contents.volumeMl);
}

/**
 * What a session removes from the vial, in `contents.amountUnit`: the dose (all components of a
 * blend) plus the waste. Waste counts only when `contents` has a volume. `undefined` when
 * `contents` does not match the dose's unit or basis.
 */
export function calculateDeduction(
  contents: VialContents,
  dose: Dose,
  wasteMl = 0,
): number | undefined {
  const doseAmount = scaleToDose(contents, dose, contents.amount);
  if (doseAmount === undefined) return undefined;
  return sumDecimals([doseAmount, calculateAmountInVolume(contents, wasteMl) ?? 0]);
}

/** How much of each blend component a dose delivers, in the dose's unit. Empty for other vials. */
export function calculateComponentShares(
  contents: VialContents,
  dose: Dose,
): (Amount & { substance: string })[] {
  const basisAmount = getBasisAmount(contents, dose.basis);
  if (basisAmount === undefined) return [];
  return (contents.components ?? []).map(({ substance, amount }) => ({
    substance,
    amount: scaleDecimal(dose.amount, amount, basisAmount),
    unit: dose.unit,
  }));
}

/** True when rounding changes the volume by more than 2%. The exact volume must then be shown. */
export function isRoundingSignificant({ volumeMl, exactVolumeMl }: Draw): boolean {
  const maxDifferenceMl = new Big(exactVolumeMl).times(MAX_UNNOTICED_ROUNDING_RATIO);
  return new Big(volumeMl).minus(exactVolumeMl).abs().gt(maxDifferenceMl);
}

export type DrawNotice = 'below_one_unit' | 'above_capacity';

export function getDrawNotice(draw: Draw, syringeCapacityMl: number): DrawNotice | undefined {
  if (draw.exactVolumeMl < 1 / SYRINGE_UNITS_PER_ML) return 'below_one_unit';
  return draw.volumeMl > syringeCapacityMl ? 'above_capacity' : undefined;
}
