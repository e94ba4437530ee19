import { convertPointDoses, sumPointDoses } from '@/domain/map/pointDoses';
import type { SitePoint } from '@/domain/records/sitePoint';

import type { SessionDose } from './resolveSessionDose';
import type { SessionFormValues } from './sessionFormValues';

/** The form's points with their doses in `storedUnit`. A corrected total also corrects them. */
export function resolveSessionPoints(
  { points, pointDoseUnit, isDoseAtOnePoint }: SessionFormValues,
  { dose, storedUnit }: SessionDose,
): SitePoint[] {
  if (dose && isDoseAtOnePoint) return points.map((point) => ({ ...point, dose: dose.amount }));
  // The numbers still add up to the total, so only the unit was corrected.
  if (dose && sumPointDoses(points) === dose.amount) return points;
  return convertPointDoses(points, pointDoseUnit, storedUnit);
}
