import { getSite, getSiteKey } from './sites';
import type { TreatedPoint } from './treatedPoints';

/** The newest point of each site, newest first, by site key. */
export function getLatestPointsBySite(
  treatedPoints: readonly TreatedPoint[],
): Map<string, TreatedPoint> {
  const latestPoints = new Map<string, TreatedPoint>();
  for (const treatedPoint of treatedPoints) {
    const siteKey = getSiteKey(getSite(treatedPoint.point));
    if (!latestPoints.has(siteKey)) latestPoints.set(siteKey, treatedPoint);
  }
  return latestPoints;
}

/**
 * The newest point of the site that has gone unused the longest. Undefined when the latest
 * session used every site, because no site is then less recent than another.
 */
export function findLeastRecentSite(
  treatedPoints: readonly TreatedPoint[],
): TreatedPoint | undefined {
  const leastRecent = [...getLatestPointsBySite(treatedPoints).values()].pop();
  return leastRecent?.session === treatedPoints[0]?.session ? undefined : leastRecent;
}
