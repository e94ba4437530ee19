import fc from 'fast-check';
import { z } from 'zod/v3';

const MAX_ARRAY_LENGTH = 3;

/** Generates values that `schema` accepts, so a property test covers new fields without an edit. */
export function createSchemaArbitrary<Value>(
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
): fc.Arbitrary<Value> {
  return createCandidates(schema).filter(
    (value): value is Value => schema.safeParse(value).success,
  );
}

function createCandidates(schema: unknown): fc.Arbitrary<unknown> {
  if (schema instanceof z.ZodObject) {
    const fields = Object.entries(schema.shape as Record<string, z.ZodType<unknown>>);
    return fc.record(
      Object.fromEntries(fields.map(([key, field]) => [key, createSchemaArbitrary(field)])),
      { noNullPrototype: true },
    );
  }
  if (schema instanceof z.ZodOptional) {
    return fc.option(createCandidates(schema.unwrap()), { nil: undefined });
  }
  if (schema instanceof z.ZodArray) {
    return fc.array(createCandidates(schema.element), { maxLength: MAX_ARRAY_LENGTH });
  }
  if (schema instanceof z.ZodUnion || schema instanceof z.ZodDiscriminatedUnion) {
    return fc.oneof(...(schema.options as unknown[]).map(createCandidates));
  }
  if (schema instanceof z.ZodEffects) return createCandidates(schema.innerType());
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...(schema.options as string[]));
  if (schema instanceof z.ZodLiteral) return fc.constant(schema.value as unknown);
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodNumber) return createNumbers(schema);
  if (schema instanceof z.ZodString) return createStrings(schema);
  throw new Error(`No arbitrary for schema ${(schema as object).constructor.name}`);
}

function createNumbers({ isInt, minValue, maxValue }: z.ZodNumber): fc.Arbitrary<number> {
  const range = { min: minValue ?? -1e15, max: maxValue ?? 1e15 };
  // Adding 0 turns -0, which JSON cannot hold, into 0.
  return isInt ? fc.integer(range) : fc.double({ ...range, noNaN: true }).map((value) => value + 0);
}

function createStrings(schema: z.ZodString): fc.Arbitrary<string> {
  if (schema.isDate) {
    return fc
      .date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10));
  }
  const pattern = schema._def.checks.find((check) => check.kind === 'regex');
  if (pattern) return fc.stringMatching(pattern.regex);
  return fc.string({ unit: 'binary', minLength: schema.minLength ?? 0 });
}
