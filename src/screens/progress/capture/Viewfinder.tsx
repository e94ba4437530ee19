import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PHOTO_ASPECT_RATIO } from '@/components/photos/PhotoImage';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

/** The largest centred 3:4 frame that fits, so that the preview shows exactly what is captured. */
export function Viewfinder({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const width = Math.min(size.width, size.height * PHOTO_ASPECT_RATIO);

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.frame, { width, height: width / PHOTO_ASPECT_RATIO }]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
  },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.photoBackground,
    overflow: 'hidden',
  },
}));
