import { z } from 'zod/v3';

import {
  AREAS,
  DOSE_UNITS,
  idSchema,
  localDateSchema,
  nameSchema,
  positiveNumberSchema,
  timeOfDaySchema,
  timestampSchema,
} from './fields';
import { doseBasisSchema } from './vial';

const routineStepSchema = z.object({
  id: idSchema,
  treatmentTypeId: idSchema,
  name: nameSchema.optional(),
  productId: idSchema.optional(),
  vialId: idSchema.optional(),
  area: z.enum(AREAS),
  defaultDose: positiveNumberSchema.optional(),
  doseUnit: z.enum(DOSE_UNITS),
  doseBasis: doseBasisSchema.optional(),
  recurrence: z.enum(['daily', 'every_n', 'weekdays', 'after_last_session']),
  everyN: positiveNumberSchema.optional(),
  /** Bit 0 is Sunday and bit 6 is Saturday. */
  weekdays: z.number().int().min(0).max(127),
  timeOfDay: timeOfDaySchema,
});
export type RoutineStep = z.infer<typeof routineStepSchema>;

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startDate: localDateSchema,
  active: z.boolean(),
  remindersOn: z.boolean(),
  calendarSyncOn: z.boolean(),
  /** In display order. */
  steps: z.array(routineStepSchema).max(50),
  createdAt: timestampSchema,
});
export type Routine = z.infer<typeof routineSchema>;
