import { z } from 'zod/v3';

import { idSchema, localDateSchema, timestampSchema } from './fields';

/** `status` is derived from `skipped`, the referencing session and the clock. */
export const scheduleItemSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  stepId: idSchema,
  date: localDateSchema,
  dueAt: timestampSchema,
  skipped: z.boolean().optional(),
  snoozedUntil: timestampSchema.optional(),
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;
