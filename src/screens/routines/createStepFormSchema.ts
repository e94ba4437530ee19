import { createReaderSchema, type FieldReader } from '@/components/form/createFieldReader';
import type { DecimalRules } from '@/components/form/decimalSchemas';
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

function readDoses(
  { phases, vialId }: StepFormValues,
  { decimalSeparator, getVialContents }: StepFormOptions,
  { reportError, readNumber }: FieldReader,
): Pick<RoutineStep, 'defaultDose' | 'doseUnit' | 'doseBasis' | 'titration'> {
  const contents = getVialContents(vialId);
  const isTitration = phases.length > 1;
  let firstDose: Dose | undefined;

  const titration = phases.flatMap(({ dose: entry, lengthDays: lengthText }, index) => {
    if (!isTitration && isDoseEntryEmpty(entry)) return [];
    const isLast = index === phases.length - 1;
    const lengthDays = isLast
      ? undefined
      : readNumber(`phases.${index}.lengthDays`, lengthText, DAY_COUNT_RULES);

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
  { reportError, readNumber }: FieldReader,
): Pick<RoutineStep, 'recurrence' | 'everyN' | 'weekdays'> {
  switch (recurrence) {
    case 'daily':
      return { recurrence, weekdays: 0 };
    case 'weekdays':
      if (weekdays === 0) reportError('weekdays', 'Choose at least one day.');
      return { recurrence, weekdays };
    case 'after_last_session':
      return { recurrence, weekdays: 0, everyN: readNumber('everyN', everyNText, DAY_COUNT_RULES) };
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
  { reportError, readNumber, readOptionalNumber }: FieldReader,
): Pick<RoutineStep, 'startOffsetDays' | 'endDate' | 'cycle' | 'pauseAfter'> {
  const startOffsetDays = readOptionalNumber('startOffsetDays', values.startOffsetDays, {
    ...DAY_COUNT_RULES,
    min: 0,
  });
  const endDate = values.endDate || undefined;
  if (endDate && endDate < addLocalDays(startDate, startOffsetDays ?? 0)) {
    reportError('endDate', 'Choose a date on or after the first day of this step.');
  }

  const onDays = values.hasCycle ? readNumber('onDays', values.onDays, DAY_COUNT_RULES) : undefined;
  const offDays = values.hasCycle
    ? readNumber('offDays', values.offDays, DAY_COUNT_RULES)
    : undefined;

  const { hasPauseAfter, pauseTreatmentTypeId: treatmentTypeId } = values;
  if (hasPauseAfter && !treatmentTypeId) reportError('pauseTreatmentTypeId', 'Choose a treatment.');
  const dayCount = hasPauseAfter
    ? readNumber('pauseDayCount', values.pauseDayCount, DAY_COUNT_RULES)
    : undefined;

  return {
    startOffsetDays,
    endDate,
    cycle: onDays && offDays ? { onDays, offDays } : undefined,
    pauseAfter: dayCount ? { treatmentTypeId, dayCount } : undefined,
  };
}

export function createStepFormSchema(options: StepFormOptions) {
  return createReaderSchema(
    options.decimalSeparator,
    (values: StepFormValues, reader): RoutineStep => {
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
    },
  );
}
