import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { Button } from './Button';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => unknown; 'aria-label'?: string };
  /** A note below the content. */
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </View>
      {children}
      {footnote ? (
        <Text variant="caption" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg, paddingTop: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1 },
  footnote: { marginTop: -SPACING.xs },
  action: { marginVertical: -9 },
});
