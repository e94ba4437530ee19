import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Validates a form with `schema` and reports the first issue of each field. Metro resolves
 * `@hookform/resolvers/zod` to CommonJS, which would bundle react-hook-form a second time.
 */
export function createSchemaResolver<
  Input extends FieldValues,
  Output,
  Values extends Input = Input,
>(schema: z.ZodType<Output, z.ZodTypeDef, Input>): Resolver<Values, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
