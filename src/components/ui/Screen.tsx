import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useEffect, useRef, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useTheme } from '@/theme/ThemeProvider';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { EDGE_FADE_HEIGHT, EdgeFade } from './EdgeFade';
import { FixedBar } from './FixedBar';
import { ScreenBackground } from './ScreenBackground';
import { ScreenHeader } from './ScreenHeader';
import { useAndroidBack } from './useAndroidBack';
import { useKeyboardHeight } from './useKeyboardHeight';
import { useBottomInset } from './useTabBarInset';

/** Keeps a focused input's error line visible above the footer. */
const FOCUSED_INPUT_MARGIN = 48;
/** The height of a dose's unit control and draw card. */
const RESULT_MARGIN = 320;
/** The height of a label and its input. */
const FIELD_HEIGHT = 80;

const ResultCountContext = createContext<Dispatch<SetStateAction<number>> | undefined>(undefined);

/** While `isFocused`, the enclosing `Screen` also keeps what follows the input above the keyboard. */
export function useVisibleResult(isFocused: boolean): void {
  const setResultCount = use(ResultCountContext);
  useEffect(() => {
    if (!isFocused) return;
    setResultCount?.((count) => count + 1);
    return () => setResultCount?.((count) => count - 1);
  }, [isFocused, setResultCount]);
}

/** Scrolls the enclosing `Screen` to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | undefined>(undefined);

interface ScreenProps {
  title: string;
  /** `close` suits a form and `back` a detail screen. */
  leading?: 'back' | 'close' | 'none';
  /** Also answers Android's back button. Defaults to going back in the navigator. */
  onBack?: () => void;
  headerRight?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass false for a list or canvas body, which then applies its own margins. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  leading = 'back',
  onBack,
  headerRight,
  footer,
  scrollable = true,
  children,
}: ScreenProps) {
  const navigation = use(NavigationContext);
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef<KeyboardAwareScrollViewRef & ScrollView>(null);
  const contentRef = useRef<View>(null);
  const keyboardOffset = bottomInset - SPACING.md;

  const keyboardHeight = useKeyboardHeight();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [resultCount, setResultCount] = useState(0);
  const visibleHeight = viewportHeight - keyboardHeight + (footer ? keyboardOffset : 0);
  // On a short phone the result gets less space, so that the input itself stays visible.
  const resultMargin = Math.min(RESULT_MARGIN, visibleHeight - FIELD_HEIGHT);
  const showsResult = resultCount > 0 && keyboardHeight > 0;
  const inputMargin = Math.max(FOCUSED_INPUT_MARGIN, showsResult ? resultMargin : 0);

  useAndroidBack(onBack !== undefined, () => {
    if (navigation && !navigation.isFocused()) return false;
    onBack?.();
    return true;
  });

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      scrollRef.current?.scrollTo({ y: Math.max(y - SPACING.lg, 0) });
    });
  }, []);

  return (
    <ScreenBackground>
      <View style={styles.header}>
        <ScreenHeader
          title={title}
          leading={leading}
          onBack={onBack ?? (() => navigation?.goBack())}
        >
          {headerRight}
        </ScreenHeader>
        <EdgeFade bar="header" />
      </View>
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          bottomOffset={(footer ? footerHeight - keyboardOffset : 0) + inputMargin}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          style={styles.fill}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.content, { paddingBottom: SPACING.xxl + (footer ? 0 : bottomInset) }]}
          >
            <ScrollToViewContext value={scrollToView}>
              <ResultCountContext value={setResultCount}>{children}</ResultCountContext>
            </ScrollToViewContext>
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: keyboardOffset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              { paddingBottom: bottomInset, backgroundColor: colors.backgroundGradientEnd },
            ]}
          >
            <EdgeFade bar="footer" />
            <FixedBar>{footer}</FixedBar>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { zIndex: 1 },
  body: { flex: 1, paddingTop: SPACING.xs },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: EDGE_FADE_HEIGHT, gap: SPACING.lg },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm, gap: SPACING.sm },
});
