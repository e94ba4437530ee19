import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PausableUpdates } from '@/hooks/usePausableSnapshot';

import { HiddenTabErrorBoundary } from './HiddenTabErrorBoundary';

/** The selected tab keeps updating under a pushed screen, because a swipe back shows it. */
export function TabLayout({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return (
    <View style={styles.tab}>
      <HiddenTabErrorBoundary isSelected={isSelected}>
        <PausableUpdates isPaused={!isSelected}>{children}</PausableUpdates>
      </HiddenTabErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  // The navigator switches `pointerEvents`. A browser would restyle every view that inherits it.
  tab: { flex: 1, pointerEvents: 'auto' },
});
