import { isRoundingSignificant, type Amount, type Dose, type Draw } from '@/domain/dose';
import type { DoseEntry, DoseEntryError, DoseEntryUnit } from '@/domain/doseEntry';
import type { DoseWarning } from '@/domain/doseWarnings';
import type { VialContents } from '@/domain/records/vial';
import type { DecimalSeparator } from '@/domain/decimalInput';

import { joinCaption, type Formatter } from './createFormatter';
import { describeDecimalInputError, NOT_POSITIVE_MESSAGE } from './decimalInputErrors';

export function getUnitLabel(unit: DoseEntryUnit): string {
  return unit === 'syringe_units' ? 'syringe units' : unit;
}

/** `250 mcg`, and for a blend `250 mcg of BPC-157` or `500 mcg in total`. */
export function describeDose({ amount, unit, basis }: Dose, formatter: Formatter): string {
  const text = formatter.formatDose(amount, unit);
  if (!basis) return text;
  return basis.kind === 'total' ? `${text} in total` : `${text} of ${basis.substance}`;
}

/** `2.5 mg/mL`. */
export function describeConcentration({ amount, unit }: Amount, formatter: Formatter): string {
  return `${formatter.formatDose(amount, unit)}/mL`;
}

/** `0.10 mL · 10 syringe units`, with the exact volume where rounding matters. */
export function describeDraw(draw: Draw, formatter: Formatter): string {
  const volume = formatter.formatVolume(draw.volumeMl);
  return joinCaption(
    isRoundingSignificant(draw)
      ? `${volume} (exact ${formatter.formatVolume(draw.exactVolumeMl)})`
      : volume,
    formatter.formatSyringeUnits(draw.syringeUnits),
  );
}

export function describeDoseEntryError(
  error: DoseEntryError,
  entry: DoseEntry,
  contents: VialContents | undefined,
  decimalSeparator: DecimalSeparator,
): string {
  switch (error) {
    case 'empty':
      return 'Enter the dose.';
    case 'invalid':
    case 'ambiguous':
      return describeDecimalInputError(error, entry.text, decimalSeparator);
    case 'not_positive':
      return NOT_POSITIVE_MESSAGE;
    case 'out_of_range':
      return 'That number is out of range. Check it and its unit.';
    case 'incompatible_unit': {
      const unit = entry.prefilledAmount?.unit ?? entry.unit;
      return `This vial is in ${contents?.amountUnit}, which can’t be converted from ${unit}. Choose another unit.`;
    }
    case 'volume_required':
      return contents
        ? 'This vial has no diluent yet. Add it to the vial, or choose another unit.'
        : 'Syringe units need a vial. Choose one, or choose another unit.';
    case 'basis_required':
      return 'Choose what this dose measures.';
  }
}

export function describeDoseWarning(warning: DoseWarning, formatter: Formatter): string {
  switch (warning.kind) {
    case 'expired':
      return `This vial expired on ${formatter.formatDate(warning.useByDate)}.`;
    case 'discarded':
      return 'This vial is marked as discarded.';
    case 'exceeds_remaining':
      return `This takes ${describeDose(warning.deduction, formatter)}, but the vial has ${describeDose(warning.remaining, formatter)} left.`;
    case 'dose_increase':
      return `${describeDose(warning.dose, formatter)} is more than twice your previous dose of ${describeDose(warning.previousDose, formatter)}.`;
    case 'concentration_change':
      return `This vial is ${describeConcentration(warning.concentration, formatter)} and your previous one was ${describeConcentration(warning.previousConcentration, formatter)}, so the same dose is a different draw.`;
  }
}
