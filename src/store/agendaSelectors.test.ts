import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { MINUTE_MS, toTimestamp } from '@/domain/localDate';
import type { RoutineStep } from '@/domain/records/routine';
import { createReminderContext } from '@tests/support/createReminderContext';
import { buildSession, NOW } from '@tests/support/records';
import { buildRoutine, buildStep } from '@tests/support/routineFixtures';

import {
  getBatchEntries,
  selectDayAgenda,
  selectDayProgress,
  selectMissedChecklists,
  selectUpcomingChecklists,
  type Checklist,
} from './agendaSelectors';
import { logItems, skipItems } from './scheduleItemActions';

const TODAY = '2027-01-11';
const INJECTION = buildStep({ id: 'injection', treatmentTypeId: BUILTIN_TYPES.peptide.id });

function createContext(steps: RoutineStep[], startDate = TODAY) {
  return createReminderContext({ routines: [buildRoutine({ steps, startDate })] });
}

const getItemIds = (checklists: Checklist[]) =>
  checklists.map(({ entries }) => entries.map(({ item }) => item.id));

describe('selectDayAgenda', () => {
  it.each([
    ['07:00', 'due'],
    ['08:59', 'due'],
    ['09:00', 'overdue'],
  ])('gives an 08:00 item at %s the status %s', async (time, expectedStatus) => {
    const { store } = await createContext([buildStep()]);
    const { checklists } = selectDayAgenda(store.getState(), TODAY, toTimestamp(TODAY, time));
    expect(checklists[0]?.entries[0].status).toBe(expectedStatus);
  });

  it('orders steps at one time as their routine does', async () => {
    const { store } = await createContext([buildStep({ id: 'z' }), buildStep({ id: 'a' })]);
    expect(getItemIds(selectDayAgenda(store.getState(), TODAY, NOW).checklists)).toEqual([
      ['z:2027-01-11', 'a:2027-01-11'],
    ]);
  });

  it('moves the next injection from its checklist to the highlight', async () => {
    const { store } = await createContext([buildStep(), INJECTION]);
    const { highlight, checklists } = selectDayAgenda(store.getState(), TODAY, NOW);
    expect(highlight?.item.id).toBe('injection:2027-01-11');
    expect(getItemIds(checklists)).toEqual([['step-1:2027-01-11']]);
  });

  it('lists yesterday’s overdue step in a checklist of its own', async () => {
    const { store } = await createContext([buildStep({ timeOfDay: '21:00' })], '2027-01-10');
    expect(getItemIds(selectDayAgenda(store.getState(), TODAY, NOW).checklists)).toEqual([
      ['step-1:2027-01-11'],
      ['step-1:2027-01-10'],
    ]);
  });

  it.each([
    ['00:30', 'injection:2027-01-10'],
    ['20:50', 'injection:2027-01-11'],
  ])('at %s highlights the nearest 21:00 injection, %s', async (time, expectedId) => {
    const { store } = await createContext([{ ...INJECTION, timeOfDay: '21:00' }], '2027-01-10');
    const { highlight } = selectDayAgenda(store.getState(), TODAY, toTimestamp(TODAY, time));
    expect(highlight?.item.id).toBe(expectedId);
  });

  it('keeps a finished checklist for one minute', async () => {
    const context = await createContext([buildStep()]);
    await logItems(context, ['step-1:2027-01-11']);
    const tables = context.store.getState();
    expect(selectDayAgenda(tables, TODAY, NOW).checklists).toHaveLength(1);
    expect(selectDayAgenda(tables, TODAY, NOW + MINUTE_MS).checklists).toHaveLength(0);
  });

  it('keeps a session on the day that its own UTC offset gives', async () => {
    const session = buildSession({
      occurredAt: Date.parse('2027-01-10T12:00:00Z'),
      utcOffsetMinutes: 13 * 60,
    });
    const { store } = await createReminderContext({ sessions: [session] });
    expect(selectDayAgenda(store.getState(), TODAY, NOW).sessions).toHaveLength(1);
  });
});

it('lists the missed items of the last 7 days, newest first', async () => {
  const { store } = await createContext([buildStep()], '2026-12-20');
  const dates = selectMissedChecklists(store.getState(), NOW).map(({ date }) => date);
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([7, '2027-01-10', '2027-01-04']);
});

it('keeps the row of a missed item for one minute after it is checked', async () => {
  const context = await createContext([buildStep()], '2027-01-10');
  await logItems(context, ['step-1:2027-01-10']);
  const tables = context.store.getState();
  expect(selectMissedChecklists(tables, NOW)[0]?.entries[0].status).toBe('logged');
  expect(selectMissedChecklists(tables, NOW + MINUTE_MS)).toEqual([]);
});

it('lists the next day of a routine that is not skipped', async () => {
  const context = await createContext([buildStep()]);
  await skipItems(context, ['step-1:2027-01-12']);
  expect(getItemIds(selectUpcomingChecklists(context.store.getState(), NOW))).toEqual([
    ['step-1:2027-01-13'],
  ]);
});

it('leaves skipped items out of a day’s progress', async () => {
  const context = await createContext(['a', 'b', 'c'].map((id) => buildStep({ id })));
  await logItems(context, ['a:2027-01-11']);
  await skipItems(context, ['b:2027-01-11']);
  expect(selectDayProgress(context.store.getState(), TODAY)).toEqual({
    itemCount: 2,
    loggedCount: 1,
    sessionCount: 1,
  });
});

it('leaves a routine’s evening step out of its morning batch', async () => {
  const { store } = await createContext([
    buildStep({ id: 'morning' }),
    buildStep({ id: 'evening', timeOfDay: '20:00' }),
  ]);
  const entries = selectDayAgenda(store.getState(), TODAY, NOW).checklists.flatMap((checklist) =>
    getBatchEntries(checklist, NOW),
  );
  expect(entries.map(({ item }) => item.stepId)).toEqual(['morning']);
});
