import type { Control, UseFormReturn } from 'react-hook-form';

import { type DecimalSeparator, formatDecimalInput } from '@/domain/decimalInput';
import { toDose } from '@/domain/dose';
import { createDoseEntry, type DoseEntry } from '@/domain/doseEntry';
import type { AmountUnit, Area } from '@/domain/records/fields';
import type { Recurrence, RoutineStep } from '@/domain/records/routine';

const DEFAULT_TIME_OF_DAY = '08:00';

/** Numbers are the typed text. An unset ID or date is the empty string. */
export interface StepFormValues {
  treatmentTypeId: string;
  vialId: string;
  productId: string;
  name: string;
  area: Area;
  /** A single phase is a plain dose. */
  phases: { dose: DoseEntry; lengthDays: string }[];
  durationMinutes: string;
  recurrence: Recurrence;
  everyN: string;
  weekdays: number;
  timeOfDay: string;
  startOffsetDays: string;
  endDate: string;
  hasCycle: boolean;
  onDays: string;
  offDays: string;
  hasPauseAfter: boolean;
  pauseTreatmentTypeId: string;
  pauseDayCount: string;
}

export type StepForm = UseFormReturn<StepFormValues, unknown, RoutineStep>;
export type StepFormControl = Control<StepFormValues, unknown, RoutineStep>;

/** `step` is partial for a new step, which takes only a few fields from the step before it. */
export function toStepFormValues(
  step: Partial<RoutineStep>,
  defaultUnit: AmountUnit,
  decimalSeparator: DecimalSeparator,
): StepFormValues {
  const toText = (value: number | undefined) => formatDecimalInput(value, decimalSeparator);
  const phases = step.titration ?? [{ dose: step.defaultDose, lengthDays: undefined }];
  return {
    treatmentTypeId: step.treatmentTypeId ?? '',
    vialId: step.vialId ?? '',
    productId: step.productId ?? '',
    name: step.name ?? '',
    area: step.area ?? 'face',
    phases: phases.map(({ dose, lengthDays }) => ({
      dose: createDoseEntry(toDose(dose, step.doseUnit ?? 'none', step.doseBasis), defaultUnit),
      lengthDays: toText(lengthDays),
    })),
    durationMinutes: toText(step.durationMinutes),
    recurrence: step.recurrence ?? 'daily',
    everyN: toText(step.everyN),
    weekdays: step.weekdays ?? 0,
    timeOfDay: step.timeOfDay ?? DEFAULT_TIME_OF_DAY,
    startOffsetDays: toText(step.startOffsetDays || undefined),
    endDate: step.endDate ?? '',
    hasCycle: step.cycle !== undefined,
    onDays: toText(step.cycle?.onDays),
    offDays: toText(step.cycle?.offDays),
    hasPauseAfter: step.pauseAfter !== undefined,
    pauseTreatmentTypeId: step.pauseAfter?.treatmentTypeId ?? '',
    pauseDayCount: toText(step.pauseAfter?.dayCount),
  };
}
