import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { useTabBarInset } from '@/components/ui/useTabBarInset';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectLogPage, type LogFilter } from '@/store/logSelectors';

import { LogListRow } from './LogListRow';
import { createLogRows, type LogRow } from './logRows';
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
    ({ item }: { item: LogRow }) => <LogListRow row={item} onMissedItemPress={onMissedItemPress} />,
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
