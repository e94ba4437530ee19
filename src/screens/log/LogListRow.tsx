import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SessionRow } from '@/components/SessionRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { SCREEN_MARGIN } from '@/theme/tokens';

import type { LogRow } from './logRows';
import { MissedItemRow } from './MissedItemRow';

interface LogListRowProps {
  row: LogRow;
  onMissedItemPress: (item: ScheduleItem) => void;
}

function DayHeading({ date }: { date: LocalDate }) {
  const today = useToday();
  const formatter = useFormatter();
  return (
    <Text role="heading" variant="sectionTitle" style={styles.heading}>
      {formatter.formatDayHeading(date, today)}
    </Text>
  );
}

/** Each commit and keystroke derives new rows. One renders again only if its content has changed. */
export const LogListRow = memo(function LogListRow({ row, onMissedItemPress }: LogListRowProps) {
  if (row.kind === 'heading') return <DayHeading date={row.date} />;
  return (
    <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
      {row.kind === 'session' ? (
        <SessionRow session={row.session} />
      ) : (
        <MissedItemRow item={row.item} onPress={onMissedItemPress} />
      )}
    </RowGroupItem>
  );
}, isDeepEqual);

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 } });
