import { useMemo } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toLocalDate } from '@/domain/localDate';
import { findZoneMark } from '@/domain/map/pointEdits';
import { getAnchorPosition, getSiteKey, getSiteLabel, type Side } from '@/domain/map/sites';
import { isPairedZone, ZONE_SHAPES, type ZoneShape } from '@/domain/map/zones';
import type { SitePosition, SiteView } from '@/domain/records/sitePoint';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectLatestPointsBySite, type SiteContext } from '@/store/mapSelectors';
import type { SiteDraft } from '@/store/siteDraftStore';
import { describeAgeAtSession } from '@/strings/siteDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/tokens';

interface ZoneListSheetProps {
  view: SiteView;
  draft: SiteDraft;
  context: SiteContext;
  onSelect: (position: SitePosition) => void;
  onClose: () => void;
}

/** Adds points by name, so that pick mode needs neither sight nor a precise tap. */
export function ZoneListSheet({ view, draft, context, onSelect, onClose }: ZoneListSheetProps) {
  const styles = useStyles();
  const sessions = useRecords((tables) => tables.sessions);
  const latestPoints = useMemo(
    () => selectLatestPointsBySite(sessions, context),
    [sessions, context],
  );
  const isToday = toLocalDate(context.occurredAt) === useToday();
  const { isZoneMode, points } = draft;

  function renderSite(shape: ZoneShape, side: Side) {
    const site = { zoneId: shape.zoneId, side };
    const position = getAnchorPosition(view, shape, side);
    const latestPoint = latestPoints.get(getSiteKey(site));
    const caption = latestPoint && `Used ${describeAgeAtSession(latestPoint.ageDays, isToday)}`;
    const isMarked = isZoneMode && findZoneMark(points, position) !== undefined;
    return (
      <PressableScale
        key={side}
        role={isZoneMode ? 'checkbox' : 'button'}
        aria-checked={isZoneMode ? isMarked : undefined}
        aria-label={caption ? `${getSiteLabel(site)}, ${caption}` : getSiteLabel(site)}
        onPress={() => {
          // A new point needs the dose prompt behind this sheet. Several zones can be marked in a row.
          if (!isZoneMode) onClose();
          onSelect(position);
        }}
        style={[styles.site, isMarked && styles.markedSite]}
      >
        <Text variant="label" align="center" color={isMarked ? 'onAccentContainer' : 'text'}>
          {getSiteLabel(site)}
        </Text>
        {caption && (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        )}
      </PressableScale>
    );
  }

  return (
    <Sheet
      visible
      title={isZoneMode ? 'Mark zones' : 'Add a point'}
      onClose={onClose}
      footer={isZoneMode && <Button label="Back to the map" onPress={onClose} />}
    >
      <View style={styles.zones}>
        {ZONE_SHAPES[view].map((shape) => {
          const sides: Side[] = isPairedZone(shape.zoneId) ? ['left', 'right'] : ['centre'];
          return (
            <View key={shape.zoneId} style={styles.zone}>
              {sides.map((side) => renderSite(shape, side))}
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  zones: { gap: SPACING.sm },
  zone: { flexDirection: 'row', gap: SPACING.sm },
  site: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceVariant,
  },
  markedSite: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
}));
