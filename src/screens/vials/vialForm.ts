import type { Control } from 'react-hook-form';

import { roundToDigits, scaleDecimal } from '@/domain/decimal';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimalInput';
import type { AmountUnit, LocalDate } from '@/domain/records/fields';
import type { Vial, VialKind } from '@/domain/records/vial';
import type { SubstanceRecord } from '@/services/substanceLookup/SubstanceLookup';
import type { VialInput } from '@/store/vialActions';

export interface VialFormValues {
  kind: VialKind;
  productName: string;
  /** More than one makes a blend. For a premixed vial, `amount` is the amount in `labelVolumeMl`. */
  components: { substance: string; amount: string }[];
  amountUnit: AmountUnit;
  diluentMl: string;
  /** Dates are the empty string when not set. */
  reconstitutedAt: LocalDate;
  /** The volume that the label states the strength for: 0.5 in "2.5 mg/0.5 mL". */
  labelVolumeMl: string;
  /** Premixed and by volume. */
  fillVolumeMl: string;
  openingAmount: string;
  vendor: string;
  batch: string;
  expiry: LocalDate;
  discardAfterDays: string;
  reorderDays: string;
  notes: string;
  substanceRecord: SubstanceRecord | null;
}

export type VialFormControl = Control<VialFormValues, unknown, VialInput>;

const DEFAULT_REORDER_DAYS = 7;
const MAX_LABEL_DIGIT_COUNT = 6;

/** 1 mL, unless a strength per mL is a repeating decimal that would not save back unchanged. */
function getLabelVolumeMl(amounts: readonly number[], fillVolumeMl: number): number {
  const isExactPerMl = amounts.every((amount) => {
    const strength = roundToDigits(scaleDecimal(amount, 1, fillVolumeMl), MAX_LABEL_DIGIT_COUNT);
    return scaleDecimal(strength, fillVolumeMl) === amount;
  });
  return isExactPerMl ? 1 : fillVolumeMl;
}

export function createVialFormValues(
  vial: Vial | undefined,
  defaults: { unit: AmountUnit; today: LocalDate; decimalSeparator: DecimalSeparator },
): VialFormValues {
  const toText = (value?: number) => formatDecimalInput(value, defaults.decimalSeparator);
  const components = vial ? (vial.components ?? [vial]) : [];
  const amounts = components.map(({ amount }) => amount);
  const { fillVolumeMl, pubchemCid, molecularFormula, molecularWeight } = vial ?? {};
  const labelVolumeMl = fillVolumeMl ? getLabelVolumeMl(amounts, fillVolumeMl) : 1;
  const isByVolume = vial?.kind === 'volume';
  const amountUnit = vial?.amountUnit ?? defaults.unit;

  return {
    kind: vial?.kind ?? (amountUnit === 'mL' ? 'volume' : 'powder'),
    productName: vial?.productName ?? '',
    components: vial
      ? components.map(({ substance, amount }) => ({
          substance,
          amount: isByVolume ? '' : toText(scaleDecimal(amount, labelVolumeMl, fillVolumeMl)),
        }))
      : [{ substance: '', amount: '' }],
    amountUnit: amountUnit === 'mL' ? 'mg' : amountUnit,
    diluentMl: toText(vial?.diluentMl),
    reconstitutedAt: vial?.diluentMl ? (vial.reconstitutedAt ?? '') : defaults.today,
    labelVolumeMl: toText(labelVolumeMl),
    fillVolumeMl: toText(isByVolume ? vial.amount : fillVolumeMl),
    openingAmount: '',
    vendor: vial?.vendor ?? '',
    batch: vial?.batch ?? '',
    expiry: vial?.expiry ?? '',
    discardAfterDays: toText(vial?.discardAfterDays),
    reorderDays: toText(vial?.reorderDays ?? DEFAULT_REORDER_DAYS),
    notes: vial?.notes ?? '',
    substanceRecord:
      pubchemCid && molecularFormula && molecularWeight
        ? { pubchemCid, molecularFormula, molecularWeight }
        : null,
  };
}
