import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import { createFakeServices } from '@dev/fakes/createFakeServices';

import { useCountdown } from './useCountdown';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startThreeSecondCountdown() {
  const services = createFakeServices();
  const onFinish = jest.fn();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { result } = renderHook(() => useCountdown(onFinish), { wrapper });
  act(() => result.current.startCountdown(3));
  return { services, onFinish, result };
}

function advanceSeconds(secondCount: number) {
  for (let second = 0; second < secondCount; second += 1) {
    act(() => void jest.advanceTimersByTime(1000));
  }
}

test.each([
  [2, 0],
  [3, 1],
  [9, 1],
])('after %d seconds, onFinish has been called %d times', (secondCount, expectedCallCount) => {
  const { onFinish } = startThreeSecondCountdown();

  advanceSeconds(secondCount);

  expect(onFinish).toHaveBeenCalledTimes(expectedCallCount);
});

test('cancelCountdown prevents onFinish', () => {
  const { onFinish, result } = startThreeSecondCountdown();

  act(() => result.current.cancelCountdown());
  advanceSeconds(3);

  expect(onFinish).not.toHaveBeenCalled();
});

test('moving to the background prevents onFinish', () => {
  const { onFinish, services } = startThreeSecondCountdown();

  act(() => services.appLifecycle.setState('background'));
  advanceSeconds(3);

  expect(onFinish).not.toHaveBeenCalled();
});
