import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS } from '@/domain/localDate';
import { EMPTY_DATASET, type Dataset } from '@/domain/records/collections';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildScheduleItem, buildStep } from '@tests/support/routineFixtures';

import { selectInitialInput, selectRecentTreatments } from './sessionPrefill';
import { createTables } from './tables';

const toTables = (records: Partial<Dataset>) => createTables({ ...EMPTY_DATASET, ...records });
const repeat = (records: Partial<Dataset>) =>
  selectInitialInput(toTables(records), { repeatSessionId: 'session-1' }, NOW);
const vial = buildVial();

describe('Log again', () => {
  test('keeps the vial and dose, at the current time', () => {
    const sessions = [buildSession({ dose: 1, occurredAt: NOW - DAY_MS }, vial)];

    expect(repeat({ vials: [vial], sessions })).toMatchObject({
      vialId: 'vial-1',
      dose: 1,
      occurredAt: NOW,
    });
  });

  test('leaves out the notes, points and schedule link', () => {
    const points = [{ id: 'point', view: 'face' as const, x: 0.5, y: 0.5 }];
    const input = repeat({
      sessions: [buildSession({ notes: 'Sore', points, scheduleItemId: 'item' })],
    });

    expect([input?.id, input?.notes, input?.points, input?.scheduleItemId]).toEqual([
      undefined,
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('moves to another vial of the substance when its own is empty', () => {
    const vials = [
      vial,
      buildVial({ id: 'next' }),
      buildVial({ id: 'unrelated', substance: 'TB-500' }),
    ];

    expect(repeat({ vials, sessions: [buildSession({ dose: 5 }, vial)] })?.vialId).toBe('next');
  });
});

test('choosing a treatment type suggests no dose', () => {
  const tables = toTables({ sessions: [buildSession({ dose: 1 })] });

  expect(
    selectInitialInput(tables, { treatmentTypeId: BUILTIN_TYPES.peptide.id }, NOW)?.dose,
  ).toBeUndefined();
});

describe('choosing a treatment type', () => {
  const findVialId = (records: Partial<Dataset>) =>
    selectInitialInput(toTables(records), { treatmentTypeId: BUILTIN_TYPES.peptide.id }, NOW)
      ?.vialId;

  test('suggests the vial last used with it', () => {
    expect(findVialId({ vials: [vial], sessions: [buildSession({ dose: 1 }, vial)] })).toBe(
      'vial-1',
    );
  });

  test('suggests no vial when it is used with several substances', () => {
    const vials = [vial, buildVial({ id: 'other', substance: 'TB-500' })];
    const sessions = vials.map((usedVial) => buildSession({ id: usedVial.id, dose: 1 }, usedVial));

    expect(findVialId({ vials, sessions })).toBeUndefined();
  });
});

test('a clinic step repeats the route, clinic and substance of the last visit', () => {
  const { id: treatmentTypeId } = BUILTIN_TYPES.peptide;
  const details = { route: 'intradermal', clinic: 'Skin clinic', substance: 'GHK-Cu' } as const;
  const tables = toTables({
    routines: [
      buildRoutine({
        steps: [buildStep({ treatmentTypeId, recurrence: 'after_last_session', everyN: 90 })],
      }),
    ],
    scheduleItems: [buildScheduleItem({ date: '2027-01-12' })],
    sessions: [buildSession(details)],
  });

  expect(selectInitialInput(tables, { scheduleItemId: 'step-1:2027-01-12' }, NOW)).toMatchObject(
    details,
  );
});

test('a vial that was never used leaves the treatment type to the user', () => {
  expect(selectInitialInput(toTables({ vials: [vial] }), { vialId: vial.id }, NOW)).toBeUndefined();
});

test('recent treatments list the latest session of each, newest first', () => {
  const sessions = ['Serum', 'Peel', 'Serum'].map((productName, index) =>
    buildSession({ id: `session-${index}`, productName, occurredAt: NOW + index }),
  );

  expect(selectRecentTreatments(toTables({ sessions })).map(({ id }) => id)).toEqual([
    'session-2',
    'session-1',
  ]);
});

test('recent treatments keep a rare treatment among many routine sessions', () => {
  const visit = buildSession({ id: 'visit', treatmentTypeId: BUILTIN_TYPES.filler.id });
  const routineSessions = Array.from({ length: 300 }, (_, index) =>
    buildSession({ id: `daily-${index}`, occurredAt: NOW + 1 + index, scheduleItemId: 'item' }),
  );

  expect(selectRecentTreatments(toTables({ sessions: [visit, ...routineSessions] }))[0]).toBe(
    visit,
  );
});

test('an unused vial takes the treatment type of its step', () => {
  const step = buildStep({ treatmentTypeId: BUILTIN_TYPES.trt.id, vialId: vial.id });
  const tables = toTables({ vials: [vial], routines: [buildRoutine({ steps: [step] })] });

  expect(selectInitialInput(tables, { vialId: vial.id }, NOW)?.treatmentTypeId).toBe(
    BUILTIN_TYPES.trt.id,
  );
});

test.each([
  [[0.05, 0.05], 0.05],
  [[0.05, 0.3], undefined],
  [[0.3], undefined],
])('after the wastes %p, a schedule item starts with the waste %p', (wastesMl, expectedWasteMl) => {
  const step = buildStep({ treatmentTypeId: BUILTIN_TYPES.peptide.id, vialId: vial.id });
  const tables = toTables({
    vials: [vial],
    routines: [buildRoutine({ steps: [step] })],
    scheduleItems: [buildScheduleItem()],
    sessions: wastesMl.map((wasteMl, index) =>
      buildSession({ id: `session-${index}`, dose: 0.25, wasteMl }, vial),
    ),
  });

  expect(selectInitialInput(tables, { scheduleItemId: 'step-1:2027-01-11' }, NOW)?.wasteMl).toBe(
    expectedWasteMl,
  );
});
