import type { SiteView } from '../records/sitePoint';

/** A zone that appears in several views, such as the deltoid, is one zone. */
export const ZONE_NAMES = {
  scalp: 'scalp',
  forehead: 'forehead',
  glabella: 'glabella',
  brow: 'brow',
  temple: 'temple',
  crowsFeet: 'crow’s feet',
  underEye: 'under-eye',
  nose: 'nose',
  cheek: 'cheek',
  nasolabialFold: 'nasolabial fold',
  lips: 'lips',
  marionetteLine: 'marionette line',
  chin: 'chin',
  jawline: 'jawline',
  masseter: 'masseter',
  ear: 'ear',
  face: 'face',
  neck: 'neck',
  chest: 'chest',
  upperAbdomen: 'upper abdomen',
  lowerAbdomen: 'lower abdomen',
  flank: 'flank',
  upperBack: 'upper back',
  lowerBack: 'lower back',
  glute: 'glute',
  ventrogluteal: 'ventrogluteal',
  thigh: 'thigh',
  thighBack: 'thigh (back)',
  lowerLeg: 'lower leg',
  deltoid: 'deltoid',
  upperArm: 'upper arm',
  upperArmBack: 'upper arm (back)',
  forearm: 'forearm',
  hand: 'hand',
} as const;
export type ZoneId = keyof typeof ZONE_NAMES;

const UNPAIRED_ZONES: readonly ZoneId[] = ['scalp', 'glabella', 'nose', 'lips', 'chin', 'face'];

/** False for a zone on the midline that has no left and right. */
export function isPairedZone(zoneId: ZoneId): boolean {
  return !UNPAIRED_ZONES.includes(zoneId);
}

export interface Vertex {
  x: number;
  y: number;
}

/** The right half of a zone, in canvas units. The left half is its mirror image. */
export interface ZoneShape {
  zoneId: ZoneId;
  /** Where a point goes when the zone is chosen by name. */
  anchor: Vertex;
  /** Extends slightly beyond the figure's outline, so that a tap on the outline counts. */
  polygon: readonly Vertex[];
  /** The polygon's vertical extent, which rules out most shapes without a polygon test. */
  top: number;
  bottom: number;
}

function parseVertex(text: string): Vertex {
  const [x = NaN, y = NaN] = text.split(',').map(Number);
  return { x, y };
}

