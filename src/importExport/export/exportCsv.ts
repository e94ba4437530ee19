import Papa from 'papaparse';

import { STORED_DIGIT_COUNT } from '@/domain/decimal';
import { toLocalDate } from '@/domain/localDate';
import type { FileType } from '@/services/fileExchange/FileExchange';
import type { AppContext } from '@/store/AppContext';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';
import { escapeFormulas } from '../formulaEscape';

import {
  listMeasurementColumns,
  listSessionColumns,
  listVialColumns,
  type CsvCell,
  type CsvColumn,
} from './csvColumns';
import { writeExportFile, type ExportFile } from './writeExportFile';

export type CsvSubject = 'sessions' | 'vials' | 'measurements';

const CSV_FILE_TYPE: FileType = {
  mimeType: 'text/csv',
  uniformTypeIdentifier: 'public.comma-separated-values-text',
};
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const ROWS_PER_WRITE = 250;

function formatCell(cell: CsvCell): string | number {
  if (typeof cell === 'number') return Number(cell.toPrecision(STORED_DIGIT_COUNT));
  return cell ? escapeFormulas(cell) : '';
}

function formatRows(rows: CsvCell[][]): string {
  return `${Papa.unparse(rows.map((row) => row.map(formatCell)))}\r\n`;
}

/** Writes one collection, oldest record first, to a temporary file that the caller owns. */
export function exportCsv(
  { services, store }: AppContext,
  subject: CsvSubject,
  { signal, onProgress }: TaskOptions = {},
): Promise<ExportFile> {
  const tables = store.getState();
  const today = toLocalDate(services.clock.getNow());
  const file = { name: `stipple-${subject}-${today}.csv`, type: CSV_FILE_TYPE };
  const encoder = new TextEncoder();

  function writeTable<Item>(items: readonly Item[], columns: readonly CsvColumn<Item>[]) {
    return writeExportFile(services.fileExchange, file, async (writeBytes) => {
      writeBytes(encoder.encode(BYTE_ORDER_MARK + formatRows([columns.map(([header]) => header)])));
      for (let startIndex = 0; startIndex < items.length; startIndex += ROWS_PER_WRITE) {
        await onProgress?.(startIndex / items.length);
        assertNotAborted(signal);
        const rows = items
          .slice(startIndex, startIndex + ROWS_PER_WRITE)
          .map((item) => columns.map(([, getCell]) => getCell(item)));
        writeBytes(encoder.encode(formatRows(rows)));
      }
    });
  }

  switch (subject) {
    case 'sessions':
      return writeTable(tables.sessions.records, listSessionColumns(tables));
    case 'vials':
      return writeTable(tables.vials.records, listVialColumns(tables, today));
    case 'measurements':
      return writeTable(tables.measurements.records, listMeasurementColumns());
  }
}
