import { getSite, getSiteKey } from './sites';
import type { TreatedPoint } from './treatedPoints';

/** What the map draws for a point and for the older points that it hides. */
export interface Marker extends TreatedPoint {
  /** This point and the hidden ones, newest first. */
  members: TreatedPoint[];
}

/** Exceeds the column count of any grid, so that each cell has its own key. */
const ROW_STRIDE = 10_000;
/** A cell's own key comes first, because most points are hidden by a marker in their own cell. */
const NEIGHBOR_KEY_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap((row) => [row, row - 1, row + 1]);

/** A spatial hash with cells of side `spacing`. */
function createMarkerGrid(spacing: number) {
  const markersByCell = new Map<number, Marker[]>();
  const squaredSpacing = spacing * spacing;
  const getCellKey = ({ point }: TreatedPoint) =>
    Math.floor(point.y / spacing) * ROW_STRIDE + Math.floor(point.x / spacing);

  return {
    addMarker(marker: Marker): void {
      const cellKey = getCellKey(marker);
      markersByCell.set(cellKey, [...(markersByCell.get(cellKey) ?? []), marker]);
    },
    findCoveringMarker(treatedPoint: TreatedPoint): Marker | undefined {
      const cellKey = getCellKey(treatedPoint);
      for (const keyOffset of NEIGHBOR_KEY_OFFSETS) {
        for (const marker of markersByCell.get(cellKey + keyOffset) ?? []) {
          const offsetX = marker.point.x - treatedPoint.point.x;
          const offsetY = marker.point.y - treatedPoint.point.y;
          if (offsetX * offsetX + offsetY * offsetY < squaredSpacing) return marker;
        }
      }
      return undefined;
    },
  };
}

function createMarkers(treatedPoints: readonly TreatedPoint[], spacing: number): Marker[] {
  const markers: Marker[] = [];
  const grid = createMarkerGrid(spacing);
  const zoneMarkers = new Map<string, Marker>();
  for (const treatedPoint of treatedPoints) {
    const { point } = treatedPoint;
    const siteKey = point.coversZone ? getSiteKey(getSite(point)) : undefined;
    const coveringMarker = siteKey
      ? zoneMarkers.get(siteKey)
      : grid.findCoveringMarker(treatedPoint);
    if (coveringMarker) {
      coveringMarker.members.push(treatedPoint);
      continue;
    }
    const marker = { ...treatedPoint, members: [treatedPoint] };
    markers.push(marker);
    if (siteKey) zoneMarkers.set(siteKey, marker);
    else grid.addMarker(marker);
  }
  return markers;
}

const markerCache = new WeakMap<readonly TreatedPoint[], { spacing: number; markers: Marker[] }>();

/**
 * One marker for each point that is at least `spacing` from every newer marker, and one for each
 * marked zone. Their count depends on the zoom, not on the length of the history. The latest
 * result is cached, so a tap searches the drawn markers and never the points. `treatedPoints`
 * must all be in one view.
 */
export function getMarkers(treatedPoints: readonly TreatedPoint[], spacing: number): Marker[] {
  const cached = markerCache.get(treatedPoints);
  if (cached?.spacing === spacing) return cached.markers;
  const markers = createMarkers(treatedPoints, spacing);
  markerCache.set(treatedPoints, { spacing, markers });
  return markers;
}
