import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { EDGE_FADE_HEIGHT, EdgeFade } from './EdgeFade';
import { FixedBar } from './FixedBar';
import { IconButton } from './IconButton';
import { ScreenBackground } from './ScreenBackground';
import { Text } from './Text';
import { useTabBarInset } from './useTabBarInset';

interface TabHeaderProps {
  title: string;
  overline: string;
  /** The blue + button. `label` is its accessible name. */
  addAction?: { label: string; onPress: () => unknown };
}

interface TabScreenProps extends TabHeaderProps {
  /** Pass false for a list body, which then applies `SCREEN_MARGIN` and `useTabBarInset` itself. */
  scrollable?: boolean;
  children: ReactNode;
}

function TabHeader({ title, overline, addAction }: TabHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <FixedBar>
          <Text variant="overline">{overline}</Text>
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        </FixedBar>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
      {addAction && <IconButton icon="add" variant="accent" {...addAction} />}
      <EdgeFade bar="header" />
    </View>
  );
}

export function TabScreen({ scrollable = true, children, ...headerProps }: TabScreenProps) {
  const paddingBottom = useTabBarInset();
  return (
    <ScreenBackground>
      <TabHeader {...headerProps} />
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    zIndex: 1,
  },
  titles: { flex: 1, gap: 2 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: EDGE_FADE_HEIGHT, gap: SPACING.md },
  body: { flex: 1, paddingTop: EDGE_FADE_HEIGHT },
});
