import { createStore } from 'zustand/vanilla';

import { findNearestPosition } from '@/domain/map/hitTest';
import {
  addMirrorPoints,
  createPoint,
  findMirrorPoint,
  findZoneMark,
  listDraggablePoints,
  movePoint,
  setPointDoses,
} from '@/domain/map/pointEdits';
import { isOnFigure } from '@/domain/map/sites';
import {
  MAX_POINTS_PER_SESSION,
  type SitePoint,
  type SitePosition,
} from '@/domain/records/sitePoint';

/** The unsaved state of pick mode. */
export interface SiteDraft {
  points: SitePoint[];
  /** Earlier values of `points`, oldest first. */
  history: SitePoint[][];
  /** The point in the dose prompt, and the mirror point that was linked to it on selection. */
  selectedIds: string[];
  /** New points get a mirror image, and edits apply to both. */
  isMirrored: boolean;
  /** A tap marks a whole zone instead of dropping a point. */
  isZoneMode: boolean;
  /** New points take this dose without a prompt. */
  fixedDose: number | undefined;
  /** The text typed into the prompt. All changes to it form one undo step. */
  doseInputStatus: 'untouched' | 'valid' | 'invalid';
}

export type DraftEditResult =
  'changed' | 'selected' | 'outside_figure' | 'limit_reached' | 'invalid_dose';

function createSelection(selectedIds: string[] = []) {
  return { selectedIds, doseInputStatus: 'untouched' as const };
}

/** `point`, followed by its mirror image if mirroring is on and both have the same dose. */
function getLinkedPoints({ points, isMirrored }: SiteDraft, point: SitePoint): SitePoint[] {
  const mirrorPoint = isMirrored ? findMirrorPoint(points, point) : undefined;
  return mirrorPoint && mirrorPoint.dose === point.dose ? [point, mirrorPoint] : [point];
}

export type SiteDraftStore = ReturnType<typeof createSiteDraftStore>;

/** Actions read the newest state, so taps that arrive faster than React renders are not lost. */
export function createSiteDraftStore(
  initialDraft: Pick<SiteDraft, 'points' | 'isZoneMode'>,
  createId: () => string,
) {
  const store = createStore<SiteDraft>(() => ({
    ...initialDraft,
    history: [],
    ...createSelection(),
    isMirrored: false,
    fixedDose: undefined,
  }));
  const { getState, setState } = store;
  let draftBeforeTap: SiteDraft | undefined;

  function commitPoints(points: SitePoint[], selectedIds?: string[]): DraftEditResult {
    if (points.length > MAX_POINTS_PER_SESSION) return 'limit_reached';
    const history = [...getState().history, getState().points];
    setState({ points, history, ...createSelection(selectedIds) });
    return 'changed';
  }

  function selectPoint(pointId: string | undefined): void {
    const draft = getState();
    const point = draft.points.find(({ id }) => id === pointId);
    const selectedIds = point ? getLinkedPoints(draft, point).map(({ id }) => id) : [];
    setState(createSelection(selectedIds));
  }

  function deletePoints(deletedPoints: readonly SitePoint[]): DraftEditResult {
    return commitPoints(getState().points.filter((point) => !deletedPoints.includes(point)));
  }

  /** In zone mode, marks the zone at `position` or removes its mark. */
  function addPoint(position: SitePosition): DraftEditResult {
    const draft = getState();
    const { points, isMirrored, isZoneMode, fixedDose } = draft;
    const zoneMark = isZoneMode ? findZoneMark(points, position) : undefined;
    if (zoneMark) return deletePoints(getLinkedPoints(draft, zoneMark));

    const isPrompted = !isZoneMode && fixedDose === undefined;
    const previousDose = points.findLast((point) => !point.coversZone)?.dose;
    const fields = isZoneMode ? { coversZone: true } : { dose: fixedDose ?? previousDose };
    const point = createPoint(createId(), position, fields);
    const nextPoints = addMirrorPoints([...points, point], isMirrored ? [point] : [], createId);
    const addedIds = nextPoints.slice(points.length).map(({ id }) => id);
    return commitPoints(nextPoints, isPrompted ? addedIds : []);
  }

  /** Selects the point within `selectionRadius` of `position`, or else adds one there. */
  function applyTap(position: SitePosition, selectionRadius: number): DraftEditResult {
    const draft = getState();
    draftBeforeTap = draft;
    if (draft.doseInputStatus === 'invalid') return 'invalid_dose';
    const candidates = draft.isZoneMode ? [] : listDraggablePoints(draft.points, position.view);
    const point = findNearestPosition(candidates, position, selectionRadius);
    if (point) {
      selectPoint(point.id);
      return 'selected';
    }
    return isOnFigure(position) ? addPoint(position) : 'outside_figure';
  }

  /** A double tap only zooms, so it reverts the effect of its first tap. */
  function revertTap(): void {
    if (draftBeforeTap) setState(draftBeforeTap);
    draftBeforeTap = undefined;
  }

  function dropPoint(pointId: string, position: SitePosition): DraftEditResult {
    const draft = getState();
    const point = draft.points.find(({ id }) => id === pointId);
    if (draft.doseInputStatus === 'invalid') return 'invalid_dose';
    if (!point || !isOnFigure(position)) return 'outside_figure';
    const [, mirrorPoint] = getLinkedPoints(draft, point);
    return commitPoints(movePoint(draft.points, point, position, mirrorPoint), draft.selectedIds);
  }

  /** Invalid text clears the dose, so that no stale number is saved instead. */
  function setSelectedDose(dose: number | undefined | 'invalid'): void {
    const { points, history, selectedIds, doseInputStatus } = getState();
    setState({
      points: setPointDoses(points, selectedIds, dose === 'invalid' ? undefined : dose),
      history: doseInputStatus === 'untouched' ? [...history, points] : history,
      doseInputStatus: dose === 'invalid' ? 'invalid' : 'valid',
    });
  }

  /** A blank `label` restores the default. */
  function setPointLabel(pointId: string, label: string): void {
    const { points, history } = getState();
    setState({
      points: points.map((point) =>
        point.id === pointId ? { ...point, label: label.trim() || undefined } : point,
      ),
      history: [...history, points],
    });
  }

  function undoEdit(): void {
    const { history } = getState();
    const points = history.at(-1);
    if (!points) return;
    setState({ points, history: history.slice(0, -1), ...createSelection() });
  }

  return {
    store,
    addPoint,
    applyTap,
    revertTap,
    dropPoint,
    selectPoint,
    deletePoints,
    setSelectedDose,
    setPointLabel,
    undoEdit,
    addPattern: (pattern: readonly SitePoint[]) =>
      commitPoints([
        ...getState().points,
        ...pattern.map((point) => ({ ...point, id: createId() })),
      ]),
    mirrorAllPoints: () =>
      commitPoints(addMirrorPoints(getState().points, getState().points, createId)),
    setFixedDose: (fixedDose: number | undefined) => setState({ fixedDose, ...createSelection() }),
    setMirrored: (isMirrored: boolean) => setState({ isMirrored, ...createSelection() }),
    setZoneMode: (isZoneMode: boolean) => setState({ isZoneMode, ...createSelection() }),
  };
}
