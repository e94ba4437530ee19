import Big from 'big.js';

import type { SitePoint } from '../records/sitePoint';

/** The decimal sum of the points' doses, or undefined when no point has a dose. */
export function sumPointDoses(points: readonly SitePoint[]): number | undefined {
  const doses = points.flatMap((point) => point.dose ?? []);
  if (doses.length === 0) return undefined;
  return doses.reduce((sum, dose) => sum.plus(dose), new Big(0)).toNumber();
}
