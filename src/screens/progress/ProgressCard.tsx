import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

interface ProgressCardProps {
  title: string;
  headerRight?: ReactNode;
  children: ReactNode;
}

export function ProgressCard({ title, headerRight, children }: ProgressCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="sectionTitle">
          {title}
        </Text>
        {headerRight}
      </View>
      {children}
    </Card>
  );
}

/** Replaces a chart that has no values. */
export function EmptyChart({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={useStyles().emptyChart}>
      <Icon name={icon} size={24} color="onAccentContainer" />
      <Text variant="caption" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  emptyChart: {
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.surfaceVariant,
  },
}));
