import { z } from 'zod/v3';

import { AREAS, idSchema, timestampSchema } from './fields';

export const PHOTO_KINDS = ['before', 'after', 'checkin'] as const;
export type PhotoKind = (typeof PHOTO_KINDS)[number];

/** Embedded in its session. */
export const photoSchema = z.object({
  id: idSchema,
  kind: z.enum(PHOTO_KINDS),
  /** A file name inside the photo directory, never a path with separators. */
  filePath: z.string().regex(/^[\w-]{1,80}\.jpg$/),
  takenAt: timestampSchema,
  area: z.enum(AREAS),
});
export type Photo = z.infer<typeof photoSchema>;

export const MAX_PHOTOS_PER_SESSION = 50;
