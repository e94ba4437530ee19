import { toLocalDate } from '@/domain/localDate';
import type { Area, LocalDate } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import { StorageFullError } from '@/services/photoFiles/PhotoFiles';

import type { Formatter } from './createFormatter';
import { AREA_LABELS, PHOTO_KIND_LABELS } from './labels';

const { systemic, ...VISIBLE_AREA_LABELS } = AREA_LABELS;
export const PHOTO_AREA_LABELS: Record<Exclude<Area, 'systemic'>, string> = VISIBLE_AREA_LABELS;

export const CAMERA_DENIED_TITLE = 'Camera access is off';
export const CAMERA_DENIED_MESSAGE = 'Allow Stipple to use the camera in Settings, then come back.';

/** `9 Nov 2026`, or `9 Nov` in the year of `today`. */
export function formatPhotoDate(photo: Photo, formatter: Formatter, today?: LocalDate): string {
  return formatter.formatDate(toLocalDate(photo.takenAt), today);
}

/** The accessible name: `Before photo, Face, 9 Nov 2026`. */
export function describePhoto(photo: Photo, formatter: Formatter): string {
  const date = formatPhotoDate(photo, formatter);
  return `${PHOTO_KIND_LABELS[photo.kind]} photo, ${AREA_LABELS[photo.area]}, ${date}`;
}

export function describeDaysApart(dayCount: number, formatter: Formatter): string {
  return dayCount === 0 ? 'Same day' : `${formatter.formatCount(dayCount, 'day')} apart`;
}

export function describeImportErrors(errors: readonly unknown[], formatter: Formatter): string {
  const failure = `${formatter.formatCount(errors.length, 'photo')} couldn’t be added`;
  return errors.some((error) => error instanceof StorageFullError)
    ? `${failure} because your phone’s storage is full. Free some space and try again. The rest of the session is kept.`
    : `${failure}. Try again, or choose another photo.`;
}
