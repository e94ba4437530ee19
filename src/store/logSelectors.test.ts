import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { DAY_MS, toTimestamp } from '@/domain/localDate';
import type { Dataset } from '@/domain/records/collections';
import { createTestContext } from '@tests/support/createTestContext';
import { buildSession, buildVial, NOW } from '@tests/support/records';
import { buildRoutine, buildScheduleItem, buildStep } from '@tests/support/routineFixtures';
import { buildPoint, LEFT_THIGH, RIGHT_THIGH } from '@tests/support/sitePointFixtures';

import { selectLogPage, selectProductNames, type LogFilter } from './logSelectors';

async function loadTables(records: Partial<Dataset>) {
  return (await createTestContext(records)).store.getState();
}

async function findIds(records: Partial<Dataset>, filter: LogFilter = {}) {
  return selectLogPage(await loadTables(records), filter, NOW, 100).entries.map(({ id }) => id);
}

const missedItem = buildScheduleItem({ date: '2027-01-08', title: 'Retinol' });

describe('order', () => {
  test('sessions and missed items are merged, newest first', async () => {
    const sessions = [
      buildSession({ id: 'before', occurredAt: toTimestamp('2027-01-08', '07:00') }),
      buildSession({ id: 'after', occurredAt: toTimestamp('2027-01-08', '09:00') }),
    ];

    expect(await findIds({ sessions, scheduleItems: [missedItem] })).toEqual([
      'after',
      'step-1:2027-01-08',
      'before',
    ]);
  });

  test('a session stays on the day of its own UTC offset', async () => {
    const sessions = [
      buildSession({
        id: 'tokyo',
        occurredAt: Date.parse('2027-01-08T23:00Z'),
        utcOffsetMinutes: 540,
      }),
      buildSession({
        id: 'honolulu',
        occurredAt: Date.parse('2027-01-09T08:00Z'),
        utcOffsetMinutes: -600,
      }),
    ];

    const { entries } = selectLogPage(await loadTables({ sessions }), {}, NOW, 100);

    expect(entries).toMatchObject([
      { id: 'tokyo', date: '2027-01-09' },
      { id: 'honolulu', date: '2027-01-08' },
    ]);
  });

  test('due, skipped and logged items are not listed as missed', async () => {
    const loggedItem = buildScheduleItem({ date: '2027-01-07' });
    const scheduleItems = [buildScheduleItem(), { ...missedItem, skipped: true }, loggedItem];
    const sessions = [buildSession({ scheduleItemId: loggedItem.id })];

    expect(await findIds({ scheduleItems, sessions })).toEqual(['session-1']);
  });
});

test('a search matches the name of a site', async () => {
  const sessions = [LEFT_THIGH, RIGHT_THIGH].map((position, index) =>
    buildSession({ id: `session-${index}`, points: [buildPoint(position)] }),
  );

  expect(await findIds({ sessions }, { query: 'right thigh' })).toEqual(['session-1']);
});

describe('paging', () => {
  const sessions = [1, 2, 4, 5].map((age) =>
    buildSession({ id: `age-${age}`, occurredAt: NOW - age * DAY_MS }),
  );

  test.each([
    [2, ['age-1', 'age-2'], true],
    [3, ['age-1', 'age-2', 'step-1:2027-01-08'], true],
    [5, ['age-1', 'age-2', 'step-1:2027-01-08', 'age-4', 'age-5'], false],
  ])('a limit of %d returns the newest entries', async (limit, expectedIds, hasMore) => {
    const tables = await loadTables({ sessions, scheduleItems: [missedItem] });

    expect(selectLogPage(tables, {}, NOW, limit)).toMatchObject({
      entries: expectedIds.map((id) => ({ id })),
      hasMore,
    });
  });

  test('a search finds a session older than the first page', async () => {
    const oldSession = buildSession({ id: 'old', occurredAt: NOW - 900 * DAY_MS, notes: 'Bruise' });
    const tables = await loadTables({ sessions: [...sessions, oldSession] });

    expect(selectLogPage(tables, { query: 'bruise' }, NOW, 2).entries).toMatchObject([
      { id: 'old' },
    ]);
  });
});

describe('filters', () => {
  const vial = buildVial({ batch: 'T2611' });
  const spareVial = buildVial({ id: 'vial-2' });
  const records = {
    vials: [vial, spareVial],
    products: [{ id: 'product-1', name: 'Night cream', category: 'Cream' }],
    routines: [buildRoutine({ steps: [buildStep({ vialId: 'vial-2' })] })],
    scheduleItems: [missedItem],
    sessions: [
      buildSession({ id: 'first-vial', vialId: vial.id, dose: 1, occurredAt: NOW - 1 }, vial),
      buildSession(
        { id: 'spare-vial', vialId: spareVial.id, dose: 1, occurredAt: NOW - 2 },
        spareVial,
      ),
      buildSession({
        id: 'cream',
        occurredAt: NOW - 3,
        treatmentTypeId: BUILTIN_TYPES.peel.id,
        area: 'neck',
        productId: 'product-1',
        productName: 'Crème',
        clinic: "St John's",
        notes: 'Slight redness (2 h)',
        sideEffects: ['Itching'],
      }),
    ],
  };

  test.each<[LogFilter, string[]]>([
    [{ treatmentTypeId: BUILTIN_TYPES.peel.id }, ['cream']],
    [{ area: 'face' }, ['step-1:2027-01-08']],
    [{ vialId: 'vial-2' }, ['spare-vial', 'step-1:2027-01-08']],
    [{ productName: 'BPC-157', area: 'body' }, ['first-vial', 'spare-vial']],
    [{ productName: 'Night cream' }, ['cream']],
    [{ area: 'neck', query: 'bpc' }, []],
    [{ query: ' t2611 ' }, ['first-vial']],
    [{ query: 'CREME' }, ['cream']],
    [{ query: 'john’s' }, ['cream']],
    [{ query: 'redness peel' }, ['cream']],
    [{ query: 'itching' }, ['cream']],
    [{ query: '(2' }, ['cream']],
    [{ query: 'missed' }, ['step-1:2027-01-08']],
  ])('%j matches %j', async (filter, expectedIds) => {
    expect(await findIds(records, filter)).toEqual(expectedIds);
  });

  test('product names include one that only a session still carries', async () => {
    expect(selectProductNames(await loadTables(records))).toEqual([
      'BPC-157',
      'Crème',
      'Night cream',
    ]);
  });
});
