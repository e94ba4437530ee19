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
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, paddingTop: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  action: { marginVertical: -9 },
});
