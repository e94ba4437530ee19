import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS, getUtcOffsetMinutes } from '@/domain/localDate';
import type { Area, Timestamp } from '@/domain/records/fields';
import type { Measurement } from '@/domain/records/measurement';
import type { PhotoKind } from '@/domain/records/photo';
import type { Session } from '@/domain/records/session';
import { PHOTO_VARIANTS, type PhotoFiles } from '@/services/photoFiles/PhotoFiles';

import { drawSampleImage } from './drawSampleImage';

interface SampleRange {
  now: Timestamp;
  dayCount: number;
}

const AREA_CYCLE: readonly Area[] = ['face', 'face', 'body', 'face', 'face', 'neck'];

/** `photoCount` check-in sessions with one photo each, evenly spaced, oldest first. */
export function createSampleCheckIns({
  now,
  dayCount,
  photoCount,
  areas = AREA_CYCLE,
}: SampleRange & { photoCount: number; areas?: readonly Area[] }): Session[] {
  return Array.from({ length: photoCount }, (_, index) => {
    const takenAt = Math.round(now - dayCount * DAY_MS * (1 - index / photoCount));
    const area = areas[index % areas.length] ?? 'face';
    const kind: PhotoKind = index === 0 ? 'before' : 'checkin';
    const photoId = `sample-photo-${index}`;
    return {
      id: `sample-check-in-${index}`,
      occurredAt: takenAt,
      utcOffsetMinutes: getUtcOffsetMinutes(takenAt),
      treatmentTypeId: BUILTIN_TYPES.checkIn.id,
      area,
      doseUnit: 'none',
      notes: '',
      points: [],
      photos: [{ id: photoId, kind, filePath: `${photoId}.jpg`, takenAt, area }],
      createdAt: takenAt,
      updatedAt: takenAt,
    };
  });
}

/** A weekly weight and a four-weekly waist measurement that both trend downwards. */
export function createSampleMeasurements({ now, dayCount }: SampleRange): Measurement[] {
  const weekCount = Math.floor(dayCount / 7);
  return Array.from({ length: weekCount }, (_, weekIndex): Measurement[] => {
    const measuredAt = now - ((weekCount - weekIndex) * 7 - 5) * DAY_MS;
    const times = {
      measuredAt,
      utcOffsetMinutes: getUtcOffsetMinutes(measuredAt),
      updatedAt: measuredAt,
    };
    const progress = weekIndex / weekCount;
    const weightKg = Number((88 - progress * 9 + Math.sin(weekIndex * 1.7) * 0.4).toFixed(1));
    const waistCm = Math.round(98 - progress * 10);
    const weight: Measurement = {
      id: `sample-weight-${weekIndex}`,
      kind: 'weight',
      value: weightKg,
      unit: 'kg',
      ...times,
    };
    const waist: Measurement = {
      id: `sample-waist-${weekIndex}`,
      kind: 'custom',
      name: 'Waist',
      value: waistCm,
      unit: 'cm',
      ...times,
    };
    return weekIndex % 4 === 0 ? [weight, waist] : [weight];
  }).flat();
}

/** Draws a file for every photo of `sessions`. Call it while photo cleanup is paused or not running. */
export async function writeSamplePhotoFiles(
  photoFiles: PhotoFiles,
  sessions: readonly Session[],
): Promise<void> {
  const photos = sessions
    .flatMap((session) => session.photos)
    .sort((first, second) => first.takenAt - second.takenAt);
  for (const [index, photo] of photos.entries()) {
    const bytes = drawSampleImage(photo.area, index / Math.max(1, photos.length - 1));
    await Promise.all(
      PHOTO_VARIANTS.map((variant) => photoFiles.writeBytes(photo.filePath, variant, bytes)),
    );
  }
}
