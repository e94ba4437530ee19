import { useMemo } from 'react';

import { MiniMap } from '@/components/siteMap/MiniMap';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { convertPointDoses } from '@/domain/map/pointDoses';
import { lacksMirrorPoint } from '@/domain/map/pointEdits';
import type { DoseUnit } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { SitePoint } from '@/domain/records/sitePoint';
import { getSessionDate } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectLeastRecentSite, type SiteContext } from '@/store/mapSelectors';
import type { DraftEditResult, SiteDraft, SiteDraftStore } from '@/store/siteDraftStore';
import { joinCaption } from '@/strings/createFormatter';
import { describeLeastRecentSite, describePoints } from '@/strings/siteDescriptions';

interface PickerHintProps {
  draft: SiteDraft;
  actions: SiteDraftStore;
  doseUnit: DoseUnit;
  context: SiteContext;
  patternSession: Session | undefined;
  onRepeat: (pattern: SitePoint[]) => void;
  onEdit: (result: DraftEditResult) => void;
}

/** The shortcuts and instructions that replace the prompt while no point is selected. */
export function PickerHint({
  draft,
  actions,
  doseUnit,
  context,
  patternSession,
  onRepeat,
  onEdit,
}: PickerHintProps) {
  const formatter = useFormatter();
  const today = useToday();
  const sessions = useRecords((tables) => tables.sessions);
  const leastRecentSite = useMemo(
    () => selectLeastRecentSite(sessions, context),
    [sessions, context],
  );
  const { points, isMirrored, isZoneMode, fixedDose } = draft;
  const unmirroredCount = isMirrored
    ? points.filter((point) => lacksMirrorPoint(points, point)).length
    : 0;

  function renderRepeatRow(session: Session) {
    const pattern = convertPointDoses(session.points, session.doseUnit, doseUnit);
    const date = getSessionDate(session);
    return (
      <ListRow
        flush
        leading={<MiniMap points={pattern} size={40} />}
        title="Repeat last session"
        caption={joinCaption(
          formatter.formatDay(date, today),
          session.productName ?? session.substance,
          describePoints(pattern, doseUnit, formatter),
        )}
        onPress={() => onRepeat(pattern)}
      />
    );
  }

  function getInstruction(): string {
    if (points.length === 0 && leastRecentSite) return describeLeastRecentSite(leastRecentSite);
    if (isZoneMode) return 'Tap a zone to mark it, and again to clear it.';
    return points.length === 0
      ? 'Tap the map to add a point. Pinch to zoom.'
      : 'Tap a point to change it, or drag it.';
  }

  return (
    <>
      {points.length === 0 && patternSession && renderRepeatRow(patternSession)}
      {unmirroredCount > 0 && (
        <Button
          variant="text"
          label={`Mirror ${formatter.formatCount(unmirroredCount, 'point')} to the other side`}
          onPress={() => onEdit(actions.mirrorAllPoints())}
        />
      )}
      {fixedDose !== undefined && !isZoneMode ? (
        <ListRow
          flush
          title={`${formatter.formatDose(fixedDose, doseUnit)} per point`}
          action={
            <Button
              variant="text"
              label="Ask each time"
              onPress={() => actions.setFixedDose(undefined)}
            />
          }
        />
      ) : (
        <Text variant="caption" align="center">
          {getInstruction()}
        </Text>
      )}
    </>
  );
}
