import { CommonActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { OverTreatmentBanner } from '@/components/siteMap/OverTreatmentBanner';
import { useOverTreatment } from '@/components/siteMap/useOverTreatment';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToast } from '@/components/ui/useToast';
import { MAX_POINTS_PER_SESSION, type SitePoint, type SiteView } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routeParams';
import type { SitePickerResult } from '@/navigation/routes/mapRoutes';
import { selectPatternSession } from '@/store/mapSelectors';
import { createSiteDraftStore, type DraftEditResult } from '@/store/siteDraftStore';
import { describePoints } from '@/strings/siteDescriptions';

import { PickerCanvas } from './PickerCanvas';
import { PickerControls } from './PickerControls';
import { PickerFooter } from './PickerFooter';
import { PickerHint } from './PickerHint';
import { PointListSheet } from './PointListSheet';
import { PointPrompt } from './PointPrompt';
import { ZoneListSheet } from './ZoneListSheet';

/** Below this window height, pick mode shortens its controls and its warning. */
const COMPACT_HEIGHT = 760;

/** Plays the warning haptic each time `warningCount` rises. */
function useWarningHaptic(warningCount: number): void {
  const previousCount = useRef(warningCount);
  useEffect(() => {
    if (warningCount > previousCount.current) playHaptic('warning');
    previousCount.current = warningCount;
  }, [warningCount]);
}

export function SitePickerScreen({ navigation, route }: ScreenProps<'SitePicker'>) {
  const { points: initialPoints, doseUnit, area, context, formRouteKey } = route.params;
  const { idGenerator } = useServices();
  const formatter = useFormatter();
  const showToast = useToast();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const category = useRecords(
    (tables) => tables.treatmentTypes.getById(context.treatmentTypeId)?.category,
  );
  const patternSession = useRecords((tables) => selectPatternSession(tables.sessions, context));

  const [actions] = useState(() => {
    const isZoneMode = initialPoints[0]
      ? Boolean(initialPoints[0].coversZone)
      : category === 'microneedling';
    return createSiteDraftStore({ points: initialPoints, isZoneMode }, () =>
      idGenerator.createId(),
    );
  });
  const draft = useStore(actions.store);
  const [view, setView] = useState<SiteView>(() => {
    if (initialPoints[0]) return initialPoints[0].view;
    if (area === 'face' || area === 'neck') return 'face';
    return patternSession?.points[0]?.view === 'body_back' ? 'body_back' : 'body_front';
  });
  const [openSheet, setOpenSheet] = useState<'zones' | 'points'>();

  const { recoveringPoints, overTreatment } = useOverTreatment(draft.points, context);
  useWarningHaptic(overTreatment?.points.length ?? 0);
  const leaveScreen = useDiscardGuard(draft.history.length > 0);

  const findPoint = (pointId: string) => draft.points.find(({ id }) => id === pointId);
  const [selectedPoint, mirrorPoint] = draft.selectedIds.map(findPoint);
  const closeSheet = () => setOpenSheet(undefined);

  function reportEdit(result: DraftEditResult) {
    if (result === 'limit_reached') {
      showToast({ message: `A session holds up to ${MAX_POINTS_PER_SESSION} points.` });
    } else if (result === 'invalid_dose') {
      // The prompt shows its error once its field has lost focus.
      Keyboard.dismiss();
      playHaptic('warning');
    } else if (result !== 'outside_figure') {
      playHaptic('selection');
    }
  }

  function repeatPattern(pattern: SitePoint[]) {
    reportEdit(actions.addPattern(pattern));
    setView(pattern[0]?.view ?? view);
  }

  function finishPicking() {
    if (draft.doseInputStatus === 'invalid') return reportEdit('invalid_dose');
    // An unchanged draft must not mark the form as edited.
    if (draft.history.length > 0) {
      const result: SitePickerResult = { pickedPoints: draft.points };
      navigation.dispatch({ ...CommonActions.setParams(result), source: formRouteKey });
    }
    leaveScreen();
  }

  return (
    <Screen
      title="Sites"
      leading="close"
      headerRight={
        <>
          <IconButton icon="list-outline" label="Zone list" onPress={() => setOpenSheet('zones')} />
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            disabled={draft.history.length === 0}
            onPress={actions.undoEdit}
          />
        </>
      }
      footer={
        <>
          {overTreatment && (
            <OverTreatmentBanner
              overTreatment={overTreatment}
              occurredAt={context.occurredAt}
              isCompact={isCompact}
            />
          )}
          <PickerFooter
            total={describePoints(draft.points, doseUnit, formatter)}
            onTotalPress={() => setOpenSheet('points')}
            onDone={finishPicking}
          >
            {selectedPoint ? (
              <PointPrompt
                key={selectedPoint.id}
                point={selectedPoint}
                mirrorPoint={mirrorPoint}
                doseUnit={doseUnit}
                actions={actions}
              />
            ) : (
              <PickerHint
                draft={draft}
                actions={actions}
                doseUnit={doseUnit}
                context={context}
                patternSession={patternSession}
                onRepeat={repeatPattern}
                onEdit={reportEdit}
              />
            )}
          </PickerFooter>
        </>
      }
    >
      <PickerControls
        view={view}
        onViewChange={setView}
        draft={draft}
        actions={actions}
        isCompact={isCompact}
      />
      <PickerCanvas
        view={view}
        draft={draft}
        actions={actions}
        context={context}
        isCompact={isCompact}
        recoveringPoints={recoveringPoints}
        overTreatment={overTreatment}
        onEdit={reportEdit}
      />
      {openSheet === 'zones' && (
        <ZoneListSheet
          view={view}
          draft={draft}
          context={context}
          onSelect={(position) => reportEdit(actions.addPoint(position))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'points' && (
        <PointListSheet
          points={draft.points}
          doseUnit={doseUnit}
          selectedId={selectedPoint?.id}
          onSelect={(pointId) => {
            actions.selectPoint(pointId);
            setView(findPoint(pointId)?.view ?? view);
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
