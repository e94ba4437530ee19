import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/components/ui/useTabBarInset';
import { clamp } from '@/domain/zoomTransform';

const MIN_HEIGHT = 270;
const MAX_HEIGHT = 520;

/**
 * The screen's height less `reservedHeight` for its other content. It does not depend on that
 * content's layout, so the figure never moves under the finger when a prompt or warning appears.
 */
export function useCanvasHeight(reservedHeight: number): number {
  const usableHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - useBottomInset();
  return Math.round(clamp(usableHeight - reservedHeight, MIN_HEIGHT, MAX_HEIGHT));
}
