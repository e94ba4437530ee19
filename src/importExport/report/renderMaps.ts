import { DIAGRAMS, type DiagramColor } from '@/domain/map/diagrams';
import { getOverviewFrame, listUsedViews, toViewBox } from '@/domain/map/framing';
import { createCirclesPath, createZonesPath } from '@/domain/map/markerPaths';
import type { SitePoint, SiteView } from '@/domain/records/sitePoint';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { SITE_VIEW_LABELS } from '@/strings/labels';
import { describePoints } from '@/strings/siteDescriptions';
import { LIGHT_COLORS } from '@/theme/colors';

import { html, type Html } from './html';

const PAINTS: Record<DiagramColor, string> = {
  skin: LIGHT_COLORS.diagramFill,
  shade: LIGHT_COLORS.diagramShade,
  outline: LIGHT_COLORS.diagramLine,
  detail: LIGHT_COLORS.diagramDetail,
};
/** In canvas units. */
const DOT_RADII: Record<SiteView, number> = { face: 3.6, body_front: 2.4, body_back: 2.4 };

function getPaint(color: DiagramColor | undefined): string {
  return color ? PAINTS[color] : 'none';
}

// prettier-ignore
function renderMap(view: SiteView, points: readonly SitePoint[], formatter: Formatter): Html {
  const { paths, strokeWidth, silhouette } = DIAGRAMS[view];
  const zones = createZonesPath(points.filter((point) => point.coversZone));
  const dots = createCirclesPath(points.filter((point) => !point.coversZone), DOT_RADII[view]);
  const figure = paths.map(({ d, fill, stroke, strokeScale = 1 }) =>
    html`<path d="${d}" fill="${getPaint(fill)}" stroke="${getPaint(stroke)}" stroke-width="${strokeWidth * strokeScale}"/>`);
  return html`<figure>
    <div class="sides overline"><span>Patient’s left</span><span>Right</span></div>
    <svg viewBox="${toViewBox(getOverviewFrame(view, points))}" stroke-linecap="round" stroke-linejoin="round">
      <clipPath id="${view}"><path d="${silhouette}"/></clipPath>
      ${figure}
      <path d="${zones}" clip-path="url(#${view})" fill="${LIGHT_COLORS.accent}" fill-opacity="0.16"/>
      <path d="${dots}" fill="${LIGHT_COLORS.accent}"/>
    </svg>
    <figcaption>${joinCaption(SITE_VIEW_LABELS[view], describePoints(points.map(({ dose, ...point }) => point), 'none', formatter))}</figcaption>
  </figure>`;
}

/** One map for each view that has points. */
// prettier-ignore
export function renderMaps(points: readonly SitePoint[], formatter: Formatter): Html | false {
  const maps = listUsedViews(points).map((view) =>
    renderMap(view, points.filter((point) => point.view === view), formatter));
  return maps.length > 0 && html`<section>
    <h2>Treated sites</h2>
    <p class="secondary">Mirror views: the patient’s left is on the left of the page. A shaded zone was treated as a whole.</p>
    ${maps}
  </section>`;
}
