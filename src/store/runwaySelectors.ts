import { getBasisAmount, toSubstanceKey } from '@/domain/dose';
import { toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { RoutineStep } from '@/domain/records/routine';
import type { Vial } from '@/domain/records/vial';
import { calculateRunway, type Runway } from '@/domain/schedule/runway';
import { areUnitsCompatible } from '@/domain/units';
import { getVialContents } from '@/domain/vial';

import { isOccurrenceOpen } from './occurrenceSelectors';
import { selectStepSchedule, selectVialSteps } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialState } from './vialSelectors';

/** `undefined` (shown as "—") for a discarded vial and for one that no active step draws from. */
export function selectVialRunway(tables: Tables, vial: Vial, now: Timestamp): Runway | undefined {
  const schedules = selectVialSteps(tables, vial.id)
    .filter(({ routine }) => routine.active)
    .map(({ routine, step }) => selectStepSchedule(tables, routine, step));
  if (schedules.length === 0 || vial.discardedAt !== undefined) return undefined;

  return calculateRunway({
    contents: getVialContents(vial),
    remainingAmount: selectVialState(tables, vial, toLocalDate(now)).remainingAmount,
    reorderDays: vial.reorderDays,
    schedules,
    isOpen: (step, minute) => isOccurrenceOpen(tables, step, minute, now),
    now,
  });
}

/** True when the step's dose means the same amount of the same substance in both vials. */
function canMoveStep(step: RoutineStep, source: Vial, target: Vial): boolean {
  const getComponentsKey = ({ components = [] }: Vial) =>
    components
      .map(({ substance }) => toSubstanceKey(substance))
      .sort()
      .join();
  return (
    toSubstanceKey(source.substance) === toSubstanceKey(target.substance) &&
    getComponentsKey(source) === getComponentsKey(target) &&
    areUnitsCompatible(source.amountUnit, target.amountUnit) &&
    getBasisAmount(getVialContents(target), step.doseBasis) !== undefined
  );
}

/** The usable vials that can take over every step of `vial`, the first to expire first. */
export function selectSpareVials(tables: Tables, vial: Vial, today: LocalDate): Vial[] {
  const steps = selectVialSteps(tables, vial.id);
  const getExpiry = ({ expiry }: Vial) => expiry ?? '9999';
  return tables.vials.records
    .filter((spare) => {
      if (spare.id === vial.id) return false;
      if (!steps.every(({ step }) => canMoveStep(step, vial, spare))) return false;
      const { status, isExpired } = selectVialState(tables, spare, today);
      return (status === 'sealed' || status === 'active') && !isExpired;
    })
    .sort((first, second) => getExpiry(first).localeCompare(getExpiry(second)));
}
