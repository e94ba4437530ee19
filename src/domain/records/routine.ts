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

export const MAX_STEPS_PER_ROUTINE = 50;
export const MAX_TITRATION_PHASES = 20;
/** The upper bound of every interval, offset and length in a step. */
export const MAX_DAY_COUNT = 730;

const RECURRENCES = ['daily', 'every_n', 'weekdays', 'after_last_session'] as const;
export type Recurrence = (typeof RECURRENCES)[number];

/** A wall-clock time as `YYYY-MM-DDTHH:mm`. Unlike an instant, it follows the time zone as steps do. */
export type LocalDateTime = string;

const localDateTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/);
const dayCountSchema = z.number().int().min(1).max(MAX_DAY_COUNT);

/** `dose` is in the step's `doseUnit`. The last phase continues and needs no `lengthDays`. */
const titrationPhaseSchema = z.object({
  dose: positiveNumberSchema,
  lengthDays: dayCountSchema.optional(),
});

const routineStepSchema = z.object({
  id: idSchema,
  treatmentTypeId: idSchema,
  name: nameSchema.optional(),
  productId: idSchema.optional(),
  vialId: idSchema.optional(),
  area: z.enum(AREAS),
  /** An amount of substance. Absent when the step has a `titration`. */
  defaultDose: positiveNumberSchema.optional(),
  doseUnit: z.enum(DOSE_UNITS),
  doseBasis: doseBasisSchema.optional(),
  titration: z.array(titrationPhaseSchema).min(1).max(MAX_TITRATION_PHASES).optional(),
  durationMinutes: positiveNumberSchema.optional(),

  recurrence: z.enum(RECURRENCES),
  /** Days between occurrences, for `every_n` (in half days) and `after_last_session`. */
  everyN: z.number().min(1).max(MAX_DAY_COUNT).multipleOf(0.5).optional(),
  /** Bit 0 is Sunday and bit 6 is Saturday. */
  weekdays: z.number().int().min(0).max(127),
  timeOfDay: timeOfDaySchema,
  /** Days from the routine's `startDate` to the first day of this step. */
  startOffsetDays: z.number().int().min(0).max(MAX_DAY_COUNT).optional(),
  cycle: z.object({ onDays: dayCountSchema, offDays: dayCountSchema }).optional(),
  /** Inclusive. */
  endDate: localDateSchema.optional(),
  /** Suspends the step on the day of each session of that type and for `dayCount` days after it. */
  pauseAfter: z.object({ treatmentTypeId: idSchema, dayCount: dayCountSchema }).optional(),
  /** When the timing last changed. No earlier item is created. Defaults to the routine's `createdAt`. */
  effectiveFrom: localDateTimeSchema.optional(),
});
export type RoutineStep = z.infer<typeof routineStepSchema>;

export const routineSchema = z.object({
  id: idSchema,
  name: nameSchema,
  startDate: localDateSchema,
  /** False exactly when the last of `pauses` has no `end`. */
  active: z.boolean(),
  /** In chronological order. `start` is inclusive and `end` is exclusive. */
  pauses: z
    .array(z.object({ start: localDateTimeSchema, end: localDateTimeSchema.optional() }))
    .optional(),
  remindersOn: z.boolean(),
  calendarSyncOn: z.boolean(),
  /** In display order. */
  steps: z.array(routineStepSchema).max(MAX_STEPS_PER_ROUTINE),
  createdAt: timestampSchema,
});
export type Routine = z.infer<typeof routineSchema>;
