import { createDeviceIdleScheduler } from './createDeviceIdleScheduler';

beforeEach(() => {
  // React Native defines these at startup, and the Jest preset does not.
  globalThis.requestIdleCallback = (callback) => Number(setTimeout(callback, 1));
  globalThis.cancelIdleCallback = (handle) => clearTimeout(handle);
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('runs a task when the runtime is idle', () => {
  const task = jest.fn();
  createDeviceIdleScheduler().scheduleTask(task);

  jest.runAllTimers();

  expect(task).toHaveBeenCalledTimes(1);
});

test('does not run a cancelled task', () => {
  const task = jest.fn();
  const cancelTask = createDeviceIdleScheduler().scheduleTask(task);

  cancelTask();
  jest.runAllTimers();

  expect(task).not.toHaveBeenCalled();
});
