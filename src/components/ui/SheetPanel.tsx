import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import type { SheetContent } from './overlayStore';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useBottomInset } from './useTabBarInset';

/** The default easing starts so slowly that a tap seems unanswered for several frames. */
export const TRANSITION = { duration: 260, easing: Easing.out(Easing.cubic) };
const LIST_SNAP_POINTS = ['90%'];
/** The library locks scrolling until the sheet has finished growing. */
const SCROLL_DELAY_MS = TRANSITION.duration + 100;
/** The space that stays visible above a focused input. */
const FOCUSED_INPUT_TOP = 120;

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={[props.style, useStyles().backdrop]}
    />
  );
}

interface SheetPanelProps extends SheetContent {
  ref: Ref<BottomSheet>;
  /** Called once the panel has left the screen. */
  onSwipeClose: () => void;
}

/** The sliding panel and its backdrop. Memoized, so that closing does not render it again. */
export const SheetPanel = memo(function SheetPanel({
  ref,
  title,
  onClose,
  onSwipeClose,
  footer,
  scrollable = true,
  isContentDraggable = true,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top + SPACING.md;
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();
  // The content grows by the keyboard's height. Shrinking the container instead would leave a tall
  // sheet behind the keyboard, because the library ignores a resize that moves it to position 0.
  const paddingBottom = keyboardHeight > 0 ? keyboardHeight + SPACING.md : bottomInset;

  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="cardTitle" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
    </View>
  );
  const actions = footer ? <View style={styles.footer}>{footer}</View> : null;

  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      enablePanDownToClose
      enableContentPanningGesture={isContentDraggable}
      enableDynamicSizing={scrollable}
      snapPoints={scrollable ? undefined : LIST_SNAP_POINTS}
      topInset={topInset}
      animationConfigs={TRANSITION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onClose={onSwipeClose}
    >
      {scrollable ? (
        <ScrollingContent keyboardHeight={keyboardHeight}>
          <View style={[styles.content, { paddingBottom }]}>
            {header}
            {children}
            {actions}
          </View>
        </ScrollingContent>
      ) : (
        <View style={[styles.fill, styles.content, { paddingBottom }]}>
          {header}
          {children}
          {actions}
        </View>
      )}
    </BottomSheet>
  );
});

interface ScrollingContentProps {
  keyboardHeight: number;
  children: ReactNode;
}

/** Scrolls a focused input above the keyboard when the content is taller than the window. */
function ScrollingContent({ keyboardHeight, children }: ScrollingContentProps) {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    if (keyboardHeight === 0) return;
    const timer = setTimeout(() => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y: Math.max(y - FOCUSED_INPUT_TOP, 0) });
      });
    }, SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [keyboardHeight]);

  return (
    <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

// The library's own background and handle announce themselves to screen readers as sliders.
function Background() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.sm },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.xxl, gap: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  footer: { gap: SPACING.sm, paddingTop: SPACING.xs },
}));
