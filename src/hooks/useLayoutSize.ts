import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/domain/zoomTransform';

const ZERO_SIZE: Size = { width: 0, height: 0 };

/** Returns a view's size and its `onLayout` handler. A hidden view keeps its last size. */
export function useLayoutSize(initialSize = ZERO_SIZE) {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    if (width === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return [size, handleLayout] as const;
}
