import { formatDecimalInput, type DecimalSeparator } from '@/domain/decimalInput';
import { createDoseEntry, type DoseEntry } from '@/domain/doseEntry';
import type { AmountUnit, Area, DoseUnit, Timestamp } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Route } from '@/domain/records/session';
import type { SitePoint } from '@/domain/records/sitePoint';
import { getSessionDose, type SessionInput } from '@/domain/session';

/** An absent value is the empty string, because react-hook-form reads `undefined` as the default. */
export interface SessionFormValues {
  occurredAt: Timestamp;
  treatmentTypeId: string;
  area: Area;
  vialId: string;
  productId: string;
  dose: DoseEntry;
  wasteMl: string;
  productName: string;
  substance: string;
  batch: string;
  durationMinutes: string;
  needleDepthMm: string;
  route: Route | '';
  sideEffects: string[];
  isMindful: boolean;
  clinic: string;
  notes: string;
  points: SitePoint[];
  /** The unit in which the doses of `points` were entered. */
  pointDoseUnit: DoseUnit;
  /** The only point holds the whole dose, so it follows changes to `dose`. */
  isDoseAtOnePoint: boolean;
  photos: Photo[];
  isLinkedToSchedule: boolean;
}

export function toFormValues(
  input: SessionInput,
  defaultUnit: AmountUnit,
  decimalSeparator: DecimalSeparator,
): SessionFormValues {
  return {
    occurredAt: input.occurredAt,
    treatmentTypeId: input.treatmentTypeId,
    area: input.area,
    vialId: input.vialId ?? '',
    productId: input.productId ?? '',
    dose: createDoseEntry(getSessionDose(input), defaultUnit),
    wasteMl: formatDecimalInput(input.wasteMl, decimalSeparator),
    productName: input.productName ?? '',
    substance: input.substance ?? '',
    batch: input.batch ?? '',
    durationMinutes: formatDecimalInput(input.durationMinutes, decimalSeparator),
    needleDepthMm: formatDecimalInput(input.needleDepthMm, decimalSeparator),
    route: input.route ?? '',
    sideEffects: input.sideEffects ?? [],
    isMindful: input.isMindful ?? false,
    clinic: input.clinic ?? '',
    notes: input.notes ?? '',
    points: input.points ?? [],
    pointDoseUnit: input.doseUnit,
    isDoseAtOnePoint:
      input.dose !== undefined &&
      input.points?.length === 1 &&
      input.points[0]?.dose === input.dose,
    photos: input.photos ?? [],
    // Editing never links a stored session unless the user turns the switch on.
    isLinkedToSchedule: input.id === undefined || input.scheduleItemId !== undefined,
  };
}
