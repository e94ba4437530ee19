import {
  createFieldReader,
  createReaderSchema,
  type FieldReader,
} from '@/components/form/createFieldReader';
import type { DecimalRules } from '@/components/form/decimalSchemas';
import { scaleDecimal, sumDecimals } from '@/domain/decimal';
import type { DecimalSeparator } from '@/domain/decimalInput';
import { toSubstanceKey } from '@/domain/dose';
import { MAX_NAME_LENGTH, type LocalDate } from '@/domain/records/fields';
import type { VialContents } from '@/domain/records/vial';
import { getVialContents, type VialQuantities } from '@/domain/vial';
import type { VialInput } from '@/store/vialActions';
import type { VialFormValues } from './vialForm';

const AMOUNT_RULES: DecimalRules = { min: 0.0001, max: 10_000_000 };
const DILUENT_RULES: DecimalRules = { min: 0.1, max: 10 };
const VOLUME_RULES: DecimalRules = { min: 0.01, max: 1000 };

function readQuantities(
  values: VialFormValues,
  { readNumber, readOptionalNumber }: FieldReader,
): VialQuantities {
  const { kind, amountUnit } = values;
  // Callers discard the result when there is an issue. 1 keeps the arithmetic defined.
  const readQuantity = (fieldName: string, text: string, rules: DecimalRules) =>
    readNumber(fieldName, text, rules) ?? 1;
  if (kind === 'volume') {
    const amount = readQuantity('fillVolumeMl', values.fillVolumeMl, VOLUME_RULES);
    return { kind, amount, amountUnit: 'mL' };
  }
  const isPremixed = kind === 'premixed';
  const diluentMl = isPremixed
    ? undefined
    : readOptionalNumber('diluentMl', values.diluentMl, DILUENT_RULES);
  const fillVolumeMl = isPremixed
    ? readQuantity('fillVolumeMl', values.fillVolumeMl, VOLUME_RULES)
    : undefined;
  const labelVolumeMl = isPremixed
    ? readQuantity('labelVolumeMl', values.labelVolumeMl, VOLUME_RULES)
    : 1;
  const components = values.components.map(({ substance, amount }, index) => {
    const typedAmount = readQuantity(`components.${index}.amount`, amount, AMOUNT_RULES);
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

function readSubstance(values: VialFormValues, { reportError }: FieldReader): string {
  const names = values.components.map(({ substance }) => substance.trim());
  if (values.kind === 'volume' || names.length === 1) return names[0] || values.productName.trim();
  const keys = names.map(toSubstanceKey);
  keys.forEach((key, index) => {
    const path = `components.${index}.substance`;
    if (key === '') reportError(path, 'Enter a name.');
    else if (keys.indexOf(key) < index) reportError(path, 'This is already listed.');
  });
  return names.join(' + ').slice(0, MAX_NAME_LENGTH);
}

function readVialInput(values: VialFormValues, today: LocalDate, reader: FieldReader): VialInput {
  const { issues, reportError, readNumber, readOptionalNumber } = reader;
  const quantities = readQuantities(values, reader);
  const maxOpeningAmount = issues.length === 0 ? quantities.amount : undefined;
  const productName = values.productName.trim();
  const reconstitutedAt = (quantities.diluentMl && values.reconstitutedAt) || undefined;
  if (productName === '') reportError('productName', 'Enter a name.');
  if (reconstitutedAt && reconstitutedAt > today) {
    reportError('reconstitutedAt', 'Choose today or an earlier day.');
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
    reorderDays:
      readNumber('reorderDays', values.reorderDays, {
        isInteger: true,
        min: 0,
        max: 365,
      }) ?? 0,
    notes: values.notes.trim() || undefined,
  };
}

/** Validates only the fields that the chosen kind shows. */
export function createVialFormSchema(decimalSeparator: DecimalSeparator, today: LocalDate) {
  return createReaderSchema(decimalSeparator, (values: VialFormValues, reader) =>
    readVialInput(values, today, reader),
  );
}
