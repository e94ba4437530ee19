import type { Timestamp } from '@/domain/records/fields';

const EXIF_DATE_PATTERN = /^(\d{4}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const UTC_OFFSET_PATTERN = /^[+-]\d{2}:\d{2}$/;

/** In order of preference: editors overwrite `DateTime`. */
const DATE_TAGS = [
  { dateTag: 'DateTimeOriginal', offsetTag: 'OffsetTimeOriginal' },
  { dateTag: 'DateTimeDigitized', offsetTag: 'OffsetTimeDigitized' },
  { dateTag: 'DateTime', offsetTag: 'OffsetTime' },
];

/** The capture time in `exif`. A date without a UTC offset is read in the device's time zone. */
export function parseExifDate(exif: Record<string, unknown>): Timestamp | undefined {
  for (const { dateTag, offsetTag } of DATE_TAGS) {
    const match = EXIF_DATE_PATTERN.exec(String(exif[dateTag]));
    if (!match) continue;
    const [, year, month, day, time] = match;
    const offset = UTC_OFFSET_PATTERN.exec(String(exif[offsetTag]))?.[0] ?? '';
    const timestamp = Date.parse(`${year}-${month}-${day}T${time}${offset}`);
    // A camera with an unset clock writes zeros, which parse to NaN or to the epoch.
    if (timestamp > 0) return timestamp;
  }
  return undefined;
}
