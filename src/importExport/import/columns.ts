import { toSearchText } from '@/domain/searchText';

import { CSV_HEADERS } from '../csvHeaders';

import { parseUnit } from './quantityText';
import type { ImportField } from './SourceRow';

/** The field of each column, by index. `undefined` ignores the column. */
export type ColumnMapping = readonly (ImportField | undefined)[];

/** Besides `CSV_HEADERS`. */
const HEADER_SYNONYMS: Partial<Record<ImportField, readonly string[]>> = {
  date: ['day', 'when', 'datetime', 'date and time', 'timestamp', 'shot date', 'injection date'],
  time: ['time of day', 'shot time'],
  treatment: ['type', 'treatment type', 'procedure'],
  substance: ['what', 'name', 'shot', 'medication', 'medicine', 'drug', 'compound', 'peptide'],
  product: ['product name', 'brand'],
  dose: ['dosage', 'amount', 'quantity', 'qty'],
  unit: ['units', 'dose unit'],
  batch: ['lot', 'lot number', 'batch number'],
  site: ['sites', 'injection site', 'location', 'where'],
  needleDepth: ['depth'],
  clinic: ['provider', 'practitioner', 'injector'],
  notes: ['note', 'comment', 'comments', 'shot notes', 'day notes'],
  taken: ['taken', 'done', 'completed', 'status'],
  weight: ['weight', 'body weight'],
};

const HEADER_SUFFIX = /(?:\s*[([]([^()[\]]*)[)\]]|[\s_](?:in )?([^\s_]+))$/;

function toHeaderKey(header: string): string {
  return toSearchText(header.normalize('NFKC').replace(/\(.*\)|\[.*\]/, '')).replace(
    /[\s_\-/:.#]/g,
    '',
  );
}

const FIELDS_BY_HEADER_KEY = new Map(
  [...Object.entries(CSV_HEADERS), ...Object.entries(HEADER_SYNONYMS)].flatMap(([field, headers]) =>
    [headers].flat().map((header) => [toHeaderKey(header), field as ImportField] as const),
  ),
);

/** The unit in a header such as `Dose (mg)` or `weight_kg`. Brackets may hold an unknown unit. */
export function getHeaderUnitText(header: string): string | undefined {
  if (parseUnit(header)) return header;
  const [, bracketedText, lastWord = ''] = HEADER_SUFFIX.exec(header.normalize('NFKC')) ?? [];
  return bracketedText?.trim() || (parseUnit(lastWord) && lastWord);
}

export function detectField(header: string): ImportField | undefined {
  const field = FIELDS_BY_HEADER_KEY.get(toHeaderKey(header));
  if (field || !getHeaderUnitText(header)) return field;
  return FIELDS_BY_HEADER_KEY.get(toHeaderKey(header.replace(HEADER_SUFFIX, '')));
}

/** Only `notes` can take several columns, so any other field leaves its previous column. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | undefined,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field && field !== 'notes' ? undefined : currentField;
  });
}

export function findMappingProblem(mapping: ColumnMapping): 'no_date' | 'no_name' | undefined {
  if (!mapping.includes('date')) return 'no_date';
  const subjectFields = ['treatment', 'substance', 'product', 'weight', 'measurement'] as const;
  return subjectFields.some((field) => mapping.includes(field)) ? undefined : 'no_name';
}
