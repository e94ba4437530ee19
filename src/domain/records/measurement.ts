import { z } from 'zod/v3';

import { idSchema, nameSchema, timestampSchema, utcOffsetSchema } from './fields';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export const MAX_UNIT_LENGTH = 20;

const commonFields = {
  id: idSchema,
  measuredAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  value: z.number().finite(),
  /** Identifies the import that created this measurement. */
  importId: idSchema.optional(),
  updatedAt: timestampSchema,
};

export const measurementSchema = z.discriminatedUnion('kind', [
  z.object({
    ...commonFields,
    kind: z.literal('weight'),
    unit: z.enum(WEIGHT_UNITS),
    /** The source sample's ID, when the weight was read from the health app. */
    healthSampleId: idSchema.optional(),
  }),
  z.object({
    ...commonFields,
    kind: z.literal('custom'),
    name: nameSchema,
    unit: z.string().max(MAX_UNIT_LENGTH),
  }),
]);
export type Measurement = z.infer<typeof measurementSchema>;
