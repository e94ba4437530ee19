import {
  getAmbiguousValues,
  parseDecimalInput,
  type DecimalSeparator,
} from '@/domain/decimalInput';

import { memoize } from './memoize';
import { splitQuantity } from './quantityText';
import type { AskQuestion } from './questions';
import { RowError, type SourceRow } from './SourceRow';

const NUMERIC_FIELDS = ['dose', 'weight', 'value', 'duration', 'needleDepth'] as const;
const SEPARATORS = ['.', ','] as const;

/** Grouping that cannot be a fraction: `10 000`, `1'000`, `1,000,000` and `1,234.5`. */
const CERTAIN_GROUPING =
  /^[1-9]\d{0,2}(?:(?:[\s'’]\d{3})+(?=$|[.,])|([.,])\d{3}(?:\1\d{3})+$|(?:,\d{3})+(?=\.)|(?:\.\d{3})+(?=,))/;

function removeCertainGrouping(text: string): string {
  return text.replace(CERTAIN_GROUPING, (digits) => digits.replace(/\D/g, ''));
}

/** Defined when all numbers that are certainly fractions use the same separator. */
function detectDecimalSeparator(rows: readonly SourceRow[]): DecimalSeparator | undefined {
  const texts = new Set<string>();
  for (const { fields } of rows) {
    for (const field of NUMERIC_FIELDS) texts.add(fields[field] ?? '');
  }
  const numberTexts = [...texts].map((text) =>
    removeCertainGrouping(splitQuantity(text).numberText),
  );
  const separators = SEPARATORS.filter((separator) => {
    const otherSeparator = separator === '.' ? ',' : '.';
    return numberTexts.some(
      (text) => text.includes(separator) && 'value' in parseDecimalInput(text, otherSeparator),
    );
  });
  // Stipple's own export, which alone has this field, never groups digits.
  if (separators.length === 0 && rows[0]?.fields.utcOffset) return '.';
  return separators.length === 1 ? separators[0] : undefined;
}

/** Returns a parser of non-negative numbers that takes its decimal separator from `rows`. */
export function createNumberReader(rows: readonly SourceRow[], ask: AskQuestion) {
  const fileSeparator = detectDecimalSeparator(rows);

  return memoize((numberText): number => {
    const text = removeCertainGrouping(numberText);
    const separator = text.includes(',') ? ',' : '.';
    // Without evidence from the file, the number's own separator must not count as the decimal one.
    const result = parseDecimalInput(text, fileSeparator ?? (separator === '.' ? ',' : '.'));
    if ('value' in result) return result.value;
    if (result.error !== 'ambiguous') throw new RowError('invalid_number', numberText);

    const meaning = ask<'decimalValue' | 'groupedValue'>(
      { id: `number:${separator}`, kind: 'number', example: text, separator },
      'decimalValue',
    );
    return getAmbiguousValues(text)[meaning];
  });
}
