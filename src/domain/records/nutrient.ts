import { z } from 'zod/v3';

/** Supplement nutrients that both HealthKit and Health Connect can store. */
export const NUTRIENTS = [
  'vitamin_a',
  'vitamin_b6',
  'vitamin_b12',
  'vitamin_c',
  'vitamin_d',
  'vitamin_e',
  'vitamin_k',
  'biotin',
  'folate',
  'niacin',
  'calcium',
  'iron',
  'magnesium',
  'selenium',
  'zinc',
] as const;
export const nutrientSchema = z.enum(NUTRIENTS);
export type Nutrient = z.infer<typeof nutrientSchema>;
