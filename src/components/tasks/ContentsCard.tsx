import { View } from 'react-native';

import { HighlightCard } from '@/components/ui/HighlightCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ContentCounts } from '@/importExport/backup/backupContents';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { SPACING } from '@/theme/tokens';

interface ContentsCardProps {
  overline: string;
  title: string;
  caption: string;
  contents?: { label: string; counts: ContentCounts };
}

export function ContentsCard({ overline, title, caption, contents }: ContentsCardProps) {
  return (
    <HighlightCard>
      <Text variant="overline" color="onAccentContainer">
        {overline}
      </Text>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      <Text variant="caption">{caption}</Text>
      {contents && <Statistics {...contents} />}
    </HighlightCard>
  );
}

function Statistics({ label, counts }: { label: string; counts: ContentCounts }) {
  const styles = useStyles();
  const { formatNumber, formatCount } = useFormatter();
  const statistics = [
    { noun: 'session', count: counts.sessions },
    { noun: 'photo', count: counts.photos },
    { noun: 'vial', count: counts.vials },
  ];
  return (
    <View style={styles.statistics}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {statistics.map(({ noun, count }) => (
        <View key={noun} accessible aria-label={formatCount(count, noun)} style={styles.statistic}>
          <Text variant="figure" style={styles.figure}>
            {formatNumber(count)}
          </Text>
          <Text variant="overline">{count === 1 ? noun : `${noun}s`}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  statistics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { width: '100%' },
  statistic: { flexGrow: 1, gap: 2 },
  figure: { fontSize: 24, lineHeight: 30 },
}));
