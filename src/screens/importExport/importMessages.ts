import type { DuplicateKind } from '@/importExport/import/createDuplicateDetector';
import type { RecordCounts } from '@/importExport/import/importActions';
import { ImportError } from '@/importExport/import/ImportError';
import type { Rejection } from '@/importExport/import/SourceRow';
import type { Formatter } from '@/strings/createFormatter';
import type { Problem } from '@/strings/Problem';

const MAX_EXCERPT_LENGTH = 100;

export const DUPLICATE_LABELS: Record<DuplicateKind, string> = {
  stored: 'Already in Stipple',
  repeated: 'Repeats an earlier row',
};

export function toExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${line.slice(0, MAX_EXCERPT_LENGTH)}…` : line;
}

/** `4 sessions and 2 measurements`. */
export function describeCounts(counts: RecordCounts, { formatCount }: Formatter): string {
  const sessions = formatCount(counts.sessionCount, 'session');
  const measurements = formatCount(counts.measurementCount, 'measurement');
  if (counts.measurementCount === 0) return sessions;
  return counts.sessionCount === 0 ? measurements : `${sessions} and ${measurements}`;
}

export function describeRejection({ reason, value = '' }: Rejection): string {
  const quoted = `“${toExcerpt(value)}”`;
  switch (reason) {
    case 'no_date':
      return 'No date';
    case 'invalid_date':
      return `Can’t read the date ${quoted}`;
    case 'invalid_time':
      return `Can’t read the time ${quoted}`;
    case 'future_date':
      return `${quoted} is in the future`;
    case 'no_name':
      return 'No treatment or measurement';
    case 'not_taken':
      return 'Marked as not taken';
    case 'invalid_status':
      return `Can’t tell whether ${quoted} means taken`;
    case 'excluded_name':
      return `You left out ${quoted}`;
    case 'invalid_number':
      return value ? `${quoted} isn’t one clear number` : 'No value';
    case 'out_of_range':
      return `${quoted} is zero or too large`;
    case 'unknown_unit':
      return `Can’t use the unit ${quoted} here`;
    case 'conflicting_units':
      return `Two different units: ${value}`;
    case 'several_doses':
      return 'More than one dose. Give each its own line';
    case 'unmatched_list':
      return 'The doses don’t match their times or sites';
    case 'extra_cells':
      return 'More cells than columns. Look for a stray comma';
    case 'invalid_points':
      return 'Can’t read the map points';
    case 'too_long':
      return `Too long: ${quoted}`;
  }
}

export function describeImportError(error: unknown): Problem {
  if (!(error instanceof ImportError)) {
    return { title: 'Couldn’t read that', message: 'Nothing has changed. Try again.' };
  }
  switch (error.reason) {
    case 'too_large':
      return { title: 'Larger than 20 MB', message: 'Split it up and import one part at a time.' };
    case 'too_many_rows':
      return {
        title: 'More than 200\u202f000 rows',
        message: 'Split it up and import one part at a time.',
      };
    case 'not_utf8':
      return {
        title: 'This file isn’t UTF-8 text',
        message: 'Open it in your spreadsheet app, save it as “CSV UTF-8” and choose that copy.',
      };
    case 'empty':
      return {
        title: 'No rows to import',
        message:
          'A CSV file needs a date column and at least one more. For plain text, use Paste notes.',
      };
    case 'unmatched_quote':
      return {
        title: `Row ${error.rowNumber} has a stray quotation mark`,
        message: 'It hides where the row ends. Fix it in the file and try again.',
      };
    case 'vial_list':
      return {
        title: 'This is a list of vials',
        message:
          'Import reads sessions and measurements. To move vials to this phone, restore a backup.',
      };
  }
}
