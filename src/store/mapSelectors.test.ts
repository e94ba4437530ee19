import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { findOverTreatment } from '@/domain/map/overTreatment';
import { getPointLabel } from '@/domain/map/sites';
import type { Session } from '@/domain/records/session';
import type { SitePoint } from '@/domain/records/sitePoint';
import { NOW } from '@tests/support/records';
import {
  buildPastSession,
  buildPoint,
  LEFT_CHEEK,
  LEFT_THIGH,
  RIGHT_CHEEK,
  RIGHT_THIGH,
} from '@tests/support/sitePointFixtures';

import {
  selectLeastRecentSite,
  selectPatternSession,
  selectRecoveringPoints,
  selectTreatedPoints,
  type SiteContext,
} from './mapSelectors';
import { RecordTable } from './RecordTable';

const { muscleRelaxant, microneedling, peptide, peel } = BUILTIN_TYPES;
const PEPTIDE_CONTEXT = { treatmentTypeId: peptide.id, occurredAt: NOW };

function createSessionTable(...sessions: Session[]) {
  return RecordTable.create(sessions, (session) => session.occurredAt);
}

describe('over-treatment', () => {
  function buildToxinSession(ageDays: number, point: Partial<SitePoint> = {}) {
    return buildPastSession(ageDays, [point], { treatmentTypeId: muscleRelaxant.id });
  }

  function findWarning(
    sessions: Session[],
    point: Partial<SitePoint> = {},
    context: Partial<SiteContext> = {},
  ) {
    const tables = {
      sessions: createSessionTable(...sessions),
      treatmentTypes: RecordTable.create(Object.values(BUILTIN_TYPES), (type) => type.id),
    };
    const recoveringPoints = selectRecoveringPoints(tables, {
      treatmentTypeId: muscleRelaxant.id,
      occurredAt: NOW,
      ...context,
    });
    return findOverTreatment([buildPoint(point)], recoveringPoints);
  }

  test.each([
    [0.55, 0.5, true],
    [0.45, 0.5, true],
    [0.5, 0.55, true],
    [0.53, 0.54, true],
    [0.5501, 0.5, false],
    [0.5, 0.5501, false],
    [0.54, 0.54, false],
  ])('a point at %d, %d beside one at 0.5, 0.5 warns: %s', (x, y, isWarningExpected) => {
    const warning = findWarning([buildToxinSession(3, { x: 0.5, y: 0.5 })], { x, y });
    expect(warning !== undefined).toBe(isWarningExpected);
  });

  test.each([
    [0, true],
    [13, true],
    [14, false],
  ])(
    'with a 14-day interval, a point that is %d days old warns: %s',
    (ageDays, isWarningExpected) => {
      expect(findWarning([buildToxinSession(ageDays)]) !== undefined).toBe(isWarningExpected);
    },
  );

  test('a point in another view does not warn', () => {
    expect(findWarning([buildToxinSession(3, { view: 'body_front' })])).toBeUndefined();
  });

  test('the points of the edited session do not warn', () => {
    expect(findWarning([buildToxinSession(0)], {}, { sessionId: 'session-0' })).toBeUndefined();
  });

  test('the earlier treatment’s interval applies when it is longer', () => {
    const session = buildPastSession(27, [{}], { treatmentTypeId: microneedling.id });
    expect(findWarning([session])?.earlierPoint.intervalDays).toBe(28);
  });

  test('the new treatment’s interval applies when it is longer', () => {
    const warning = findWarning([buildToxinSession(27)], {}, { treatmentTypeId: microneedling.id });
    expect(warning?.earlierPoint.intervalDays).toBe(28);
  });

  test('two treatments without an interval do not warn', () => {
    const session = buildPastSession(0, [{}], { treatmentTypeId: peel.id });
    expect(findWarning([session], {}, { treatmentTypeId: peel.id })).toBeUndefined();
  });

  test('a backdated session measures age from its own date', () => {
    const { occurredAt } = buildToxinSession(97);
    expect(findWarning([buildToxinSession(100)], {}, { occurredAt })?.earlierPoint.ageDays).toBe(3);
  });

  test('a backdated session is not warned about a later one', () => {
    const { occurredAt } = buildToxinSession(2);
    expect(findWarning([buildToxinSession(1)], {}, { occurredAt })).toBeUndefined();
  });

  test('the warning names the newest overlapping point', () => {
    expect(findWarning([buildToxinSession(9), buildToxinSession(3)])?.earlierPoint.ageDays).toBe(3);
  });

  test('a point anywhere in a marked zone warns', () => {
    const session = buildToxinSession(3, { ...LEFT_CHEEK, coversZone: true });
    expect(findWarning([session], { x: 0.43, y: 0.52 })).toBeDefined();
  });

  test('a zone mark does not warn about the other side', () => {
    const session = buildToxinSession(3, LEFT_CHEEK);
    expect(findWarning([session], { ...RIGHT_CHEEK, coversZone: true })).toBeUndefined();
  });
});

