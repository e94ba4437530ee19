import { areNotificationsEqual, type LocalNotification } from './notification';

function buildNotification(overrides: Partial<LocalNotification> = {}): LocalNotification {
  return {
    id: 'a',
    dueAt: 1000,
    title: 'Routine reminder',
    body: '2 steps are due.',
    target: { kind: 'scheduleItems', itemIds: ['a', 'b'] },
    ...overrides,
  };
}

test('notifications with the same time and content are equal', () => {
  expect(areNotificationsEqual(buildNotification(), buildNotification())).toBe(true);
});

test.each<Partial<LocalNotification>>([
  { dueAt: 2000 },
  { title: 'Morning' },
  { body: 'Retinol' },
  { target: { kind: 'scheduleItems', itemIds: ['a', 'c'] } },
  { target: { kind: 'scheduleItems', itemIds: ['a', 'b', 'c'] } },
  { target: { kind: 'today' } },
])('a notification with %j differs', (overrides) => {
  expect(areNotificationsEqual(buildNotification(), buildNotification(overrides))).toBe(false);
});
