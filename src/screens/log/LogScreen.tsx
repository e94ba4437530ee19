import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/form/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import type { ScheduleItem } from '@/domain/records/scheduleItem';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { LogFilter } from '@/store/logSelectors';
import { selectMissedItems } from '@/store/scheduleSelectors';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { LogFilters } from './LogFilters';
import { LogList } from './LogList';
import { MissedItemSheet } from './MissedItemSheet';

export function LogScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const now = useNow();
  const sessionCount = useRecords((tables) => tables.sessions.records.length);
  const isEmpty = useRecords(
    (tables) => tables.sessions.records.length === 0 && selectMissedItems(tables, now).length === 0,
  );
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LogFilter>({});
  const [missedItem, setMissedItem] = useState<ScheduleItem>();
  // A typed character or a chosen filter appears at once, and the list follows.
  const listFilter = useDeferredValue(useMemo(() => ({ ...filter, query }), [filter, query]));

  const openSessionEditor = () => guardEntitlement(() => navigation.navigate('SessionEditor'));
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
    <TabScreen
      title="Log"
      overline={
        sessionCount === 0 ? 'Your history' : formatter.formatCount(sessionCount, 'session')
      }
      addAction={{ label: 'New session', onPress: openSessionEditor }}
      scrollable={isEmpty}
    >
      {isEmpty ? (
        <EmptyState
          icon="reader-outline"
          title="No sessions yet"
          message="Every dose and treatment that you log appears here, day by day."
          action={{ label: 'Log a session', onPress: openSessionEditor }}
        />
      ) : (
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
          <LogList
            filter={listFilter}
            noMatchState={noMatchState}
            onMissedItemPress={setMissedItem}
          />
        </>
      )}
      <MissedItemSheet item={missedItem} onClose={() => setMissedItem(undefined)} />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md, gap: 6 },
  noMatch: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs },
});
