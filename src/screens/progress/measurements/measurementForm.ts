import { z } from 'zod/v3';

import { createDecimalSchema } from '@/components/form/decimalSchemas';
import type { DecimalSeparator } from '@/domain/decimalInput';
import { nameSchema, timestampSchema } from '@/domain/records/fields';
import { MAX_UNIT_LENGTH, WEIGHT_UNITS, type Measurement } from '@/domain/records/measurement';

/** Rejects a missing decimal separator, such as 8150 for 81.5, in either unit. */
const WEIGHT_LIMITS = { min: 1, max: 1500 };
/** A lab result can be zero. */
const CUSTOM_VALUE_LIMITS = { min: 0, max: 999_999_999 };

/** The fields of both kinds, so that switching the kind loses no input. */
const formValuesSchema = z.object({
  kind: z.enum(['weight', 'custom']),
  measuredAt: timestampSchema,
  value: z.string(),
  weightUnit: z.enum(WEIGHT_UNITS),
  name: z.string(),
  unit: z.string(),
});
export type MeasurementFormValues = z.infer<typeof formValuesSchema>;

export function createMeasurementFormSchema(decimalSeparator: DecimalSeparator) {
  const weightSchema = z.object({
    kind: z.literal('weight'),
    measuredAt: timestampSchema,
    value: createDecimalSchema(decimalSeparator, WEIGHT_LIMITS),
    weightUnit: z.enum(WEIGHT_UNITS),
  });
  const customSchema = z.object({
    kind: z.literal('custom'),
    measuredAt: timestampSchema,
    value: createDecimalSchema(decimalSeparator, CUSTOM_VALUE_LIMITS),
    name: z.string().trim().min(1, 'Enter a name, such as Waist.').pipe(nameSchema),
    unit: z.string().trim().max(MAX_UNIT_LENGTH),
  });
  return formValuesSchema
    .pipe(z.discriminatedUnion('kind', [weightSchema, customSchema]))
    .transform((fields) => {
      if (fields.kind === 'custom') return fields;
      const { weightUnit, ...commonFields } = fields;
      return { ...commonFields, unit: weightUnit };
    });
}

export type MeasurementFormOutput = z.output<ReturnType<typeof createMeasurementFormSchema>>;

export function isFromHealthApp(measurement: Measurement): boolean {
  return measurement.kind === 'weight' && measurement.healthSampleId !== undefined;
}
