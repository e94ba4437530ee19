import { sumPointDoses } from '@/domain/map/pointDoses';
import { getSite, getSiteLabel } from '@/domain/map/sites';
import type { TreatedPoint } from '@/domain/map/treatedPoints';
import type { DoseUnit } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';

import { joinCaption, type Formatter } from './createFormatter';

export function describeAge(ageDays: number): string {
  if (ageDays < 0) return 'tomorrow';
  if (ageDays === 0) return 'today';
  return ageDays === 1 ? 'yesterday' : `${ageDays} days ago`;
}

/** `ageDays` counts back from a session's date, which is "ago" only for a session of today. */
export function describeAgeAtSession(ageDays: number, isSessionToday: boolean): string {
  if (isSessionToday) return describeAge(ageDays);
  if (ageDays === 0) return 'on the same day';
  return ageDays === 1 ? '1 day earlier' : `${ageDays} days earlier`;
}

export function describeLeastRecentSite({ point, ageDays }: TreatedPoint): string {
  const age = ageDays === 1 ? '1 day' : `${ageDays} days`;
  return `Least recent site: ${getSiteLabel(getSite(point)).toLowerCase()}, ${age}`;
}

/** "20 points · 40 units", "2 whole zones", "3 points · 4 units · 1 without a dose". */
export function describePoints(
  points: readonly SitePoint[],
  doseUnit: DoseUnit,
  { formatCount, formatDose }: Formatter,
): string {
  const zoneCount = points.filter((point) => point.coversZone).length;
  const dotCount = points.length - zoneCount;
  const total = formatDose(sumPointDoses(points), doseUnit);
  const undosedCount = points.filter(
    (point) => !point.coversZone && point.dose === undefined,
  ).length;
  return joinCaption(
    dotCount > 0 && formatCount(dotCount, 'point'),
    zoneCount > 0 && formatCount(zoneCount, 'whole zone'),
    total,
    total !== '' && undosedCount > 0 && `${undosedCount} without a dose`,
  );
}
