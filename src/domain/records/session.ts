import { z } from 'zod/v3';

import {
  AREAS,
  DOSE_UNITS,
  idSchema,
  nameSchema,
  notesSchema,
  positiveNumberSchema,
  timestampSchema,
  utcOffsetSchema,
} from './fields';
import { MAX_PHOTOS_PER_SESSION, photoSchema } from './photo';
import { MAX_POINTS_PER_SESSION, sitePointSchema } from './sitePoint';
import { doseBasisSchema, vialContentsSchema } from './vial';

export const ROUTES = ['subcutaneous', 'intramuscular', 'intradermal'] as const;
export type Route = (typeof ROUTES)[number];

export const MAX_SIDE_EFFECT_COUNT = 30;
export const MAX_DURATION_MINUTES = 1440;

export const sessionSchema = z.object({
  id: idSchema,
  occurredAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  treatmentTypeId: idSchema,
  area: z.enum(AREAS),
  vialId: idSchema.optional(),
  productId: idSchema.optional(),
  scheduleItemId: idSchema.optional(),

  /** An amount of substance. `doseUnit` is `none` exactly when `dose` is absent. */
  dose: positiveNumberSchema.optional(),
  doseUnit: z.enum(DOSE_UNITS),
  doseBasis: doseBasisSchema.optional(),
  wasteMl: positiveNumberSchema.optional(),

  // Copied from the vial, product or step, so that changing those leaves history intact.
  productName: nameSchema.optional(),
  substance: nameSchema.optional(),
  batch: nameSchema.optional(),
  vialContents: vialContentsSchema.optional(),
  drawVolumeMl: z.number().finite().min(0).optional(),
  /** Dose plus waste, in `vialContents.amountUnit`. */
  deductedAmount: positiveNumberSchema.optional(),

  durationMinutes: positiveNumberSchema.optional(),
  needleDepthMm: positiveNumberSchema.optional(),
  route: z.enum(ROUTES).optional(),
  sideEffects: z.array(nameSchema).max(MAX_SIDE_EFFECT_COUNT).optional(),
  /** The user marked `durationMinutes` as mindful minutes for the health app. */
  isMindful: z.boolean().optional(),
  clinic: nameSchema.optional(),
  notes: notesSchema,

  points: z.array(sitePointSchema).max(MAX_POINTS_PER_SESSION),
  photos: z.array(photoSchema).max(MAX_PHOTOS_PER_SESSION),

  /** Identifies the import that created this session. */
  importId: idSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Session = z.infer<typeof sessionSchema>;
