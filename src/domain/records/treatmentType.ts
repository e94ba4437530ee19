import { z } from 'zod/v3';

import { idSchema, nameSchema } from './fields';

export const TREATMENT_CATEGORIES = [
  'injectable',
  'filler',
  'booster',
  'microneedling',
  'peptide',
  'glp1',
  'trt',
  'red_light',
  'peel',
  'facial',
  'topical',
  'supplement',
  'other',
] as const;
export type TreatmentCategory = (typeof TREATMENT_CATEGORIES)[number];

export const MAX_INTERVAL_DAYS = 3650;

export const treatmentTypeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(TREATMENT_CATEGORIES),
  /** 0 disables the over-treatment warning. */
  minIntervalDays: z.number().int().min(0).max(MAX_INTERVAL_DAYS),
  usesSiteMap: z.boolean(),
  builtin: z.boolean(),
  /** Hidden from pickers. Sessions and steps keep referencing the type. */
  archived: z.boolean().optional(),
});
export type TreatmentType = z.infer<typeof treatmentTypeSchema>;
