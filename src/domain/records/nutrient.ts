import { z } from 'zod/v3';

export const NUTRIENTS = ['vitamin_c', 'vitamin_d', 'zinc'] as const;
export const nutrientSchema = z.enum(NUTRIENTS);
export type Nutrient = z.infer<typeof nutrientSchema>;
