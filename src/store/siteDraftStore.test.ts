import type { SitePoint } from '@/domain/records/sitePoint';
import {
  buildPoint,
  LEFT_CHEEK,
  RIGHT_CHEEK,
  RIGHT_FOREHEAD,
} from '@tests/support/sitePointFixtures';

import { createSiteDraftStore } from './siteDraftStore';

const RADIUS = 0.03;

function createDraft(points: SitePoint[] = []) {
  let idCount = 0;
  const draft = createSiteDraftStore({ points, isZoneMode: false }, () => `id-${++idCount}`);
  return { ...draft, getPoints: () => draft.store.getState().points };
}

function createMirroredPair() {
  const draft = createDraft();
  draft.setMirrored(true);
  draft.applyTap(RIGHT_FOREHEAD, RADIUS);
  return draft;
}

describe('a tap', () => {
  test('drops a point rounded to four decimal places', () => {
    const draft = createDraft();
    draft.applyTap({ view: 'face', x: 0.612345, y: 0.25 }, RADIUS);
    expect(draft.getPoints()).toEqual([{ id: 'id-1', view: 'face', x: 0.6123, y: 0.25 }]);
  });

  test('beside the figure drops nothing', () => {
    const draft = createDraft();
    expect(draft.applyTap({ view: 'face', x: 0.05, y: 0.5 }, RADIUS)).toBe('outside_figure');
    expect(draft.getPoints()).toEqual([]);
  });

  test('on a point selects it', () => {
    const draft = createDraft([buildPoint()]);
    draft.applyTap({ ...RIGHT_FOREHEAD, x: 0.61 }, RADIUS);
    expect(draft.store.getState()).toMatchObject({
      points: [buildPoint()],
      selectedIds: ['point'],
    });
  });

  test('offers the previous dose', () => {
    const draft = createDraft([buildPoint({ dose: 4 })]);
    draft.applyTap(LEFT_CHEEK, RADIUS);
    expect(draft.getPoints()[1]?.dose).toBe(4);
  });

  test('with a fixed dose does not prompt', () => {
    const draft = createDraft();
    draft.setFixedDose(2);
    draft.applyTap(LEFT_CHEEK, RADIUS);
    expect(draft.store.getState()).toMatchObject({ points: [{ dose: 2 }], selectedIds: [] });
  });

  test('is reverted without leaving an undo step', () => {
    const draft = createDraft();
    draft.applyTap(LEFT_CHEEK, RADIUS);
    draft.revertTap();
    expect(draft.store.getState()).toMatchObject({ points: [], history: [] });
  });

  test('is refused at 300 points', () => {
    const draft = createDraft(Array.from({ length: 300 }, () => buildPoint()));
    expect(draft.applyTap(LEFT_CHEEK, RADIUS)).toBe('limit_reached');
    expect(draft.getPoints()).toHaveLength(300);
  });
});

