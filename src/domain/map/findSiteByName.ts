import { SITE_VIEWS, type SitePoint } from '../records/sitePoint';

import { CANVAS_SIZE } from './diagrams';
import { getAnchorPosition, type Side } from './sites';
import { isPairedZone, ZONE_SHAPES, type ZoneId } from './zones';

const ABDOMEN = /\b(abdomen|abdominal|abs?|stomach|belly|tummy|[lr][ul]q)\b/;
const NAVEL_Y = 166 / CANVAS_SIZE;

/** The first match wins, so a specific name precedes the general name that it contains. */
const ZONE_PATTERNS: readonly (readonly [ZoneId, RegExp])[] = [
  ['forehead', /\b(forehead|frontalis)\b/],
  ['glabella', /\b(glabellar?|frown lines?|11s|elevens)\b/],
  ['brow', /\b(eye)?brows?\b/],
  ['temple', /\btemples?\b/],
  ['crowsFeet', /\bcrows? f(ee|oo)t\b/],
  ['underEye', /\b(under ?eyes?|tear troughs?)\b/],
  ['nasolabialFold', /\b(nasolabials?|smile lines?)\b/],
  ['nose', /\b(nose|bunny lines?)\b/],
  ['ventrogluteal', /\b(ventro ?glute(al|s)?|vg|hips?)\b/],
  ['glute', /\b(glute(al|s|us)?|dorsogluteal|buttocks?|butt|bum)\b/],
  ['cheek', /\bcheek(bone)?s?\b/],
  ['lips', /\blips?\b/],
  ['marionetteLine', /\bmarionettes?\b/],
  ['chin', /\bchin\b/],
  ['masseter', /\bmasseters?\b/],
  ['jawline', /\bjaw(line)?\b/],
  ['ear', /\bear(lobe)?s?\b/],
  ['neck', /\bneck\b/],
  ['scalp', /\bscalp\b/],
  ['chest', /\b(chest|pecs?|d[eé]collet(age|e|é))/],
  ['flank', /\b(flanks?|love handles?)\b/],
  ['thighBack', /\bhamstrings?\b|\bback\b.*\bthighs?\b|\bthighs?\b.*\bback\b/],
  ['thigh', /\b(thighs?|quads?|quadriceps|vastus lateralis)\b/],
  ['lowerLeg', /\b(lower legs?|calf|calves|shins?)\b/],
  ['deltoid', /\b(delt(oid)?s?|shoulders?)\b/],
  ['forearm', /\b(forearms?|lower arms?)\b/],
  ['upperArmBack', /\btriceps?\b|\bback\b.*\barms?\b|\barms?\b.*\bback\b/],
  ['upperArm', /\b(arms?|biceps?)\b/],
  ['hand', /\bhands?\b/],
  ['lowerBack', /\blower back\b/],
  ['upperBack', /\bupper back\b/],
];

/** Paired zones whose name without a side means their middle. */
const CENTRED_ZONES: readonly ZoneId[] = ['forehead', 'neck', 'chest', 'upperBack', 'lowerBack'];

type NamedSite = Pick<SitePoint, 'view' | 'x' | 'y' | 'label'>;

function findSide(words: string): Side | undefined {
  const isLeft = /\b(left|lt?|l[ul]q)\b/.test(words);
  const isRight = /\b(right|rt?|r[ul]q)\b/.test(words);
  if (isLeft && isRight) return undefined;
  if (isLeft) return 'left';
  if (isRight) return 'right';
  return /\b(centre|center|mid|middle)\b/.test(words) ? 'centre' : undefined;
}

function findAnchor(zoneId: ZoneId, side: Side): NamedSite | undefined {
  for (const view of SITE_VIEWS) {
    const shape = ZONE_SHAPES[view].find((candidate) => candidate.zoneId === zoneId);
    if (shape) return getAnchorPosition(view, shape, side);
  }
  return undefined;
}

function findAbdomenSite(words: string, side: Side): NamedSite | undefined {
  if (/\b(upper|top|[lr]uq)\b/.test(words)) return findAnchor('upperAbdomen', side);
  const anchor = findAnchor('lowerAbdomen', side);
  if (!anchor || /\b(lower|bottom|[lr]lq)\b/.test(words)) return anchor;
  // The text names no quadrant, so the label must not name one either.
  const label = { left: 'Left abdomen', centre: 'Abdomen', right: 'Right abdomen' }[side];
  return { ...anchor, y: NAVEL_Y, label };
}

/**
 * The position of a site in free text, such as "Stomach - Upper Left" or "R thigh". Returns
 * undefined when the text names no zone, or omits a side that would have to be guessed.
 */
export function findSiteByName(text: string): NamedSite | undefined {
  const words = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s\-_.,/()]+/g, ' ');
  const side = findSide(words);
  if (ABDOMEN.test(words)) return side && findAbdomenSite(words, side);

  const zoneId = ZONE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  if (!zoneId) return undefined;
  if (!isPairedZone(zoneId)) return findAnchor(zoneId, 'centre');
  if (side === 'left' || side === 'right') return findAnchor(zoneId, side);
  return CENTRED_ZONES.includes(zoneId) ? findAnchor(zoneId, 'centre') : undefined;
}
