import { z } from 'zod/v3';

import { createOptionalDecimalSchema } from '@/components/form/decimalSchemas';
import type { DecimalSeparator } from '@/domain/decimalInput';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Timestamp } from '@/domain/records/fields';
import { MAX_DURATION_MINUTES } from '@/domain/records/session';
import { isTooFarInFuture, type SessionInput } from '@/domain/session';
import { describeDoseEntryError } from '@/strings/doseDescriptions';

import type { SessionDose } from './resolveSessionDose';
import { resolveSessionPoints } from './resolveSessionPoints';
import type { SessionFormValues } from './sessionFormValues';

const MAX_WASTE_ML = 10;
const MAX_NEEDLE_DEPTH_MM = 50;

const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`)
  .transform((text) => text || undefined);

interface SchemaContext {
  values: SessionFormValues;
  sessionDose: SessionDose;
  decimalSeparator: DecimalSeparator;
  now: Timestamp;
}

function describeDoseError({
  values,
  sessionDose,
  decimalSeparator,
}: SchemaContext): string | undefined {
  const { error, vial, contents } = sessionDose;
  if (error === 'empty' && !vial) {
    const hasPointDoses = values.points.some((point) => point.dose !== undefined);
    return hasPointDoses ? 'Enter the total, because your points have doses.' : undefined;
  }
  return error && describeDoseEntryError(error, values.dose, contents, decimalSeparator);
}

/** Validates the typed fields of `values` and produces the session to save. */
export function createSessionSchema(context: SchemaContext) {
  const { values, sessionDose, decimalSeparator, now } = context;
  const { dose, contents, wasteMl } = sessionDose;
  const doseError = describeDoseError(context);

  return z
    .object({
      occurredAt: z
        .number()
        .refine(
          (occurredAt) => !isTooFarInFuture(occurredAt, now),
          'A session can be at most one day in the future.',
        ),
      dose: z.unknown().refine(() => doseError === undefined, doseError),
      wasteMl: contents?.volumeMl
        ? createOptionalDecimalSchema(decimalSeparator, { min: 0, max: MAX_WASTE_ML })
        : z.unknown(),
      productName: optionalNameSchema,
      substance: optionalNameSchema,
      batch: optionalNameSchema,
      durationMinutes: createOptionalDecimalSchema(decimalSeparator, { max: MAX_DURATION_MINUTES }),
      needleDepthMm: createOptionalDecimalSchema(decimalSeparator, { max: MAX_NEEDLE_DEPTH_MM }),
      clinic: optionalNameSchema,
      notes: z
        .string()
        .trim()
        .max(MAX_NOTES_LENGTH, `Use ${MAX_NOTES_LENGTH} characters or fewer.`),
    })
    .transform((typedFields): SessionInput => ({
      ...typedFields,
      treatmentTypeId: values.treatmentTypeId,
      area: values.area,
      vialId: values.vialId || undefined,
      productId: values.productId || undefined,
      dose: dose?.amount,
      doseUnit: dose?.unit ?? 'none',
      doseBasis: dose?.basis,
      wasteMl,
      route: values.route || undefined,
      sideEffects: values.sideEffects.length > 0 ? values.sideEffects : undefined,
      isMindful: values.isMindful || undefined,
      points: resolveSessionPoints(values, sessionDose),
      photos: values.photos,
    }));
}
