import { z } from 'zod/v3';

import { AMOUNT_UNITS, timestampSchema } from './fields';
import { WEIGHT_UNITS } from './measurement';

export const SYRINGE_CAPACITIES_ML = [0.3, 0.5, 1, 3] as const;
export type SyringeCapacityMl = (typeof SYRINGE_CAPACITIES_ML)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

/** Preferences that travel with a backup. */
export const settingsSchema = z.object({
  id: z.literal('settings'),
  disclaimerAcceptedAt: timestampSchema.optional(),
  defaultUnit: z.enum(AMOUNT_UNITS),
  weightUnit: z.enum(WEIGHT_UNITS),
  syringeCapacityMl: z.union([z.literal(0.3), z.literal(0.5), z.literal(1), z.literal(3)]),
  appearance: z.enum(APPEARANCES),
  /** Allows treatment names and doses in notification and calendar text. */
  showsReminderDetails: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: 'settings',
  defaultUnit: 'mg',
  weightUnit: 'kg',
  syringeCapacityMl: 1,
  appearance: 'system',
  showsReminderDetails: false,
};
