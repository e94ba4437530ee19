import { Fragment } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';
import { groupByKey } from '@/domain/groupByKey';
import { getOverviewFrame, listUsedViews, toViewBox } from '@/domain/map/framing';
import { getPointLabel } from '@/domain/map/sites';
import type { Session } from '@/domain/records/session';
import type { SitePoint, SiteView } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { SITE_VIEW_LABELS } from '@/strings/labels';
import { describePoints } from '@/strings/siteDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { DiagramFigure } from './DiagramFigure';
import { SessionPointsLayer } from './SessionPointsLayer';
import { SideLabels } from './SideLabels';

const DIAGRAM_HEIGHT = 300;
/** The drawing is wider than its square frame, so that shoulders and hands are not cut off. */
const DIAGRAM_ASPECT_RATIO = 1.6;

function SessionDiagram({ view, points }: { view: SiteView; points: readonly SitePoint[] }) {
  const styles = useStyles();
  const frame = getOverviewFrame(view, points);
  const width = frame.width * DIAGRAM_ASPECT_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label={`${SITE_VIEW_LABELS[view]} map of this session`}
      style={styles.diagram}
    >
      <View aria-hidden>
        <Svg
          width={DIAGRAM_HEIGHT * DIAGRAM_ASPECT_RATIO}
          height={DIAGRAM_HEIGHT}
          viewBox={toViewBox({ ...frame, x: 0.5 - width / 2, width })}
        >
          <DiagramFigure view={view} />
          <SessionPointsLayer
            view={view}
            points={points}
            pixelsPerCanvas={DIAGRAM_HEIGHT / frame.height}
          />
        </Svg>
      </View>
      <SideLabels />
    </View>
  );
}

/** A card with a session's points on each view that has some, and the dose of each site. */
export function SessionSiteMap({ session: { points, doseUnit } }: { session: Session }) {
  const styles = useStyles();
  const formatter = useFormatter();
  if (points.length === 0) return null;
  return (
    <Card padded={false}>
      <View style={styles.content}>
        {listUsedViews(points).map((view) => (
          <Fragment key={view}>
            <SessionDiagram view={view} points={points.filter((point) => point.view === view)} />
            <Divider />
          </Fragment>
        ))}
        <View style={styles.sites}>
          {[...groupByKey(points, getPointLabel)].map(([label, sitePoints]) => (
            <View key={label} accessible style={styles.site}>
              <Text variant="rowTitle">{label}</Text>
              <Text variant="caption" tabular>
                {describePoints(sitePoints, doseUnit, formatter)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { overflow: 'hidden', borderRadius: RADIUS.card - 1 },
  diagram: { alignItems: 'center', backgroundColor: colors.surfaceVariant },
  sites: { gap: SPACING.sm, padding: SPACING.lg },
  site: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
