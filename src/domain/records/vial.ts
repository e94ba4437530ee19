import { z } from 'zod/v3';

import {
  AMOUNT_UNITS,
  idSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  positiveNumberSchema,
  timestampSchema,
} from './fields';

export const MAX_BLEND_COMPONENT_COUNT = 10;

const VIAL_KINDS = ['powder', 'premixed', 'volume'] as const;
export type VialKind = (typeof VIAL_KINDS)[number];

/** `amount` is in the vial's `amountUnit`. */
const blendComponentSchema = z.object({ substance: nameSchema, amount: positiveNumberSchema });
export type BlendComponent = z.infer<typeof blendComponentSchema>;

/** Whether a dose of a blend means the total or one named component. */
export const doseBasisSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('total') }),
  z.object({ kind: z.literal('component'), substance: nameSchema }),
]);
export type DoseBasis = z.infer<typeof doseBasisSchema>;

/** The inputs of dose arithmetic. The concentration is `amount / volumeMl`. */
export const vialContentsSchema = z.object({
  amount: positiveNumberSchema,
  amountUnit: z.enum(AMOUNT_UNITS),
  /** Absent for a powder that has no diluent yet. */
  volumeMl: positiveNumberSchema.optional(),
  components: z.array(blendComponentSchema).max(MAX_BLEND_COMPONENT_COUNT).optional(),
});
export type VialContents = z.infer<typeof vialContentsSchema>;

const vialAdjustmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['opening_balance', 'correction', 'waste']),
  /** Signed change of the remaining amount. */
  amount: z.number().finite(),
  amountUnit: z.enum(AMOUNT_UNITS),
  createdAt: timestampSchema,
  note: nameSchema.optional(),
});
export type VialAdjustment = z.infer<typeof vialAdjustmentSchema>;

/** `remainingAmount` and `status` are derived from the vial and its sessions, never stored. */
export const vialSchema = z.object({
  id: idSchema,
  kind: z.enum(VIAL_KINDS),
  productName: nameSchema,
  substance: nameSchema,
  vendor: nameSchema.optional(),
  batch: nameSchema.optional(),
  expiry: localDateSchema.optional(),
  /** Total content of a full vial. For a blend, the sum of its components. */
  amount: positiveNumberSchema,
  amountUnit: z.enum(AMOUNT_UNITS),
  components: z.array(blendComponentSchema).max(MAX_BLEND_COMPONENT_COUNT).optional(),
  /** Powder only. */
  diluentMl: positiveNumberSchema.optional(),
  reconstitutedAt: localDateSchema.optional(),
  /** Premixed only. */
  fillVolumeMl: positiveNumberSchema.optional(),
  discardAfterDays: z.number().int().positive().optional(),
  reorderDays: z.number().int().min(0),
  adjustments: z.array(vialAdjustmentSchema).max(500),
  discardedAt: timestampSchema.optional(),
  notes: notesSchema.optional(),
  pubchemCid: z.number().int().optional(),
  molecularFormula: nameSchema.optional(),
  molecularWeight: positiveNumberSchema.optional(),
  createdAt: timestampSchema,
});
export type Vial = z.infer<typeof vialSchema>;
