import { z } from 'zod/v3';

import { AREAS, MAX_NAME_LENGTH, MAX_NOTES_LENGTH, type Area } from '@/domain/records/fields';
import { MAX_SIDE_EFFECT_COUNT, ROUTES, type Route } from '@/domain/records/session';
import { MAX_POINTS_PER_SESSION, sitePointSchema } from '@/domain/records/sitePoint';
import type { DoseBasis } from '@/domain/records/vial';

import { TOTAL_BASIS_CELL } from '../csvHeaders';

import { memoize } from './memoize';
import { parseSites, type UnsavedPoint } from './siteText';
import { RowError, type RowFields } from './SourceRow';

const TAKEN = /^(?:y|yes|true|1|x|✓|✔|taken|done|completed?|logged)$/i;
const NOT_TAKEN =
  /^(?:n|no|false|0|skip(?:ped)?|missed|forgot|didn['’]?t|did not|not taken|planned|scheduled)$/i;
const ROUTE_PATTERNS: Record<Route, RegExp> = {
  subcutaneous: /^(?:subcutaneous|sub[ -]?q|subcut|sc|sq)$/i,
  intramuscular: /^(?:intramuscular|im)$/i,
  intradermal: /^(?:intradermal|id)$/i,
};
const NAME_FIELDS = [
  'treatment',
  'substance',
  'product',
  'batch',
  'clinic',
  'doseBasis',
  'measurement',
] as const;

const pointsSchema = z.array(sitePointSchema.omit({ id: true })).max(MAX_POINTS_PER_SESSION);

export function assertTaken({ taken }: RowFields): void {
  if (taken === undefined || TAKEN.test(taken)) return;
  throw new RowError(NOT_TAKEN.test(taken) ? 'not_taken' : 'invalid_status', taken);
}

export function assertNameLengths(fields: RowFields): void {
  for (const field of NAME_FIELDS) {
    if ((fields[field]?.length ?? 0) > MAX_NAME_LENGTH)
      throw new RowError('too_long', fields[field]);
  }
}

export function readDoseBasis(text: string | undefined): DoseBasis | undefined {
  if (text === undefined) return undefined;
  return text === TOTAL_BASIS_CELL ? { kind: 'total' } : { kind: 'component', substance: text };
}

function parsePoints(text: string): UnsavedPoint[] {
  try {
    return pointsSchema.parse(JSON.parse(text));
  } catch {
    throw new RowError('invalid_points');
  }
}

function parseSideEffects(text: string): string[] {
  const sideEffects = text
    .split(';')
    .map((name) => name.trim())
    .filter(Boolean);
  const isTooLong =
    sideEffects.length > MAX_SIDE_EFFECT_COUNT ||
    sideEffects.some(({ length }) => length > MAX_NAME_LENGTH);
  if (isTooLong) throw new RowError('too_long', text);
  return sideEffects;
}

/** Returns a parser of a row's descriptive fields. Text that fits no field joins the notes. */
export function createDetailsReader() {
  const getSites = memoize(parseSites);
  const getPoints = memoize(parsePoints);
  const getArea = memoize((text): Area | undefined =>
    AREAS.find((area) => area === text.toLowerCase()),
  );
  const getRoute = memoize((text) => ROUTES.find((route) => ROUTE_PATTERNS[route].test(text)));

  return function readDetails(fields: RowFields) {
    let notes = fields.notes ?? '';
    function appendNote(label: string, text: string): void {
      if (!notes.includes(text)) notes = `${notes}\n${label}: ${text}`.trim();
    }

    const statedArea = fields.area ? getArea(fields.area) : undefined;
    const siteText = fields.site ?? (statedArea ? undefined : fields.area);
    const sites = siteText && !fields.points ? getSites(siteText) : undefined;
    const route = fields.route ? getRoute(fields.route) : undefined;
    if (siteText && sites?.isComplete === false) appendNote('Site', siteText);
    if (fields.area && fields.site && !statedArea) appendNote('Area', fields.area);
    if (fields.route && !route) appendNote('Route', fields.route);
    if (notes.length > MAX_NOTES_LENGTH) throw new RowError('too_long', notes);

    const points = fields.points ? getPoints(fields.points) : (sites?.points ?? []);
    if (points.length > MAX_POINTS_PER_SESSION) throw new RowError('too_long', siteText);
    const sideEffects = fields.sideEffects ? parseSideEffects(fields.sideEffects) : undefined;
    return { area: statedArea ?? sites?.area, points, route, sideEffects, notes };
  };
}
