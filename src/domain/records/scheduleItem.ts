import { z } from 'zod/v3';

import {
  AMOUNT_UNITS,
  AREAS,
  idSchema,
  localDateSchema,
  nameSchema,
  positiveNumberSchema,
  timestampSchema,
} from './fields';
import { doseBasisSchema } from './vial';

/** `status` is derived from `skipped`, the referencing session and the clock. */
export const scheduleItemSchema = z.object({
  /** Derived from `stepId` and `date`, which makes an occurrence unique. */
  id: idSchema,
  routineId: idSchema,
  stepId: idSchema,
  date: localDateSchema,
  dueAt: timestampSchema,
  skipped: z.boolean().optional(),
  snoozedUntil: timestampSchema.optional(),

  // Copied from the step while the item is due, so that changing the step leaves history intact.
  title: nameSchema,
  treatmentTypeId: idSchema,
  area: z.enum(AREAS),
  productId: idSchema.optional(),
  dose: positiveNumberSchema.optional(),
  doseUnit: z.enum(AMOUNT_UNITS).optional(),
  doseBasis: doseBasisSchema.optional(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