/** `polygon` has the syntax of an SVG `points` attribute. */
function createShape(zoneId: ZoneId, anchor: string, polygon: string): ZoneShape {
  const vertices = polygon.split(' ').map(parseVertex);
  const yValues = vertices.map(({ y }) => y);
  return {
    zoneId,
    anchor: parseVertex(anchor),
    polygon: vertices,
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

const BODY_NECK = '200,58 210,56 215,56 216,66 224,71 216,77 200,79';
const BODY_UPPER_ARM = '232,113 254,110 257,130 262,147 239,153 234,134';
const BODY_FLANK = '221,132 232,132 234,134 233,153 235,172 237,178 221,178 219,166 218,150';
const BODY_DELTOID = createShape(
  'deltoid',
  '240,96',
  '230,73 244,78 252,92 254,110 232,113 229,95',
);
const BODY_EXTREMITIES = [
  createShape('forearm', '255,175', '239,153 262,147 268,168 274,201 257,205 242,170'),
  createShape('hand', '268,217', '257,205 274,201 285,219 279,240 265,238'),
  createShape('lowerLeg', '216,320', '202,284 232,284 234,313 223,367 230,395 203,396 201,316'),
];

/** The shapes of one view share their edges and do not overlap. The order is the display order. */
// prettier-ignore
export const ZONE_SHAPES: Record<SiteView, readonly ZoneShape[]> = {
  face: [
    createShape('forehead', '236,102', '200,64 226,65 252,72 271,86 279,128 250,126 222,132 200,130'),
    createShape('glabella', '200,150', '200,130 222,132 222,168 200,168'),
    createShape('brow', '256,138', '222,132 250,126 279,128 283,158 272,178 250,180 222,176 222,168'),
    createShape('temple', '286,140', '271,86 280,99 286,116 294,146 296,160 283,158 279,128'),
    createShape('crowsFeet', '286,182', '283,158 296,160 299,172 297,200 276,200 272,178'),
    createShape('underEye', '246,198', '222,176 250,180 272,178 276,200 256,209 234,205 220,194'),
    createShape('nose', '200,208', '200,168 222,168 222,176 220,194 224,218 225,236 214,243 200,245'),
    createShape('cheek', '258,226', '220,194 234,205 256,209 276,200 297,200 295,222 280,238 263,264 251,268 250,256 238,230 224,218'),
    createShape('nasolabialFold', '237,245', '224,218 238,230 250,256 251,268 239,268 232,250 225,236'),
    createShape('lips', '200,269', '200,245 214,243 225,236 232,250 239,268 224,284 200,290'),
    createShape('marionetteLine', '239,283', '239,268 251,268 248,288 236,298 224,284'),
    createShape('chin', '200,307', '200,290 224,284 236,298 230,314 216,320 200,323'),
    createShape('jawline', '257,281', '263,264 283,262 275,277 261,288 246,303 230,314 236,298 248,288 251,268'),
    createShape('masseter', '280,249', '295,222 293,240 283,262 263,264 280,238'),
    createShape('neck', '228,350', '200,323 216,320 230,314 246,303 261,288 263,335 276,357 250,378 200,386'),
    createShape('chest', '270,389', '200,386 250,378 276,357 330,376 380,400 200,400'),
    createShape('ear', '307,188', '299,172 308,154 322,162 320,195 308,220 295,222 297,200'),
    createShape('scalp', '200,40', '200,11 250,18 293,49 313,100 313,140 308,154 299,172 296,160 294,146 286,116 280,99 271,86 252,72 226,65 200,64'),
  ],
  body_front: [
    createShape('upperAbdomen', '211,151', '200,132 221,132 218,150 219,166 200,166'),
    createShape('lowerAbdomen', '211,179', '200,166 219,166 221,178 223,186 204,208 200,210'),
    createShape('flank', '224,162', BODY_FLANK),
    createShape('thigh', '221,240', '200,210 204,208 223,186 226,198 242,204 243,216 240,246 233,276 232,284 202,284'),
    createShape('upperArm', '244,130', BODY_UPPER_ARM),
    BODY_DELTOID,
    createShape('ventrogluteal', '230,190', '221,178 237,178 242,196 242,204 226,198 223,186'),
    createShape('chest', '215,101', '200,79 216,77 224,71 230,73 229,95 232,113 234,134 232,132 200,132'),
    ...BODY_EXTREMITIES,
    createShape('neck', '206,69', BODY_NECK),
    createShape('face', '200,38', '200,17 211,18 223,32 219,48 215,56 210,56 200,58'),
    createShape('scalp', '200,12', '200,2 216,7 224,22 223,32 211,18 200,17'),
  ],
  body_back: [
    createShape('glute', '217,197', '200,178 221,178 226,196 242,202 243,216 222,221 200,216'),
    createShape('ventrogluteal', '230,189', '221,178 237,178 242,196 242,202 226,196'),
    createShape('flank', '224,162', BODY_FLANK),
    createShape('upperArmBack', '244,130', BODY_UPPER_ARM),
    BODY_DELTOID,
    createShape('upperBack', '216,102', '200,79 216,77 224,71 230,73 229,95 232,113 234,134 232,132 200,132'),
    createShape('lowerBack', '210,156', '200,132 221,132 218,150 219,166 221,178 200,178'),
    createShape('thighBack', '220,248', '200,216 222,221 243,216 240,246 233,276 232,284 202,284'),
    ...BODY_EXTREMITIES,
    createShape('neck', '206,69', BODY_NECK),
    createShape('scalp', '200,30', '200,2 216,7 224,22 223,32 219,48 215,56 210,56 200,58'),
  ],
};
