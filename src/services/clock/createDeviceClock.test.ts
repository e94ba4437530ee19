import { createDeviceClock } from './createDeviceClock';

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T08:04:45Z') }));
afterEach(() => jest.useRealTimers());

test('notifies at the start of each minute', () => {
  const clock = createDeviceClock();
  const times: string[] = [];
  clock.subscribe(() => times.push(new Date(clock.getNow()).toISOString()));

  jest.advanceTimersByTime(90_000);

  expect(times).toEqual(['2027-01-11T08:05:00.000Z', '2027-01-11T08:06:00.000Z']);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  createDeviceClock().subscribe(listener)();

  jest.advanceTimersByTime(90_000);

  expect(listener).not.toHaveBeenCalled();
});

test('listeners share one timer', () => {
  const clock = createDeviceClock();

  clock.subscribe(jest.fn());
  clock.subscribe(jest.fn());

  expect(jest.getTimerCount()).toBe(1);
});

test('keeps notifying the other listeners after one unsubscribes', () => {
  const clock = createDeviceClock();
  const listener = jest.fn();
  const unsubscribeFirst = clock.subscribe(jest.fn());
  clock.subscribe(listener);

  unsubscribeFirst();
  jest.advanceTimersByTime(15_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies a listener that subscribes after the last one has left', () => {
  const clock = createDeviceClock();
  const listener = jest.fn();
  clock.subscribe(jest.fn())();

  clock.subscribe(listener);
  jest.advanceTimersByTime(15_000);

  expect(listener).toHaveBeenCalledTimes(1);
});
