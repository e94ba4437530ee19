import { z } from 'zod/v3';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 5000;

export const AREAS = ['face', 'neck', 'body', 'systemic'] as const;
export type Area = (typeof AREAS)[number];

/** Units of an amount of substance. `mL` applies to products that are measured by volume. */
export const AMOUNT_UNITS = ['g', 'mg', 'mcg', 'IU', 'units', 'mL'] as const;
export type AmountUnit = (typeof AMOUNT_UNITS)[number];

export const DOSE_UNITS = [...AMOUNT_UNITS, 'none'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;
/** A calendar day as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export const idSchema = z.string().min(1).max(100);
export const nameSchema = z.string().min(1).max(MAX_NAME_LENGTH);
export const notesSchema = z.string().max(MAX_NOTES_LENGTH);
export const positiveNumberSchema = z.number().finite().positive();
export const timestampSchema = z.number().int().min(-8.64e15).max(8.64e15);
export const localDateSchema = z.string().date();
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** Minutes east of UTC: New York in winter is -300. */
export const utcOffsetSchema = z.number().min(-1440).max(1440);
