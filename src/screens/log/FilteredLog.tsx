import { memo, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import type { LogFilter } from '@/store/logSelectors';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { LogFilters } from './LogFilters';
import { LogList } from './LogList';
import { MissedItemSheet } from './MissedItemSheet';

/** The search field, the filters and the entries that match them. */
export const FilteredLog = memo(function FilteredLog() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LogFilter>({});
  const [missedItem, setMissedItem] = useState<ScheduleItem>();
  // A typed character or a chosen filter appears at once, and the list follows.
  const listFilter = useDeferredValue(useMemo(() => ({ ...filter, query }), [filter, query]));

  const noMatchState = useMemo(
    () => (
      <View style={styles.noMatch}>
        <EmptyState
          icon="search-outline"
          title="No matches"
          message="Try another word, or remove a filter."
          action={{
            label: 'Clear filters',
            onPress: () => {
              setQuery('');
              setFilter({});
            },
          }}
        />
      </View>
    ),
    [],
  );

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search the log"
          placeholder="Search notes, clinics, batches"
          value={query}
          onChangeText={setQuery}
        />
        <LogFilters filter={filter} onChange={setFilter} />
      </View>
      <LogList filter={listFilter} noMatchState={noMatchState} onMissedItemPress={setMissedItem} />
      <MissedItemSheet item={missedItem} onClose={() => setMissedItem(undefined)} />
    </>
  );
});

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md, gap: 6 },
  noMatch: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
