import Papa from 'papaparse';

import { REMAINING_AMOUNT_HEADER } from '../csvHeaders';
import { unescapeFormulas } from '../formulaEscape';

import { assignColumn, detectField, type ColumnMapping } from './columns';
import { listValidOrders, parseDateReadings } from './dateText';
import { assertRowCountAllowed, ImportError, MAX_IMPORT_ROW_COUNT } from './ImportError';
import { isDoseUnit, parseUnit } from './quantityText';
import { splitDateAndTime } from './timeText';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  /** Empty strings when the file has no header row. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** How many leading rows decide the delimiter, the header and the date column. */
const SAMPLE_ROW_COUNT = 20;
const MIN_DATE_LENGTH = 6;
const MAX_LABEL_LENGTH = 60;

function isDateCell(cell = ''): boolean {
  if (cell.length < MIN_DATE_LENGTH || cell.length > MAX_LABEL_LENGTH) return false;
  return listValidOrders(parseDateReadings(splitDateAndTime(cell).dateText)).length > 0;
}

function countKnownHeaders({ cells }: CsvRow): number {
  return cells.filter((cell) => cell.length <= MAX_LABEL_LENGTH && detectField(cell)).length;
}

function hasSeveralValues({ cells }: CsvRow): boolean {
  return cells.filter(Boolean).length > 1;
}

function toRows(data: string[][]): CsvRow[] {
  return data
    .map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map((cell) => unescapeFormulas(cell.trim())),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Papa's own guess compares row lengths, which title rows and decimal commas mislead. */
function detectDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROW_COUNT,
      fastMode: false,
    });
    const rows = toRows(data).filter(hasSeveralValues);
    const headerCount = Math.max(0, ...rows.map(countKnownHeaders));
    return headerCount + rows.length + rows.filter(({ cells }) => cells.some(isDateCell)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function splitHeader(rows: CsvRow[]): CsvTable {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const headerCounts = sample.map(countKnownHeaders);
  const maxHeaderCount = Math.max(...headerCounts);
  const firstDatedIndex = sample.findIndex(
    (row) => hasSeveralValues(row) && row.cells.some(isDateCell),
  );
  let headerIndex = sample.findIndex(hasSeveralValues);
  if (maxHeaderCount > 1) headerIndex = headerCounts.indexOf(maxHeaderCount);
  else if (firstDatedIndex >= 0 && firstDatedIndex === headerIndex) {
    const dataRows = rows.slice(firstDatedIndex);
    return { headers: dataRows[0]?.cells.map(() => '') ?? [], rows: dataRows };
  } else if (firstDatedIndex >= 0) {
    // Of the rows above the data, the header is the fullest.
    const valueCounts = sample
      .slice(0, firstDatedIndex)
      .map(({ cells }) => cells.filter(Boolean).length);
    headerIndex = valueCounts.indexOf(Math.max(...valueCounts));
  }
  return { headers: rows[headerIndex]?.cells ?? [], rows: rows.slice(headerIndex + 1) };
}

/** Finds the delimiter and the header, and drops title rows and empty rows. */
export function parseCsv(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: detectDelimiter(text),
    newline: '\n',
    // Stops just past the limit, allowing for the header and a final line break.
    preview: MAX_IMPORT_ROW_COUNT + 3,
  });
  assertRowCountAllowed(data.length - (text.endsWith('\n') ? 2 : 1));
  const [error] = errors;
  // An unmatched quote merges the rows after it into one cell.
  if (error) throw new ImportError('unmatched_quote', error.message, (error.row ?? 0) + 1);

  const table = splitHeader(toRows(data));
  if (table.headers.length === 0 || table.rows.length === 0) {
    throw new ImportError('empty', 'text has no data row with several cells');
  }
  if (table.headers.includes(REMAINING_AMOUNT_HEADER)) {
    throw new ImportError('vial_list', `headers include "${REMAINING_AMOUNT_HEADER}"`);
  }
  return table;
}

export function detectColumns({ headers, rows }: CsvTable): ColumnMapping {
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasDoseColumn = headers.some((header) => detectField(header) === 'dose');
  // Otherwise, a column of numbers under a header such as "Units" or "mg" holds the dose.
  const holdsDoses = (header: string, index: number) =>
    !hasDoseColumn &&
    isDoseUnit(parseUnit(header)) &&
    sample.some(({ cells }) => /^[\d.,]+$/.test(cells[index] ?? ''));
  const fields = headers.map((header, index) =>
    holdsDoses(header, index) ? 'dose' : detectField(header),
  );
  const mapping = fields.map((field, index) =>
    field === 'notes' || fields.indexOf(field) === index ? field : undefined,
  );
  // The contents outrank the header: a column named "Day" may hold weekdays.
  const holdsDates = (index: number) => sample.some(({ cells }) => isDateCell(cells[index]));
  if (holdsDates(mapping.indexOf('date'))) return mapping;
  const dateIndex = mapping.findIndex(
    (field, index) => (!field || field === 'time') && holdsDates(index),
  );
  return dateIndex < 0 ? mapping : assignColumn(mapping, dateIndex, 'date');
}
