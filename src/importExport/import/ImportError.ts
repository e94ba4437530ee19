const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROW_COUNT = 200_000;

export type ImportErrorReason =
  'too_large' | 'too_many_rows' | 'not_utf8' | 'empty' | 'unmatched_quote' | 'vial_list';

/** The input as a whole cannot be imported. */
export class ImportError extends Error {
  constructor(
    readonly reason: ImportErrorReason,
    message: string,
    readonly rowNumber?: number,
  ) {
    super(message);
  }
}

export function assertByteCountAllowed(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError('too_large', `byteCount ${byteCount} exceeds ${MAX_IMPORT_BYTES}`);
  }
}

export function assertRowCountAllowed(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new ImportError('too_many_rows', `rowCount ${rowCount} exceeds ${MAX_IMPORT_ROW_COUNT}`);
  }
}
