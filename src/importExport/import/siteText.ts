import { findSiteByName } from '@/domain/map/findSiteByName';
import { getPointArea } from '@/domain/map/sites';
import type { Area } from '@/domain/records/fields';
import type { SitePoint, SitePosition } from '@/domain/records/sitePoint';

export type UnsavedPoint = Omit<SitePoint, 'id'>;

interface SiteReading {
  points: UnsavedPoint[];
  area?: Area;
  /** False when the points do not say everything that the text does. */
  isComplete: boolean;
}

const SITE_LIST_SEPARATOR = /[;,&+]|\band\b/i;
const SITE_QUALIFIER = /^(?:left|right|l|r|upper|lower|both|crow['’]?s?|under|tear|frown|smile)$/i;

/** Finds the zone even where the text omits the side. */
function findZone(text: string): SitePosition | undefined {
  return findSiteByName(text) ?? findSiteByName(`left ${text.replace(/\bright\b/gi, '')}`);
}

export function isSiteWord(word: string): boolean {
  return SITE_QUALIFIER.test(word) || findZone(word) !== undefined;
}

/** Reads one site, such as `Stomach, upper left`, or a list, such as `forehead and chin`. */
export function parseSites(text: string): SiteReading {
  const zoneTexts = text.split(SITE_LIST_SEPARATOR).filter(findZone);
  const siteTexts = zoneTexts.length > 1 ? zoneTexts : [text];
  const points = siteTexts.flatMap((siteText) => findSiteByName(siteText) ?? []);
  const zone = findZone(siteTexts[0] ?? '');
  const isComplete = points.length === text.split(SITE_LIST_SEPARATOR).length;
  return { points, area: zone && getPointArea(zone), isComplete };
}
