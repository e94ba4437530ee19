import { z } from 'zod/v3';

import { idSchema, nameSchema, positiveNumberSchema } from './fields';

export const SITE_VIEWS = ['face', 'body_front', 'body_back'] as const;
export type SiteView = (typeof SITE_VIEWS)[number];

/** Embedded in its session. `dose` is in the session's `doseUnit`. */
export const sitePointSchema = z.object({
  id: idSchema,
  view: z.enum(SITE_VIEWS),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  dose: positiveNumberSchema.optional(),
  label: nameSchema.optional(),
});
export type SitePoint = z.infer<typeof sitePointSchema>;

export const MAX_POINTS_PER_SESSION = 300;