describe('selectTreatedPoints', () => {
  test.each([30, 90, 365] as const)(
    'the %d-day window includes its last day only',
    (windowDays) => {
      const sessions = createSessionTable(
        buildPastSession(windowDays, [{}]),
        buildPastSession(windowDays + 1, [{}]),
      );
      expect(selectTreatedPoints(sessions, { windowDays }, NOW)).toMatchObject([
        { ageDays: windowDays },
      ]);
    },
  );

  test('the treatment filter excludes other treatments', () => {
    const sessions = createSessionTable(buildPastSession(1, [{}]));
    expect(
      selectTreatedPoints(sessions, { windowDays: 30, treatmentTypeId: peel.id }, NOW),
    ).toEqual([]);
  });
});

describe('selectLeastRecentSite', () => {
  function getLeastRecentSite(...sessions: Session[]) {
    const site = selectLeastRecentSite(createSessionTable(...sessions), PEPTIDE_CONTEXT);
    return site && [getPointLabel(site.point), site.ageDays];
  }

  test('a site is as old as its latest use', () => {
    expect(
      getLeastRecentSite(
        buildPastSession(28, [RIGHT_THIGH]),
        buildPastSession(21, [LEFT_THIGH]),
        buildPastSession(7, [RIGHT_THIGH]),
      ),
    ).toEqual(['Left thigh', 21]);
  });

  test('sites of other treatments are not candidates', () => {
    expect(
      getLeastRecentSite(
        buildPastSession(40, [LEFT_CHEEK], { treatmentTypeId: peel.id }),
        buildPastSession(14, [LEFT_THIGH]),
        buildPastSession(7, [RIGHT_THIGH]),
      ),
    ).toEqual(['Left thigh', 14]);
  });

  test('a zone in two views is one site', () => {
    const deltoid = { x: 0.4, y: 0.24 };
    expect(
      getLeastRecentSite(
        buildPastSession(21, [{ ...deltoid, view: 'body_front' }]),
        buildPastSession(14, [LEFT_THIGH]),
        buildPastSession(7, [{ ...deltoid, view: 'body_back' }]),
      ),
    ).toEqual(['Left thigh', 14]);
  });

  test('there is none when the latest session used every site', () => {
    expect(
      getLeastRecentSite(
        buildPastSession(14, [LEFT_THIGH]),
        buildPastSession(7, [LEFT_THIGH, RIGHT_THIGH]),
      ),
    ).toBeUndefined();
  });

  test('a site that was last used over a year before the latest session is out of rotation', () => {
    expect(
      getLeastRecentSite(buildPastSession(400, [LEFT_THIGH]), buildPastSession(7, [RIGHT_THIGH])),
    ).toBeUndefined();
  });
});

describe('selectPatternSession', () => {
  test('skips sessions without points', () => {
    const sessions = createSessionTable(buildPastSession(14, [{}]), buildPastSession(7, []));
    expect(selectPatternSession(sessions, PEPTIDE_CONTEXT)?.id).toBe('session-14');
  });

  test('skips the edited session', () => {
    const sessions = createSessionTable(buildPastSession(14, [{}]), buildPastSession(0, [{}]));
    expect(selectPatternSession(sessions, { ...PEPTIDE_CONTEXT, sessionId: 'session-0' })?.id).toBe(
      'session-14',
    );
  });
});
