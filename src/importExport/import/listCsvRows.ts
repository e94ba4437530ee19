import { detectField, getHeaderUnitText, type ColumnMapping } from './columns';
import { memoize } from './memoize';
import type { CsvTable } from './parseCsv';
import { findQuantities, isDoseUnit, splitQuantity } from './quantityText';
import type { ImportField, RowFields, SourceRow } from './SourceRow';

const FIELDS_WITH_UNIT: readonly ImportField[] = ['dose', 'weight', 'duration', 'needleDepth'];
/** What spreadsheets and people write for "nothing". In `VERBATIM_FIELDS` it is kept. */
const PLACEHOLDER = /^(?:[-–—]+|n\/a|null)$/i;
const VERBATIM_FIELDS: readonly ImportField[] = ['substance', 'product', 'batch', 'clinic'];

/** Shotsy joins the doses of one day with this, in each of these fields. */
const LIST_SEPARATOR = /\s*\|\s*/;
const LIST_FIELDS = ['substance', 'time', 'site', 'taken'] as const;

function createCellReader({ headers }: CsvTable, mapping: ColumnMapping) {
  const hasSeveralNotes = mapping.filter((field) => field === 'notes').length > 1;
  const columns = mapping.flatMap((field, index) => {
    if (!field) return [];
    const header = headers[index] ?? '';
    const isLabelled = hasSeveralNotes && header !== '' && detectField(header) !== 'notes';
    const unitText = FIELDS_WITH_UNIT.includes(field) ? getHeaderUnitText(header) : undefined;
    return [{ field, index, unitText, notePrefix: isLabelled ? `${header}: ` : '' }];
  });

  return (cells: readonly string[]): RowFields => {
    const fields: RowFields = {};
    for (const { field, index, unitText, notePrefix } of columns) {
      const cell = cells[index];
      if (!cell) continue;
      if (field === 'notes') {
        fields.notes = (fields.notes ? `${fields.notes}\n` : '') + notePrefix + cell;
      } else if (!PLACEHOLDER.test(cell) || VERBATIM_FIELDS.includes(field)) {
        fields[field] = unitText && !splitQuantity(cell).unitText ? `${cell} ${unitText}` : cell;
      }
    }
    return fields;
  };
}

function splitDoseList(row: SourceRow): SourceRow[] {
  if (!row.fields.substance?.includes('|')) return [row];
  const lists = LIST_FIELDS.map((field) => row.fields[field]?.split(LIST_SEPARATOR) ?? []);
  const names = lists[0] ?? [];
  if (lists.some(({ length }) => length > 1 && length !== names.length)) {
    return [{ ...row, rejection: { reason: 'unmatched_list' } }];
  }
  const notes = row.fields.notes?.split(LIST_SEPARATOR);
  return names.map((_, doseIndex) => {
    const fields = { ...row.fields };
    LIST_FIELDS.forEach((field, fieldIndex) => {
      const list = lists[fieldIndex] ?? [];
      fields[field] = (list.length > 1 ? list[doseIndex] : list[0]) || undefined;
    });
    if (notes?.length === names.length) fields.notes = notes[doseIndex] || undefined;
    return { ...row, fields };
  });
}

/** `Semaglutide 0.25mg` is a name and a dose. */
function splitNameAndDose(text: string): RowFields {
  const [dose, otherDose] = findQuantities(text).filter(({ unit }) => isDoseUnit(unit));
  if (!dose || otherDose) return { substance: text };
  const name = text.replace(dose.text, '').replace(/\(\s*\)/, '');
  return { substance: name.replace(/^[\s,:-]+|[\s,:-]+$/g, '') || undefined, dose: dose.text };
}

export function listCsvRows(table: CsvTable, mapping: ColumnMapping): SourceRow[] {
  const readFields = createCellReader(table, mapping);
  const getNameAndDose = memoize(splitNameAndDose);
  const hasDoseInName = !mapping.includes('dose');
  const columnCount = table.headers.length;
  const hasTrailingDelimiter = table.rows.every(
    ({ cells }) => cells.length > columnCount && !cells.slice(columnCount).some(Boolean),
  );

  function listSessionRows(row: SourceRow): SourceRow[] {
    if (!hasDoseInName) return [row];
    return splitDoseList(row).map(({ fields, ...rest }) => ({
      ...rest,
      fields: fields.substance ? { ...fields, ...getNameAndDose(fields.substance) } : fields,
    }));
  }

  return table.rows.flatMap(({ rowNumber, cells }): SourceRow[] => {
    // An unquoted `2,5` shifts every later cell, so none of them can be trusted.
    if (cells.length > columnCount && !hasTrailingDelimiter) {
      return [{ rowNumber, cells, fields: {}, rejection: { reason: 'extra_cells' } }];
    }
    const fields = readFields(cells);
    if (!fields.weight) return listSessionRows({ rowNumber, cells, fields });

    const { weight, ...sessionFields } = fields;
    const { date, time, utcOffset, treatment, substance, product, dose, unit } = fields;
    const weightFields = { date, time: time?.split(LIST_SEPARATOR)[0], utcOffset, weight };
    if (!(treatment ?? substance ?? product ?? dose)) {
      return [
        { rowNumber, cells, fields: { ...weightFields, unit: hasDoseInName ? unit : undefined } },
      ];
    }
    return [
      ...listSessionRows({ rowNumber, cells, fields: sessionFields }),
      { rowNumber, cells, fields: weightFields },
    ];
  });
}
