import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { FixedBar } from './FixedBar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useScaledWidth } from './useTextSize';

/** Below this scaled width, a full-size title does not fit beside a control. */
const MIN_WIDTH_FOR_FULL_TITLE = 350;
/** A longer title, which is a name that the user typed, needs several lines. */
const MAX_FULL_TITLE_LENGTH = 24;

interface ScreenHeaderProps {
  title: string;
  leading: 'back' | 'close' | 'none';
  onBack: () => void;
  /** The controls after the title. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, onBack, children }: ScreenHeaderProps) {
  const isCrowded = useScaledWidth() < MIN_WIDTH_FOR_FULL_TITLE && Boolean(children);
  const isCompact = isCrowded || title.length > MAX_FULL_TITLE_LENGTH;
  return (
    <View style={styles.header}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'close' ? 'close' : 'chevron-back'}
          label={leading === 'close' ? 'Close' : 'Back'}
          onPress={onBack}
        />
      )}
      <FixedBar>
        <Text
          role="heading"
          variant={isCompact ? 'sectionTitle' : 'cardTitle'}
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </FixedBar>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SCREEN_MARGIN,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  title: { flex: 1 },
});
