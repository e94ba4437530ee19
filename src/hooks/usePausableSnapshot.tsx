import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';

type Listener = () => void;

function createUpdateQueue() {
  const pendingListeners = new Set<Listener>();
  let isPaused = false;
  return {
    notify(listener: Listener): void {
      if (isPaused) pendingListeners.add(listener);
      else listener();
    },
    pause(): void {
      isPaused = true;
    },
    resume(): void {
      isPaused = false;
      for (const listener of pendingListeners) listener();
      pendingListeners.clear();
    },
  };
}

const UpdateQueueContext = createContext(createUpdateQueue());

/** While `isPaused`, a change of the records or the time does not render `children` again. */
export function PausableUpdates({
  isPaused,
  children,
}: {
  isPaused: boolean;
  children: ReactNode;
}) {
  const [queue] = useState(createUpdateQueue);
  // A layout effect, so that no frame shows the values from before the pause.
  useLayoutEffect(() => (isPaused ? queue.pause() : queue.resume()), [queue, isPaused]);
  return <UpdateQueueContext value={queue}>{children}</UpdateQueueContext>;
}

/** `useSyncExternalStore` that obeys `PausableUpdates`. A render always reads the current value. */
export function usePausableSnapshot<Snapshot>(
  subscribe: (listener: Listener) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  const queue = use(UpdateQueueContext);
  const subscribeThroughQueue = useCallback(
    (listener: Listener) => subscribe(() => queue.notify(listener)),
    [subscribe, queue],
  );
  return useSyncExternalStore(subscribeThroughQueue, getSnapshot);
}
