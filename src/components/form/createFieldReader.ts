import { z } from 'zod/v3';
import type { DecimalSeparator } from '@/domain/decimalInput';
import { validateDecimalText, type DecimalRules } from './decimalSchemas';

export type FieldReader = ReturnType<typeof createFieldReader>;

/** Reads a form's fields and collects one issue for each invalid one, so that all errors show together. */
export function createFieldReader(decimalSeparator: DecimalSeparator) {
  const issues: { path: string[]; message: string }[] = [];

  function reportError(fieldName: string, message: string): undefined {
    issues.push({ path: fieldName.split('.'), message });
  }

  /** `undefined` for invalid text. */
  function readNumber(fieldName: string, text: string, rules: DecimalRules) {
    const result = validateDecimalText(text, decimalSeparator, rules);
    return 'value' in result ? result.value : reportError(fieldName, result.message);
  }

  function readOptionalNumber(fieldName: string, text: string, rules: DecimalRules) {
    return text.trim() === '' ? undefined : readNumber(fieldName, text, rules);
  }

  return { issues, reportError, readNumber, readOptionalNumber };
}

/** The schema of a form in which some fields decide which of the others are read. */
export function createReaderSchema<Values, Output>(
  decimalSeparator: DecimalSeparator,
  readValues: (values: Values, reader: FieldReader) => Output,
) {
  return z.custom<Values>().transform((values, context) => {
    const reader = createFieldReader(decimalSeparator);
    const output = readValues(values, reader);
    for (const issue of reader.issues) context.addIssue({ code: 'custom', ...issue });
    return output;
  });
}
