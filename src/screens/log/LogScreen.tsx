import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectMissedItems } from '@/store/scheduleSelectors';

import { FilteredLog } from './FilteredLog';

export function LogScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const now = useNow();
  const sessionCount = useRecords((tables) => tables.sessions.records.length);
  const isEmpty = useRecords(
    (tables) => tables.sessions.records.length === 0 && selectMissedItems(tables, now).length === 0,
  );

  const openSessionEditor = () => guardEntitlement(() => navigation.navigate('SessionEditor'));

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
        <FilteredLog />
      )}
    </TabScreen>
  );
}