describe('mirroring', () => {
  test('adds a point on the other side', () => {
    expect(createMirroredPair().getPoints()).toMatchObject([
      { x: 0.6, y: 0.25 },
      { x: 0.4, y: 0.25 },
    ]);
  });

  test('does not double a point on the midline', () => {
    const draft = createDraft();
    draft.setMirrored(true);
    draft.applyTap({ view: 'face', x: 0.51, y: 0.25 }, RADIUS);
    expect(draft.getPoints()).toHaveLength(1);
  });

  test('gives both points the dose', () => {
    const draft = createMirroredPair();
    draft.setSelectedDose(2);
    expect(draft.getPoints()).toMatchObject([{ dose: 2 }, { dose: 2 }]);
  });

  test('leaves a mirror point with a different dose unchanged', () => {
    const draft = createDraft([
      buildPoint({ dose: 2 }),
      buildPoint({ id: 'left', x: 0.4, dose: 3 }),
    ]);
    draft.setMirrored(true);
    draft.selectPoint('point');
    draft.setSelectedDose(4);
    expect(draft.getPoints()).toMatchObject([{ dose: 4 }, { dose: 3 }]);
  });

  test('does not link a point whose dose passes its mirror point’s dose during typing', () => {
    const draft = createDraft([
      buildPoint({ dose: 3 }),
      buildPoint({ id: 'left', x: 0.4, dose: 2 }),
    ]);
    draft.setMirrored(true);
    draft.selectPoint('point');
    draft.setSelectedDose(2);
    draft.setSelectedDose(2.5);
    expect(draft.getPoints()).toMatchObject([{ dose: 2.5 }, { dose: 2 }]);
  });

  test('moves both points', () => {
    const draft = createMirroredPair();
    draft.dropPoint('id-1', RIGHT_CHEEK);
    expect(draft.getPoints()).toMatchObject([RIGHT_CHEEK, LEFT_CHEEK]);
  });

  test('of all points adds only the missing ones', () => {
    const draft = createDraft([
      buildPoint(),
      buildPoint({ id: 'left', x: 0.4 }),
      buildPoint({ id: 'cheek', ...LEFT_CHEEK, dose: 1 }),
    ]);
    draft.mirrorAllPoints();
    expect(draft.getPoints().slice(3)).toEqual([{ id: 'id-1', ...RIGHT_CHEEK, dose: 1 }]);
  });
});

describe('zone mode', () => {
  test('marks the zone at its anchor', () => {
    const draft = createDraft();
    draft.setZoneMode(true);
    draft.applyTap({ view: 'face', x: 0.43, y: 0.52 }, RADIUS);
    expect(draft.getPoints()).toMatchObject([{ x: 0.355, y: 0.565, coversZone: true }]);
  });

  test('removes the mark on a second tap in the zone', () => {
    const draft = createDraft();
    draft.setZoneMode(true);
    draft.applyTap({ view: 'face', x: 0.43, y: 0.52 }, RADIUS);
    draft.applyTap(LEFT_CHEEK, RADIUS);
    expect(draft.getPoints()).toEqual([]);
  });
});

test('a point that is dragged off the figure stays in place', () => {
  const draft = createDraft([buildPoint()]);
  draft.dropPoint('point', { view: 'face', x: 1.2, y: 0.5 });
  expect(draft.getPoints()).toEqual([buildPoint()]);
});

test('undo restores a deleted point', () => {
  const draft = createDraft([buildPoint({ dose: 2 })]);
  draft.deletePoints(draft.getPoints());
  draft.undoEdit();
  expect(draft.getPoints()).toEqual([buildPoint({ dose: 2 })]);
});

test('typing a dose is one undo step', () => {
  const draft = createDraft([buildPoint({ dose: 4 })]);
  draft.selectPoint('point');
  draft.setSelectedDose(2);
  draft.setSelectedDose(2.5);
  draft.undoEdit();
  expect(draft.getPoints()).toEqual([buildPoint({ dose: 4 })]);
});

test('a repeated pattern gets new point IDs', () => {
  const draft = createDraft();
  draft.addPattern([buildPoint({ dose: 2 })]);
  expect(draft.getPoints()).toEqual([buildPoint({ id: 'id-1', dose: 2 })]);
});

test('an invalid dose clears the earlier dose', () => {
  const draft = createDraft([buildPoint({ dose: 4 })]);
  draft.selectPoint('point');
  draft.setSelectedDose('invalid');
  expect(draft.getPoints()).toEqual([buildPoint()]);
});

test('a tap does not leave an invalid dose behind', () => {
  const draft = createDraft([buildPoint()]);
  draft.selectPoint('point');
  draft.setSelectedDose('invalid');
  expect(draft.applyTap(LEFT_CHEEK, RADIUS)).toBe('invalid_dose');
});

test('a blank label restores the default label', () => {
  const draft = createDraft([buildPoint({ label: 'Old scar' })]);
  draft.setPointLabel('point', ' ');
  expect(draft.getPoints()).toEqual([buildPoint()]);
});
