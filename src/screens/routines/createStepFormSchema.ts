import { z } from 'zod/v3';

import { type DecimalRules, validateDecimalText } from '@/components/form/decimalSchemas';
import type { DecimalSeparator } from '@/domain/decimalInput';
import type { Dose } from '@/domain/dose';
import { isDoseEntryEmpty, resolveDose } from '@/domain/doseEntry';
import { addLocalDays } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import { MAX_DAY_COUNT, type RoutineStep } from '@/domain/records/routine';
import { MAX_DURATION_MINUTES } from '@/domain/records/session';
import type { VialContents } from '@/domain/records/vial';
import { convertAmount } from '@/domain/units';
import { describeDoseEntryError } from '@/strings/doseDescriptions';

import type { StepFormValues } from './stepFormValues';

const DAY_COUNT_RULES: DecimalRules = { min: 1, max: MAX_DAY_COUNT, isInteger: true };

interface StepFormOptions {
  stepId: string;
  /** The routine's start date. */
  startDate: LocalDate;
  decimalSeparator: DecimalSeparator;
  getVialContents: (vialId: string) => VialContents | undefined;
}

/** Reads the fields that the other fields make relevant, and reports each error at its field. */
function createReader(context: z.RefinementCtx, decimalSeparator: DecimalSeparator) {
  function reportError(fieldName: string, message: string): undefined {
    context.addIssue({ code: 'custom', path: fieldName.split('.'), message });
  }
  function readNumber(fieldName: string, text: string, rules = DAY_COUNT_RULES) {
    const result = validateDecimalText(text, decimalSeparator, rules);
    return 'value' in result ? result.value : reportError(fieldName, result.message);
  }
  const readOptionalNumber: typeof readNumber = (fieldName, text, rules) =>
    text.trim() === '' ? undefined : readNumber(fieldName, text, rules);
  return { reportError, readNumber, readOptionalNumber };
}

type Reader = ReturnType<typeof createReader>;

function readDoses(
  { phases, vialId }: StepFormValues,
  { decimalSeparator, getVialContents }: StepFormOptions,
  { reportError, readNumber }: Reader,
): Pick<RoutineStep, 'defaultDose' | 'doseUnit' | 'doseBasis' | 'titration'> {
  const contents = getVialContents(vialId);
  const isTitration = phases.length > 1;
  let firstDose: Dose | undefined;

  const titration = phases.flatMap(({ dose: entry, lengthDays: lengthText }, index) => {
    if (!isTitration && isDoseEntryEmpty(entry)) return [];
    const isLast = index === phases.length - 1;
    const lengthDays = isLast ? undefined : readNumber(`phases.${index}.lengthDays`, lengthText);

    const result = resolveDose(entry, contents, decimalSeparator);
    if ('error' in result) {
      const message = describeDoseEntryError(result.error, entry, contents, decimalSeparator);
      reportError(`phases.${index}.dose`, message);
      return [];
    }
    firstDose ??= result.dose;
    const dose = convertAmount(result.dose.amount, result.dose.unit, firstDose.unit);
    if (dose !== undefined) return [{ dose, lengthDays }];
    reportError(`phases.${index}.dose`, `Use ${firstDose.unit}, as in the first phase.`);
    return [];
  });

  const unitFields = { doseUnit: firstDose?.unit ?? 'none', doseBasis: firstDose?.basis } as const;
  return isTitration
    ? { ...unitFields, titration }
    : { ...unitFields, defaultDose: firstDose?.amount };
}

function readRecurrence(
  { recurrence, everyN: everyNText, weekdays }: StepFormValues,
  { reportError, readNumber }: Reader,
): Pick<RoutineStep, 'recurrence' | 'everyN' | 'weekdays'> {
  switch (recurrence) {
    case 'daily':
      return { recurrence, weekdays: 0 };
    case 'weekdays':
      if (weekdays === 0) reportError('weekdays', 'Choose at least one day.');
      return { recurrence, weekdays };
    case 'after_last_session':
      return { recurrence, weekdays: 0, everyN: readNumber('everyN', everyNText) };
    case 'every_n': {
      const everyN = readNumber('everyN', everyNText, { min: 1, max: MAX_DAY_COUNT });
      if (everyN !== undefined && everyN % 0.5 !== 0) {
        reportError('everyN', 'Enter whole or half days.');
      }
      return { recurrence, weekdays: 0, everyN };
    }
  }
}

function readLimits(
  values: StepFormValues,
  { startDate }: StepFormOptions,
  { reportError, readNumber, readOptionalNumber }: Reader,
): Pick<RoutineStep, 'startOffsetDays' | 'endDate' | 'cycle' | 'pauseAfter'> {
  const startOffsetDays = readOptionalNumber('startOffsetDays', values.startOffsetDays, {
    ...DAY_COUNT_RULES,
    min: 0,
  });
  const endDate = values.endDate || undefined;
  if (endDate && endDate < addLocalDays(startDate, startOffsetDays ?? 0)) {
    reportError('endDate', 'Choose a date on or after the first day of this step.');
  }

  const onDays = values.hasCycle ? readNumber('onDays', values.onDays) : undefined;
  const offDays = values.hasCycle ? readNumber('offDays', values.offDays) : undefined;

  const { hasPauseAfter, pauseTreatmentTypeId: treatmentTypeId } = values;
  if (hasPauseAfter && !treatmentTypeId) reportError('pauseTreatmentTypeId', 'Choose a treatment.');
  const dayCount = hasPauseAfter ? readNumber('pauseDayCount', values.pauseDayCount) : undefined;

  return {
    startOffsetDays,
    endDate,
    cycle: onDays && offDays ? { onDays, offDays } : undefined,
    pauseAfter: dayCount ? { treatmentTypeId, dayCount } : undefined,
  };
}

export function createStepFormSchema(options: StepFormOptions) {
  return z.custom<StepFormValues>().transform((values, context): RoutineStep => {
    const reader = createReader(context, options.decimalSeparator);
    if (!values.treatmentTypeId) reader.reportError('treatmentTypeId', 'Choose a treatment.');
    return {
      id: options.stepId,
      treatmentTypeId: values.treatmentTypeId,
      name: values.name.trim() || undefined,
      vialId: values.vialId || undefined,
      productId: values.productId || undefined,
      area: values.area,
      timeOfDay: values.timeOfDay,
      durationMinutes: reader.readOptionalNumber('durationMinutes', values.durationMinutes, {
        max: MAX_DURATION_MINUTES,
      }),
      ...readDoses(values, options, reader),
      ...readRecurrence(values, reader),
      ...readLimits(values, options, reader),
    };
  });
}
