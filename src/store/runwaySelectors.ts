import { toSubstanceKey } from '@/domain/dose';
import { toLocalDate } from '@/domain/localDate';
import type { LocalDate, Timestamp } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import {
  calculateRunway,
  isReorderNeeded,
  type Runway,
  type RunwayInput,
} from '@/domain/schedule/runway';
import { areUnitsCompatible } from '@/domain/units';
import { isVialAvailable } from '@/domain/vial';

import { isOccurrenceOpen } from './occurrenceSelectors';
import { selectStepSchedule, selectVialSteps } from './stepSelectors';
import type { Tables } from './tables';
import { selectVialState } from './vialSelectors';

function selectRunwayInput(tables: Tables, vial: Vial, now: Timestamp): RunwayInput | undefined {
  const schedules = selectVialSteps(tables, vial.id)
    .filter(({ routine }) => routine.active)
    .map(({ routine, step }) => selectStepSchedule(tables, routine, step));
  if (schedules.length === 0 || vial.discardedAt !== undefined) return undefined;

  return {
    vial,
    remainingAmount: selectVialState(tables, vial, toLocalDate(now)).remainingAmount,
    schedules,
    isOpen: (step, minute) => isOccurrenceOpen(tables, step, minute, now),
    now,
  };
}

/** `undefined` (shown as "—") for a discarded vial and for one that no active step draws from. */
export function selectVialRunway(tables: Tables, vial: Vial, now: Timestamp): Runway | undefined {
  const input = selectRunwayInput(tables, vial, now);
  return input && calculateRunway(input);
}

/** The `needsReorder` of `selectVialRunway`, without the cost of its two-year forecast. */
export function selectNeedsReorder(tables: Tables, vial: Vial, now: Timestamp): boolean {
  const input = selectRunwayInput(tables, vial, now);
  return input !== undefined && isReorderNeeded(input);
}

/** The substance and, for a blend, the share of each component. */
function getCompositionKey({ substance, amount, components = [] }: Vial): string {
  const shares = components.map(
    (component) =>
      `${toSubstanceKey(component.substance)}:${(component.amount / amount).toFixed(6)}`,
  );
  return [toSubstanceKey(substance), ...shares.sort()].join();
}

/** True when any dose delivers the same amounts of the same substances from both vials. */
function areVialsInterchangeable(first: Vial, second: Vial): boolean {
  return (
    areUnitsCompatible(first.amountUnit, second.amountUnit) &&
    getCompositionKey(first) === getCompositionKey(second)
  );
}

/** The usable vials that can take over every step of `vial`, the first to expire first. */
export function selectSpareVials(tables: Tables, vial: Vial, today: LocalDate): Vial[] {
  const getExpiry = ({ expiry }: Vial) => expiry ?? '9999';
  return tables.vials.records
    .filter((spare) => {
      if (spare.id === vial.id || !areVialsInterchangeable(vial, spare)) return false;
      const state = selectVialState(tables, spare, today);
      return isVialAvailable(state) && !state.isExpired;
    })
    .sort((first, second) => getExpiry(first).localeCompare(getExpiry(second)));
}
