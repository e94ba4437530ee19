import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SessionRow } from '@/components/SessionRow';
import { RowGroupItem } from '@/components/ui/RowGroupItem';
import { Text } from '@/components/ui/Text';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import type { LocalDate } from '@/domain/records/fields';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectLogPage, type LogFilter } from '@/store/logSelectors';
import { SCREEN_MARGIN } from '@/theme/tokens';

import { createLogRows, type LogRow } from './logRows';
import { MissedItemRow } from './MissedItemRow';
import { useSearchPreparation } from './useSearchPreparation';

const PAGE_SIZE = 100;
/** FlashList's default would keep a newly logged session hidden above the first visible row. */
const CONTENT_POSITION = { disabled: true };
/** Each batch of the first draw is a layout pass, and the default batch has two rows. */
const FIRST_DRAW = { initialDrawBatchSize: 10 };

interface LogListProps {
  filter: LogFilter;
  noMatchState: ReactElement;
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

export const LogList = memo(function LogList({
  filter,
  noMatchState,
  onMissedItemPress,
}: LogListProps) {
  const tables = useTables();
  const now = useNow();
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlashListRef<LogRow>>(null);
  const [paging, setPaging] = useState({ filter, limit: PAGE_SIZE });
  const limit = paging.filter === filter ? paging.limit : PAGE_SIZE;

  const page = useMemo(
    () => selectLogPage(tables, filter, now, limit),
    [tables, filter, now, limit],
  );
  const rows = useMemo(() => createLogRows(page.entries), [page]);

  useSearchPreparation();
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filter]);

  const renderRow = useCallback(
    ({ item: row }: { item: LogRow }) => {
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
    },
    [onMissedItemPress],
  );

  return (
    <FlashList
      ref={listRef}
      testID="log-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      ListEmptyComponent={noMatchState}
      onEndReached={() => page.hasMore && setPaging({ filter, limit: limit + PAGE_SIZE })}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={CONTENT_POSITION}
      overrideProps={FIRST_DRAW}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom }}
    />
  );
});

const styles = StyleSheet.create({ heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 } });
