import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { useOverlayStore, type SheetEntry } from './overlayStore';
import { Text } from './Text';
import { useBottomInset } from './useTabBarInset';

const TRANSITION = { duration: 260 };
const LIST_SNAP_POINTS = ['90%'];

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

function useAndroidBack(isEnabled: boolean, onBack: () => void) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

interface SheetLayerProps {
  sheet: SheetEntry;
  isTop: boolean;
}

export const SheetLayer = memo(function SheetLayer({ sheet, isTop }: SheetLayerProps) {
  const { id, status, title, onClose, footer, scrollable = true, children } = sheet;
  const styles = useStyles();
  const store = useOverlayStore();
  const topInset = useSafeAreaInsets().top + SPACING.md;
  const paddingBottom = useBottomInset();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  useAndroidBack(isTop, onClose);

  useEffect(() => {
    if (status !== 'closing') return;
    sheetRef.current?.close();
    // The library reports no close for a sheet that it has not yet measured, so a timer removes it.
    const timer = setTimeout(() => store.getState().removeSheet(id), TRANSITION.duration);
    return () => clearTimeout(timer);
  }, [id, status, store]);

  // The owner may answer `onClose` by keeping the sheet, for example to ask about unsaved input.
  useEffect(() => {
    if (swipeCount > 0 && status === 'open') sheetRef.current?.expand();
  }, [swipeCount, status]);

  function handleSwipeClose() {
    if (status !== 'open') return;
    Keyboard.dismiss();
    onClose();
    setSwipeCount((count) => count + 1);
  }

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
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles[status]]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel=""
            enablePanDownToClose
            enableDynamicSizing={scrollable}
            snapPoints={scrollable ? undefined : LIST_SNAP_POINTS}
            topInset={topInset}
            animationConfigs={TRANSITION}
            backdropComponent={Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            onClose={handleSwipeClose}
          >
            {scrollable ? (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[styles.content, { paddingBottom }]}>
                  {header}
                  {children}
                  {actions}
                </View>
              </BottomSheetScrollView>
            ) : (
              <View style={[styles.fill, styles.content, { paddingBottom }]}>
                {header}
                {children}
                {actions}
              </View>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
});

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
  open: {},
  // Below the screens, because the library's views turn pointer events back on for themselves.
  suspended: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.sm },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.xxl, gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
