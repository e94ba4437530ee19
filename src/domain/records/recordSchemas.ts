import type { z } from 'zod/v3';

import type { CollectionName, RecordTypes } from './collections';
import { measurementSchema } from './measurement';
import { productSchema } from './product';
import { routineSchema } from './routine';
import { scheduleItemSchema } from './scheduleItem';
import { sessionSchema } from './session';
import { settingsSchema } from './settings';
import { treatmentTypeSchema } from './treatmentType';
import { vialSchema } from './vial';

/** The collections that belong to the user rather than to one phone. A backup holds these. */
export type PortableCollectionName = Exclude<CollectionName, 'deviceState' | 'healthSyncEntries'>;

export const RECORD_SCHEMAS: {
  [Name in PortableCollectionName]: z.ZodType<RecordTypes[Name], z.ZodTypeDef, unknown>;
} = {
  treatmentTypes: treatmentTypeSchema,
  products: productSchema,
  vials: vialSchema,
  routines: routineSchema,
  scheduleItems: scheduleItemSchema,
  sessions: sessionSchema,
  measurements: measurementSchema,
  settings: settingsSchema,
};
