import { mirrorPosition, roundCoordinate } from '@/domain/map/sites';
import type { SitePoint, SitePosition, SiteView } from '@/domain/records/sitePoint';
import type { TreatmentCategory } from '@/domain/records/treatmentType';

interface SamplePointOptions {
  category: TreatmentCategory;
  /** The session's position among those of its treatment. Injection sites rotate with it. */
  sessionIndex: number;
  createId: () => string;
  /** Returns a number from 0 up to, but not including, 1. */
  getRandom: () => number;
}

type Template = Omit<SitePoint, 'id'>;

/** A point on the right side and its mirror image. */
function createPair(view: SiteView, x: number, y: number, fields?: Partial<Template>): Template[] {
  const position = { view, x, y };
  return [mirrorPosition(position), position].map((side) => ({ ...side, ...fields }));
}

/** Muscle relaxant doses are in units and total 34. Filler and booster doses are in mL and total 1. */
const PATTERNS: Partial<Record<TreatmentCategory, Template[]>> = {
  injectable: [
    { view: 'face', x: 0.5, y: 0.25, dose: 2 },
    ...createPair('face', 0.57, 0.255, { dose: 2 }),
    ...createPair('face', 0.64, 0.27, { dose: 2 }),
    { view: 'face', x: 0.5, y: 0.385, dose: 4 },
    ...createPair('face', 0.538, 0.35, { dose: 4 }),
    ...createPair('face', 0.717, 0.42, { dose: 2 }),
    ...createPair('face', 0.719, 0.455, { dose: 2 }),
    ...createPair('face', 0.714, 0.49, { dose: 2 }),
  ],
  filler: [
    ...createPair('face', 0.535, 0.652, { dose: 0.3 }),
    ...createPair('face', 0.535, 0.692, { dose: 0.2 }),
  ],
  booster: [
    ...createPair('face', 0.675, 0.525, { dose: 0.2 }),
    ...createPair('face', 0.635, 0.55, { dose: 0.2 }),
    ...createPair('face', 0.66, 0.585, { dose: 0.1 }),
  ],
  microneedling: createPair('face', 0.645, 0.565, { coversZone: true }),
};

const ABDOMEN_SITES = [
  ...createPair('body_front', 0.5275, 0.3775),
  ...createPair('body_front', 0.5275, 0.4475),
];
const THIGH_SITES = createPair('body_front', 0.5525, 0.6);

const ROTATIONS: Partial<Record<TreatmentCategory, SitePosition[]>> = {
  peptide: ABDOMEN_SITES,
  glp1: [...THIGH_SITES, ...createPair('body_front', 0.61, 0.325)],
  trt: [...createPair('body_back', 0.5425, 0.4925), ...createPair('body_back', 0.6, 0.24)],
};
const MAX_JITTER = 0.012;

/** Face treatments get a fixed pattern, injections one rotating site, and other categories none. */
export function createSamplePoints(options: SamplePointOptions): SitePoint[] {
  const { category, sessionIndex, createId, getRandom } = options;
  const pattern = PATTERNS[category];
  if (pattern) return pattern.map((template) => ({ ...template, id: createId() }));

  const sites = ROTATIONS[category] ?? [];
  const site = sites[sessionIndex % sites.length];
  if (!site) return [];
  const addJitter = (coordinate: number) =>
    roundCoordinate(coordinate + (getRandom() * 2 - 1) * MAX_JITTER);
  return [{ id: createId(), view: site.view, x: addJitter(site.x), y: addJitter(site.y) }];
}
