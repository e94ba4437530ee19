import { buildScheduleItem } from '@tests/support/routineFixtures';

import { DAY_MS, HOUR_MS, MINUTE_MS, toLocalDate } from '../localDate';
import type { ScheduleItem } from '../records/scheduleItem';
import { planNotifications, type NotificationPlanInput } from './planNotifications';

const NOW = Date.parse('2027-01-11T00:00:00Z');
const HORIZON_AT = Date.parse('2027-02-10T09:00:00Z');

function createItem(stepId: string, dayIndex: number, hour: number, routineId = 'routine') {
  const dueAt = NOW + dayIndex * DAY_MS + hour * HOUR_MS;
  const date = toLocalDate(dueAt, 0);
  return buildScheduleItem({ id: `${stepId}:${dayIndex}`, routineId, stepId, date, dueAt });
}

/** 30 days of `stepCount` daily steps at 01:00, 02:00 and so on. */
function createDailyItems(stepCount: number): ScheduleItem[] {
  return Array.from({ length: 30 * stepCount }, (_, index) =>
    createItem(`step${index % stepCount}`, Math.floor(index / stepCount), (index % stepCount) + 1),
  );
}

function createPlan(input: Partial<NotificationPlanInput>) {
  return planNotifications({
    items: [],
    reorderNotices: [],
    now: NOW,
    horizonAt: HORIZON_AT,
    ...input,
  });
}

const getPlannedIds = (input: Partial<NotificationPlanInput>) =>
  createPlan(input).map(({ id }) => id);

it('plans nothing without items', () => {
  expect(createPlan({})).toEqual([]);
});

it('omits an item that is due at or before now', () => {
  expect(createPlan({ items: [createItem('a', -1, 8), createItem('a', 0, 0)] })).toEqual([]);
});

it('gives the steps of one routine at one time a single notification', () => {
  const [notification] = createPlan({ items: [createItem('a', 0, 8), createItem('b', 0, 8)] });
  expect(notification).toEqual({
    id: 'a:0',
    dueAt: Date.parse('2027-01-11T08:00:00Z'),
    title: 'Routine reminder',
    body: '2 steps are due.',
    target: { kind: 'scheduleItems', itemIds: ['a:0', 'b:0'] },
  });
});

it('keeps two routines at one time separate', () => {
  const items = [createItem('a', 0, 8), createItem('b', 0, 8, 'otherRoutine')];
  expect(getPlannedIds({ items })).toEqual(['a:0', 'b:0', 'queueEnd']);
});

it('moves a snoozed item to the end of its snooze', () => {
  const items = [{ ...createItem('a', -1, 23), snoozedUntil: NOW + 30 * MINUTE_MS }];
  expect(createPlan({ items })[0]?.dueAt).toBe(Date.parse('2027-01-11T00:30:00Z'));
});

it('names the vial in a reorder notice only when given its name', () => {
  const reorderNotices = [
    { vialId: 'v1', dueAt: NOW + MINUTE_MS },
    { vialId: 'v2', dueAt: NOW + MINUTE_MS, vialName: 'Tirzepatide' },
  ];
  expect(createPlan({ reorderNotices }).map(({ body }) => body)).toEqual([
    'One of your supplies is running low.',
    'Tirzepatide is running low.',
  ]);
});

describe('with more reminders than the limit', () => {
  it('keeps a 90-day step among 64 notifications beside 12 daily steps', () => {
    const ids = getPlannedIds({ items: [...createDailyItems(12), createItem('toxin', 90, 10)] });
    expect(ids).toHaveLength(64);
    expect(ids).toContain('toxin:90');
  });

  it('asks to open the app at the time of the first omitted reminder', () => {
    expect(createPlan({ items: createDailyItems(12) }).slice(-2)).toMatchObject([
      { id: 'step2:5', dueAt: Date.parse('2027-01-16T03:00:00Z') },
      { id: 'queueEnd', dueAt: Date.parse('2027-01-16T04:00:00Z') },
    ]);
  });

  it('prefers a snooze and a reorder notice to sooner occurrences', () => {
    const snoozedItem = { ...createItem('snoozed', -1, 23), snoozedUntil: NOW + 20 * HOUR_MS };
    const ids = getPlannedIds({
      items: [snoozedItem, ...createDailyItems(12)],
      reorderNotices: [{ vialId: 'v1', dueAt: NOW + 21 * HOUR_MS }],
      maxCount: 4,
    });
    expect(ids).toEqual(['step0:0', 'queueEnd', 'snoozed:-1', 'reorder:v1']);
  });
});

it('asks to open the app at the horizon when every reminder fits', () => {
  expect(createPlan({ items: createDailyItems(1) }).at(-1)).toMatchObject({
    id: 'queueEnd',
    dueAt: HORIZON_AT,
  });
});

it('does not ask to open the app when the only reminder is beyond the horizon', () => {
  expect(getPlannedIds({ items: [createItem('toxin', 90, 10)] })).toEqual(['toxin:90']);
});
