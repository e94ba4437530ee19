import type { SitePoint } from '../records/sitePoint';

import { getDistance, getSite, getSiteKey } from './sites';
import type { TreatedPoint } from './treatedPoints';

const NEIGHBOR_OFFSETS = [0, -1, 1];
/** Exceeds the column count of any grid, so that each cell has its own key. */
const GRID_ROW_STRIDE = 10_000;

/**
 * Keeps each point that is at least `spacing` from every newer kept point, and the newest mark of
 * each whole zone. The marker count then depends on the zoom, not on the length of the history.
 * `treatedPoints` must all be in one view.
 */
export function removeHiddenPoints(
  treatedPoints: readonly TreatedPoint[],
  spacing: number,
): TreatedPoint[] {
  const pointsByCell = new Map<number, SitePoint[]>();
  const markedSiteKeys = new Set<string>();

  const hasNeighbor = (point: SitePoint, cellKey: number) => {
    for (const rowOffset of NEIGHBOR_OFFSETS) {
      for (const columnOffset of NEIGHBOR_OFFSETS) {
        const others = pointsByCell.get(cellKey + rowOffset * GRID_ROW_STRIDE + columnOffset);
        if (others?.some((other) => getDistance(point, other) < spacing)) return true;
      }
    }
    return false;
  };

  return treatedPoints.filter(({ point }) => {
    if (point.coversZone) {
      const siteKey = getSiteKey(getSite(point));
      if (markedSiteKeys.has(siteKey)) return false;
      markedSiteKeys.add(siteKey);
      return true;
    }
    const cellKey = Math.floor(point.y / spacing) * GRID_ROW_STRIDE + Math.floor(point.x / spacing);
    if (hasNeighbor(point, cellKey)) return false;
    pointsByCell.set(cellKey, [...(pointsByCell.get(cellKey) ?? []), point]);
    return true;
  });
}
