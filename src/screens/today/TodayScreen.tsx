import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/TabScreen';
import { addLocalDays, getWeekday, toLocalDate } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { joinCaption } from '@/strings/createFormatter';
import { WEEKDAY_LABELS } from '@/strings/labels';

import { getGreeting } from './agendaText';
import { OtherDayAgenda } from './OtherDayAgenda';
import { TodayAgenda } from './TodayAgenda';
import { WeekStrip } from './WeekStrip';

export function TodayScreen() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const now = useNow();
  const today = toLocalDate(now);

  // A selection lapses at midnight, so the app never resumes on a day that only looks like today.
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate }>();
  const date = selection?.selectedOn === today ? selection.date : today;
  const selectDate = (newDate: LocalDate) => setSelection({ date: newDate, selectedOn: today });

  const header =
    date === today
      ? { overline: formatter.formatLongDate(today, today), title: getGreeting(now) }
      : {
          overline: joinCaption(
            formatter.formatDate(date, today),
            formatter.formatRelativeDay(date, today),
          ),
          title: WEEKDAY_LABELS[getWeekday(date)] ?? '',
        };

  return (
    <TabScreen
      {...header}
      addAction={{
        label: 'New session',
        onPress: () => guardEntitlement(() => navigation.navigate('SessionEditor')),
      }}
    >
      <WeekStrip selectedDate={date} today={today} onSelect={selectDate} />
      {date === today ? (
        <TodayAgenda onShowTomorrow={() => selectDate(addLocalDays(today, 1))} />
      ) : (
        <OtherDayAgenda date={date} />
      )}
      <Button
        variant="text"
        label="All routines"
        trailingIcon="chevron-forward"
        style={styles.routinesLink}
        onPress={() => navigation.navigate('Routines')}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({ routinesLink: { alignSelf: 'center' } });
