import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useTextSize';
import { useFormatter } from '@/hooks/useFormatter';
import type { ContentCounts } from '@/importExport/backup/backupContents';
import { SPACING } from '@/theme/tokens';

const ROWS: { key: keyof ContentCounts; label: string }[] = [
  { key: 'sessions', label: 'Sessions' },
  { key: 'photos', label: 'Photos' },
  { key: 'vials', label: 'Vials' },
  { key: 'routines', label: 'Routines' },
  { key: 'products', label: 'Products' },
  { key: 'measurements', label: 'Measurements' },
];

interface ComparisonTableProps {
  backupCounts: ContentCounts;
  /** Absent when this phone has nothing to compare. */
  currentCounts?: ContentCounts;
}

export function ComparisonTable({ backupCounts, currentCounts }: ComparisonTableProps) {
  const { formatNumber } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const countStyle = isTextLarge ? styles.wideCount : styles.count;
  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.header]}>
        {currentCounts && (
          <Text variant="overline" align="right" style={countStyle}>
            Now
          </Text>
        )}
        <Text variant="overline" color="onAccentContainer" align="right" style={countStyle}>
          Backup
        </Text>
      </View>
      {ROWS.map(({ key, label }) => (
        <View
          key={key}
          accessible
          aria-label={
            `${label}: ${backupCounts[key]} in the backup` +
            (currentCounts ? `, ${currentCounts[key]} on this phone` : '')
          }
          style={styles.row}
        >
          <Text variant="bodyMedium" style={isTextLarge ? styles.stackedLabel : styles.label}>
            {label}
          </Text>
          {currentCounts && (
            <Text
              variant="bodyMedium"
              color="secondaryText"
              align="right"
              tabular
              style={countStyle}
            >
              {formatNumber(currentCounts[key])}
            </Text>
          )}
          <Text variant="rowTitle" align="right" tabular style={countStyle}>
            {formatNumber(backupCounts[key])}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  header: { paddingTop: SPACING.lg },
  label: { flex: 1 },
  count: { minWidth: 64 },
  stackedLabel: { width: '100%' },
  wideCount: { flex: 1 },
});
