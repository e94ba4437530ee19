import type { CSV_HEADERS } from '../csvHeaders';

export type ImportField = keyof typeof CSV_HEADERS | 'taken' | 'weight';

export type RowFields = Partial<Record<ImportField, string>>;

export type RejectionReason =
  | 'no_date'
  | 'invalid_date'
  | 'invalid_time'
  | 'future_date'
  | 'no_name'
  | 'not_taken'
  | 'invalid_status'
  | 'excluded_name'
  | 'invalid_number'
  | 'out_of_range'
  | 'unknown_unit'
  | 'conflicting_units'
  | 'several_doses'
  | 'unmatched_list'
  | 'extra_cells'
  | 'invalid_points'
  | 'too_long';

export interface Rejection {
  reason: RejectionReason;
  /** The text at fault. */
  value?: string;
}

/** One prospective session or measurement, still as text. CSV and notes both produce these. */
export interface SourceRow {
  /** Counts from 1, as a spreadsheet or an editor does. One input row can yield several. */
  rowNumber: number;
  /** The input row, for the preview. */
  cells: readonly string[];
  /** Trimmed. An empty cell is absent. */
  fields: RowFields;
  /** Set when the row could not even be split into fields. */
  rejection?: Rejection;
}

/** Ends the reading of one row. */
export class RowError extends Error {
  constructor(
    readonly reason: RejectionReason,
    readonly value?: string,
  ) {
    super(`Row rejected with reason ${reason}`);
  }
}
