import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TAB_BAR_HEIGHT } from '@/theme/tokens';

/** The distance from the bottom of the window to the tab bar or a screen's footer button. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.lg);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + SPACING.lg;
}
