import type { Amount } from '@/domain/dose';
import type { AmountUnit } from '@/domain/records/fields';
import type { WeightUnit } from '@/domain/records/measurement';

import { toNameKey } from './createNameReader';
import { createNumberReader } from './createNumberReader';
import { memoize } from './memoize';
import { isDoseUnit, isWeightUnit, parseUnit, splitQuantity } from './quantityText';
import type { AskQuestion } from './questions';
import { RowError, type SourceRow } from './SourceRow';

const MAX_QUANTITY = 10_000_000;

/** Returns parsers of the cells that hold a number and perhaps its unit. */
export function createQuantityReader(rows: readonly SourceRow[], ask: AskQuestion) {
  const readNumber = createNumberReader(rows, ask);
  const getUnit = memoize(parseUnit);
  const getParts = memoize(splitQuantity);

  function readUnit(unitText: string | undefined) {
    if (!unitText) return undefined;
    const unit = getUnit(unitText);
    if (!unit) throw new RowError('unknown_unit', unitText);
    return unit;
  }

  function readQuantity(text: string, unitCell?: string) {
    const { numberText, unitText } = getParts(text);
    if (numberText === '' || /\d/.test(unitText)) throw new RowError('invalid_number', text);
    const value = readNumber(numberText);
    if (value <= 0 || value > MAX_QUANTITY) throw new RowError('out_of_range', text);
    const ownUnit = readUnit(unitText);
    const columnUnit = readUnit(unitCell);
    if (ownUnit && columnUnit && ownUnit !== columnUnit) {
      throw new RowError('conflicting_units', `${unitText}, ${unitCell}`);
    }
    return { value, unit: ownUnit ?? columnUnit };
  }

  return {
    readDose(text: string, unitCell: string | undefined, name: string): Amount {
      const { value, unit: statedUnit } = readQuantity(text, unitCell);
      const unit =
        statedUnit ??
        ask<AmountUnit>(
          { id: `doseUnit:${toNameKey(name)}`, kind: 'doseUnit', example: text, name },
          'mg',
        );
      if (!isDoseUnit(unit)) throw new RowError('unknown_unit', unit);
      return { amount: value, unit };
    },

    readWeight(text: string, unitCell: string | undefined): { value: number; unit: WeightUnit } {
      const { value, unit: statedUnit } = readQuantity(text, unitCell);
      const unit =
        statedUnit ??
        ask<WeightUnit>({ id: 'weightUnit', kind: 'weightUnit', example: text }, 'kg');
      if (!isWeightUnit(unit)) throw new RowError('unknown_unit', unit);
      return { value, unit };
    },

    readInUnit(text: string | undefined, expectedUnit: 'mm' | 'min'): number | undefined {
      if (text === undefined) return undefined;
      const { value, unit = expectedUnit } = readQuantity(text);
      if (unit !== expectedUnit) throw new RowError('unknown_unit', unit);
      return value;
    },

    readSignedNumber(text: string): number {
      return /^[-−]/.test(text) ? 0 - readNumber(text.slice(1)) : readNumber(text);
    },
  };
}
