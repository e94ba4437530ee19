import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` just after the screen's first frame. Later updates reach them at once. */
export function BelowFold({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
