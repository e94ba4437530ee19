import { z } from 'zod/v3';

import { idSchema, nameSchema, positiveNumberSchema } from './fields';

export const SITE_VIEWS = ['face', 'body_front', 'body_back'] as const;
export type SiteView = (typeof SITE_VIEWS)[number];

/**
 * Embedded in its session. `dose` is in the session's `doseUnit`. `x` and `y` are normalized on a
 * square canvas. Every view is a mirror view: `x` below 0.5 is the user's left.
 */
export const sitePointSchema = z.object({
  id: idSchema,
  view: z.enum(SITE_VIEWS),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  dose: positiveNumberSchema.optional(),
  /** Replaces the default label, which is derived from the position. */
  label: nameSchema.optional(),
  /** The point stands for its whole zone on that side, as in microneedling. */
  coversZone: z.boolean().optional(),
});
export type SitePoint = z.infer<typeof sitePointSchema>;

export type SitePosition = Pick<SitePoint, 'view' | 'x' | 'y'>;

export const MAX_POINTS_PER_SESSION = 300;
