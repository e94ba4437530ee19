import { sumDecimals } from '../decimal';
import type { DoseUnit } from '../records/fields';
import type { SitePoint } from '../records/sitePoint';
import { convertAmount } from '../units';

/** The decimal sum of the points' doses, or undefined when no point has a dose. */
export function sumPointDoses(points: readonly SitePoint[]): number | undefined {
  const doses = points.flatMap((point) => point.dose ?? []);
  return doses.length > 0 ? sumDecimals(doses) : undefined;
}

/** Drops each dose that does not convert, so that a number never changes its meaning. */
export function convertPointDoses(
  points: readonly SitePoint[],
  fromUnit: DoseUnit,
  toUnit: DoseUnit,
): SitePoint[] {
  return points.map(({ dose, ...point }) => {
    if (dose === undefined || fromUnit === 'none' || toUnit === 'none') return point;
    const convertedDose = convertAmount(dose, fromUnit, toUnit);
    return convertedDose === undefined ? point : { ...point, dose: convertedDose };
  });
}
