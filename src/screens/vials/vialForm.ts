import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { validateDecimalText, type DecimalRules } from '@/components/form/decimalSchemas';
import { roundToDigits, scaleDecimal, sumDecimals } from '@/domain/decimal';
import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimalInput';
import { toSubstanceKey } from '@/domain/dose';
import { MAX_NAME_LENGTH, type AmountUnit, type LocalDate } from '@/domain/records/fields';
import type { Vial, VialContents, VialKind } from '@/domain/records/vial';
import { getVialContents, type VialQuantities } from '@/domain/vial';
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
const AMOUNT_RULES: DecimalRules = { min: 0.0001, max: 10_000_000 };
const DILUENT_RULES: DecimalRules = { min: 0.1, max: 10 };
const VOLUME_RULES: DecimalRules = { min: 0.01, max: 1000 };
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
    kind: vial?.kind ?? 'powder',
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

/** Reads fields and collects one issue for each invalid one, so that all errors show together. */
function createFieldReader(decimalSeparator: DecimalSeparator) {
  const issues: { path: string; message: string }[] = [];
  function readNumber(path: string, text: string, rules: DecimalRules): number {
    const result = validateDecimalText(text, decimalSeparator, rules);
    if ('value' in result) return result.value;
    issues.push({ path, message: result.message });
    // Callers discard their result when there is an issue. 1 keeps their arithmetic defined.
    return 1;
  }
  function readOptionalNumber(path: string, text: string, rules: DecimalRules) {
    return text.trim() === '' ? undefined : readNumber(path, text, rules);
  }
  return { issues, readNumber, readOptionalNumber };
}
type FieldReader = ReturnType<typeof createFieldReader>;

function readQuantities(
  values: VialFormValues,
  { readNumber, readOptionalNumber }: FieldReader,
): VialQuantities {
  const { kind, amountUnit } = values;
  if (kind === 'volume') {
    const amount = readNumber('fillVolumeMl', values.fillVolumeMl, VOLUME_RULES);
    return { kind, amount, amountUnit: 'mL' };
  }
  const isPremixed = kind === 'premixed';
  const diluentMl = isPremixed
    ? undefined
    : readOptionalNumber('diluentMl', values.diluentMl, DILUENT_RULES);
  const fillVolumeMl = isPremixed
    ? readNumber('fillVolumeMl', values.fillVolumeMl, VOLUME_RULES)
    : undefined;
  const labelVolumeMl = isPremixed
    ? readNumber('labelVolumeMl', values.labelVolumeMl, VOLUME_RULES)
    : 1;
  const components = values.components.map(({ substance, amount }, index) => {
    const typedAmount = readNumber(`components.${index}.amount`, amount, AMOUNT_RULES);
    return {
      substance: substance.trim(),
      amount: scaleDecimal(typedAmount, fillVolumeMl ?? 1, labelVolumeMl),
    };
  });
  return {
    kind,
    amount: sumDecimals(components.map(({ amount }) => amount)),
    amountUnit,
    components: components.length > 1 ? components : undefined,
    diluentMl,
    fillVolumeMl,
  };
}

/** The contents that the form describes so far, or `undefined` while a quantity is invalid. */
export function previewVialContents(
  values: VialFormValues,
  decimalSeparator: DecimalSeparator,
): VialContents | undefined {
  const reader = createFieldReader(decimalSeparator);
  const quantities = readQuantities(values, reader);
  return reader.issues.length === 0 ? getVialContents(quantities) : undefined;
}

function readSubstance(values: VialFormValues, { issues }: FieldReader): string {
  const names = values.components.map(({ substance }) => substance.trim());
  if (values.kind === 'volume' || names.length === 1) return names[0] || values.productName.trim();
  const keys = names.map(toSubstanceKey);
  keys.forEach((key, index) => {
    const path = `components.${index}.substance`;
    if (key === '') issues.push({ path, message: 'Enter a name.' });
    else if (keys.indexOf(key) < index) issues.push({ path, message: 'This is already listed.' });
  });
  return names.join(' + ').slice(0, MAX_NAME_LENGTH);
}

function readVialInput(values: VialFormValues, today: LocalDate, reader: FieldReader): VialInput {
  const { issues, readNumber, readOptionalNumber } = reader;
  const quantities = readQuantities(values, reader);
  const maxOpeningAmount = issues.length === 0 ? quantities.amount : undefined;
  const productName = values.productName.trim();
  const reconstitutedAt = (quantities.diluentMl && values.reconstitutedAt) || undefined;
  if (productName === '') issues.push({ path: 'productName', message: 'Enter a name.' });
  if (reconstitutedAt && reconstitutedAt > today) {
    issues.push({ path: 'reconstitutedAt', message: 'Choose today or an earlier day.' });
  }
  return {
    ...quantities,
    ...values.substanceRecord,
    productName,
    substance: readSubstance(values, reader),
    reconstitutedAt,
    openingAmount: readOptionalNumber('openingAmount', values.openingAmount, {
      max: maxOpeningAmount,
    }),
    vendor: values.vendor.trim() || undefined,
    batch: values.batch.trim() || undefined,
    expiry: values.expiry || undefined,
    discardAfterDays: readOptionalNumber('discardAfterDays', values.discardAfterDays, {
      isInteger: true,
      min: 1,
      max: 3650,
    }),
    reorderDays: readNumber('reorderDays', values.reorderDays, {
      isInteger: true,
      min: 0,
      max: 365,
    }),
    notes: values.notes.trim() || undefined,
  };
}

/** Validates only the fields that the chosen kind shows. */
export function createVialFormSchema(decimalSeparator: DecimalSeparator, today: LocalDate) {
  return z.custom<VialFormValues>().transform((values, context) => {
    const reader = createFieldReader(decimalSeparator);
    const input = readVialInput(values, today, reader);
    for (const { path, message } of reader.issues) {
      context.addIssue({ code: 'custom', path: path.split('.'), message });
    }
    return input;
  });
}
