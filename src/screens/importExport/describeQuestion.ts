import { CATEGORY_ICONS } from '@/components/TreatmentIcon';
import type { Option } from '@/components/ui/Option';
import { getAmbiguousValues } from '@/domain/decimalInput';
import { AMOUNT_UNITS, type LocalDate } from '@/domain/records/fields';
import { WEIGHT_UNITS } from '@/domain/records/measurement';
import type { TreatmentType } from '@/domain/records/treatmentType';
import {
  DATE_ORDERS,
  toValidDate,
  type DateOrder,
  type DateReadings,
} from '@/importExport/import/dateText';
import { EXCLUDE_ANSWER, type Question } from '@/importExport/import/questions';
import type { Formatter } from '@/strings/createFormatter';

const ORDER_LABELS: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};
const OFFERED_YEAR_COUNT = 10;

interface QuestionContext {
  formatter: Formatter;
  today: LocalDate;
  treatmentTypes: readonly TreatmentType[];
}

interface QuestionText {
  title: string;
  caption?: string;
  options: Option<string>[];
}

function toPlainOptions(values: readonly string[]): Option<string>[] {
  return values.map((value) => ({ value, label: value }));
}

function listOrderOptions(readings: DateReadings, { formatter, today }: QuestionContext) {
  return DATE_ORDERS.flatMap((order) => {
    const parts = readings[order];
    const year = parts?.year ?? Number(today.slice(0, 4));
    const date = parts && toValidDate(year, parts.month, parts.day);
    if (!date) return [];
    const dateText = formatter.formatDate(date, parts.year ? undefined : today);
    return [{ value: order, label: `${ORDER_LABELS[order]}: ${dateText}` }];
  });
}

export function describeQuestion(question: Question, context: QuestionContext): QuestionText {
  switch (question.kind) {
    case 'dateOrder':
      return {
        title: `Which date is ${question.example}?`,
        caption: 'Applies to every date written like this',
        options: listOrderOptions(question.readings, context),
      };
    case 'year': {
      const currentYear = Number(context.today.slice(0, 4));
      const years = Array.from({ length: OFFERED_YEAR_COUNT }, (_, age) =>
        String(currentYear - age),
      );
      return {
        title: `Which year is ${question.example} in?`,
        caption: 'Applies to every date without a year',
        options: toPlainOptions(years),
      };
    }
    case 'number': {
      const { decimalValue, groupedValue } = getAmbiguousValues(question.example);
      const mark = question.separator === ',' ? 'comma' : 'point';
      const { formatNumber } = context.formatter;
      return {
        title: `Which number is ${question.example}?`,
        caption: 'Applies to every number written like this',
        options: [
          { value: 'decimalValue', label: `${formatNumber(decimalValue)} (a decimal ${mark})` },
          { value: 'groupedValue', label: `${formatNumber(groupedValue)} (a thousands ${mark})` },
        ],
      };
    }
    case 'doseUnit':
      return {
        title: `${question.name}: ${question.example} of which unit?`,
        caption: 'Applies to each of its doses without a unit',
        options: toPlainOptions(AMOUNT_UNITS),
      };
    case 'weightUnit':
      return {
        title: `Is a weight of ${question.example} in kg or lb?`,
        options: toPlainOptions(WEIGHT_UNITS),
      };
    case 'treatmentType':
      return {
        title: question.name,
        options: [
          ...context.treatmentTypes
            .filter((type) => !type.archived || type.id === question.suggestedTypeId)
            .map(({ id, name, category }) => ({
              value: id,
              label: name,
              icon: CATEGORY_ICONS[category],
            })),
          { value: EXCLUDE_ANSWER, label: 'Don’t import', icon: 'close-outline' },
        ],
      };
  }
}
