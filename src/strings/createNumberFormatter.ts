import Big from 'big.js';

import { formatDecimalInput } from '@/domain/decimalInput';
import type { DoseUnit } from '@/domain/records/fields';
import type { LocalePreferences } from '@/services/locale/Locale';

/** A narrow no-break space. A comma or a full stop could be read as a decimal separator. */
const GROUP_SEPARATOR = '\u202f';
const MIN_GROUPED_DIGIT_COUNT = 5;
/** Digits beyond these are the residue of storing a repeating decimal in a double. */
const MEANINGFUL_DIGIT_COUNT = 13;
const MAX_EXACT_FRACTION_DIGITS = 6;
const APPROXIMATE_PRECISION = 4;

function countFractionDigits(value: Big): number {
  return value.toFixed().split('.')[1]?.length ?? 0;
}

export function createNumberFormatter({ decimalSeparator }: LocalePreferences) {
  function localizeDigits(decimalText: string): string {
    const [integer = '', fraction] = decimalText.split('.');
    const groupedInteger =
      integer.replace('-', '').length >= MIN_GROUPED_DIGIT_COUNT
        ? integer.replace(/\B(?=(\d{3})+$)/g, GROUP_SEPARATOR)
        : integer;
    return fraction ? `${groupedInteger}${decimalSeparator}${fraction}` : groupedInteger;
  }

  /** Exact up to six decimals. A longer fraction is shortened and marked: `≈0.3333`. */
  function formatNumber(value: number, minFractionDigits = 0): string {
    const exactValue = new Big(value).prec(MEANINGFUL_DIGIT_COUNT);
    const shownValue =
      countFractionDigits(exactValue) <= MAX_EXACT_FRACTION_DIGITS
        ? exactValue
        : exactValue.round(Math.max(2, APPROXIMATE_PRECISION - 1 - exactValue.e));
    const fractionDigits = Math.max(minFractionDigits, countFractionDigits(shownValue));
    const prefix = shownValue.eq(exactValue) ? '' : '≈';
    return prefix + localizeDigits(shownValue.toFixed(fractionDigits));
  }

  /** `3 days`, `1 day`. */
  function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  return {
    formatNumber,
    formatCount,

    /** Rounds half up without a mark. For weights and axis labels, never for a dose. */
    formatRounded: (value: number, maxFractionDigits: number) =>
      localizeDigits(new Big(value).round(maxFractionDigits).toFixed()),

    /** Every digit and no grouping, so that the text parses back to `value`. */
    formatInput: (value: number | undefined) => formatDecimalInput(value, decimalSeparator),

    /** `250 mcg`, `1 unit`. Empty without a dose. */
    formatDose(dose: number | undefined, unit: DoseUnit): string {
      if (dose === undefined || unit === 'none') return '';
      return unit === 'units' ? formatCount(dose, 'unit') : `${formatNumber(dose)} ${unit}`;
    },

    /** At least two decimals: `0.10 mL`, `0.175 mL`. */
    formatVolume: (volumeMl: number) => `${formatNumber(volumeMl, 2)} mL`,

    formatSyringeUnits: (unitCount: number) => formatCount(unitCount, 'syringe unit'),

    formatMinutes: (minuteCount: number) => `${formatNumber(minuteCount)} min`,
  };
}
