import { z } from 'zod/v3';

import { idSchema, nameSchema } from './fields';
import { nutrientSchema } from './nutrient';

export const productSchema = z.object({
  id: idSchema,
  name: nameSchema,
  brand: nameSchema.optional(),
  category: nameSchema,
  /** The nutrient that a dose of this supplement is written as in the health app. */
  nutrient: nutrientSchema.optional(),
});
export type Product = z.infer<typeof productSchema>;
