import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { createDoseEntry, isDoseEntryEmpty, type DoseEntry } from '@/domain/doseEntry';
import { sumPointDoses } from '@/domain/map/pointDoses';
import { getPointArea } from '@/domain/map/sites';
import type { SitePoint } from '@/domain/records/sitePoint';
import type { TreatmentType } from '@/domain/records/treatmentType';
import type { Vial } from '@/domain/records/vial';
import { haveSameSubstance } from '@/domain/vial';
import { selectTypeDefaults } from '@/store/sessionPrefill';
import { selectDefaultUnit } from '@/store/settings';
import type { Tables } from '@/store/tables';

import type { SessionFormValues } from './sessionFormValues';
import type { SessionForm } from './useSessionForm';

type Update = Partial<SessionFormValues>;

/** Choosing `vial`, or no vial. */
export function getVialUpdate(form: SessionForm, vial: Vial | undefined): Update {
  const { values, initialValues, previous, sessionDose } = form;
  const oldVial = sessionDose.vial;
  if (vial?.id === oldVial?.id) return {};
  if (!oldVial) return { vialId: vial?.id ?? '' };

  const isOtherSubstance = vial !== undefined && !haveSameSubstance(vial, oldVial);
  const { prefilledAmount } = values.dose;
  const isSuggestedDose =
    !previous &&
    prefilledAmount !== undefined &&
    prefilledAmount.amount === initialValues.dose.prefilledAmount?.amount;
  return {
    vialId: vial?.id ?? '',
    // These describe the old vial. Saving copies them from the new one.
    productName: '',
    substance: vial ? '' : oldVial.substance,
    batch: '',
    // A scheduled or repeated dose of one substance must never show as a draw of another.
    ...(isOtherSubstance &&
      isSuggestedDose && { dose: createDoseEntry(undefined, vial.amountUnit) }),
  };
}

/** Choosing `type`. A new session takes that type's defaults for what the user has not entered. */
export function getTypeUpdate(form: SessionForm, type: TreatmentType, tables: Tables): Update {
  const { values, initialValues, previous } = form;
  if (previous || type.id === form.type.id) return { treatmentTypeId: type.id };

  const oldDefaults = selectTypeDefaults(tables, form.type, values.occurredAt);
  const defaults = selectTypeDefaults(tables, type, values.occurredAt);
  const { fields } = CATEGORY_FIELDS[type.category];
  const isDoseEmpty = isDoseEntryEmpty(values.dose);
  const hasDefaultVial = isDoseEmpty && values.vialId === (oldDefaults.vialId ?? '');
  const hasDefaultArea =
    values.points.length === 0 && [oldDefaults.area, initialValues.area].includes(values.area);
  const hasDefaultRoute = values.route === (oldDefaults.route ?? '') || !fields.includes('route');
  return {
    treatmentTypeId: type.id,
    ...(hasDefaultVial && { vialId: defaults.vialId ?? '' }),
    ...(hasDefaultArea && { area: defaults.area }),
    ...(hasDefaultRoute && { route: defaults.route ?? '' }),
    ...(isDoseEmpty && {
      dose: createDoseEntry(undefined, selectDefaultUnit(tables, type.category)),
    }),
  };
}

/** The dose entry for a total of `amount` in the form's stored unit. */
export function createTotalEntry({ values, sessionDose }: SessionForm, amount: number): DoseEntry {
  const unit = sessionDose.storedUnit;
  return createDoseEntry({ amount, unit, basis: values.dose.basis }, unit);
}

/** Taking `points` from pick mode. The total follows them unless the user has typed another. */
export function getPointsUpdate(form: SessionForm, points: SitePoint[]): Update {
  const { values, previous, sessionDose } = form;
  const { dose, storedUnit } = sessionDose;
  const pointTotal = sumPointDoses(points);
  const followsPoints =
    isDoseEntryEmpty(values.dose) ||
    (!previous && values.dose.prefilledAmount !== undefined) ||
    (dose !== undefined && dose.amount === sumPointDoses(form.points));
  const areas = points.map(getPointArea);
  const keepsArea = values.area === 'systemic' || areas.includes(values.area);
  return {
    points,
    pointDoseUnit: storedUnit,
    isDoseAtOnePoint:
      points.length === 1 &&
      pointTotal !== undefined &&
      (followsPoints || pointTotal === dose?.amount),
    area: keepsArea ? values.area : (areas[0] ?? values.area),
    ...(pointTotal !== undefined && followsPoints && { dose: createTotalEntry(form, pointTotal) }),
  };
}
