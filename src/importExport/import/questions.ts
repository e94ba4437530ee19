import type { DecimalSeparator } from '@/domain/decimalInput';

import type { DateReadings } from './dateText';

/** Something that the input leaves open. `id` is the same for every row that it affects. */
export type Question = { id: string } & (
  | { kind: 'dateOrder'; example: string; readings: DateReadings }
  | { kind: 'year'; example: string }
  | { kind: 'number'; example: string; separator: DecimalSeparator }
  | { kind: 'doseUnit'; example: string; name: string }
  | { kind: 'weightUnit'; example: string }
  | { kind: 'treatmentType'; name: string; suggestedTypeId?: string }
);

/** By question ID. */
export type Answers = Readonly<Partial<Record<string, string>>>;

/** The answer to a `treatmentType` question that leaves the name's rows out. */
export const EXCLUDE_ANSWER = 'exclude';

/**
 * Records `question` and returns its answer. Without one it returns `provisionalAnswer`, so that
 * one pass finds the other questions too. A plan with an open question holds no records.
 */
export type AskQuestion = <Answer extends string>(
  question: Question,
  provisionalAnswer: Answer,
) => Answer;
