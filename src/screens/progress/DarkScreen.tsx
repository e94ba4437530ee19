import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useBottomInset } from '@/components/ui/useTabBarInset';
import { DARK_COLORS } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

interface DarkScreenProps {
  title: string;
  headerRight?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of the camera and the full-screen photos: dark in both themes, with no side margins. */
export function DarkScreen({ title, headerRight, footer, children }: DarkScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();

  return (
    <ThemeProvider appearance="dark">
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.screen, { paddingTop, paddingBottom }]}>
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
          <Text role="heading" variant="cardTitle" maxFontSizeMultiplier={1.3} style={styles.fill}>
            {title}
          </Text>
          {headerRight}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
  },
  footer: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
});
