import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { addLocalDays, countDaysBetween, getWeekday } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import { HORIZON_DAYS } from '@/domain/schedule/planStepItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { selectDayProgress, type DayProgress } from '@/store/agendaSelectors';
import type { Formatter } from '@/strings/createFormatter';
import { WEEKDAY_LABELS } from '@/strings/labels';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

const DAYS_PER_WEEK = 7;
const MIN_SWIPE_DISTANCE = 24;
const BAR_INSET = 3;

interface WeekStripProps {
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** Seven days with their progress. The current week ends today, and a swipe moves by a week. */
export function WeekStrip({ selectedDate, today, onSelect }: WeekStripProps) {
  const styles = useStyles();
  const tables = useTables();
  const formatter = useFormatter();
  const lastDate = addLocalDays(today, HORIZON_DAYS);
  const weekOffset = Math.ceil(countDaysBetween(today, selectedDate) / DAYS_PER_WEEK);
  const days = useMemo(
    () =>
      Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
        const date = addLocalDays(today, (weekOffset - 1) * DAYS_PER_WEEK + index + 1);
        return { date, progress: selectDayProgress(tables, date) };
      }),
    [tables, today, weekOffset],
  );

  function selectDate(date: LocalDate): void {
    playHaptic('selection');
    onSelect(date > lastDate ? lastDate : date);
  }
  const moveSelection = (dayCount: number) => selectDate(addLocalDays(selectedDate, dayCount));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .failOffsetY([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }) => moveSelection(translationX < 0 ? DAYS_PER_WEEK : -DAYS_PER_WEEK));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View role="tablist" aria-label="Days" collapsable={false} style={styles.days}>
          {days.map(({ date, progress }) => (
            <PressableScale
              key={date}
              role="tab"
              feedback="card"
              aria-label={`${formatter.formatLongDate(date, today)}, ${describeProgress(progress, formatter)}`}
              aria-selected={date === selectedDate}
              disabled={date > lastDate}
              onPress={() => selectDate(date)}
              style={styles.day}
            >
              <View
                style={[styles.track, date > today && progress.itemCount > 0 && styles.planned]}
              >
                <View style={[styles.fill, { width: `${getLoggedFraction(progress) * 100}%` }]} />
              </View>
              <Text
                variant={date === selectedDate ? 'label' : 'caption'}
                color={date === selectedDate ? 'onAccentContainer' : 'secondaryText'}
              >
                {WEEKDAY_LABELS[getWeekday(date)]?.charAt(0)}
              </Text>
            </PressableScale>
          ))}
        </View>
      </GestureDetector>
      {selectedDate !== today && (
        <View style={styles.controls}>
          <IconButton icon="chevron-back" label="Previous day" onPress={() => moveSelection(-1)} />
          <Button variant="text" label="Back to today" onPress={() => selectDate(today)} />
          <IconButton
            icon="chevron-forward"
            label="Next day"
            disabled={selectedDate >= lastDate}
            onPress={() => moveSelection(1)}
          />
        </View>
      )}
    </View>
  );
}

function getLoggedFraction({ itemCount, loggedCount, sessionCount }: DayProgress): number {
  return itemCount > 0 ? loggedCount / itemCount : Math.min(sessionCount, 1);
}

function describeProgress(progress: DayProgress, formatter: Formatter): string {
  if (progress.itemCount > 0) return `${progress.loggedCount} of ${progress.itemCount} logged`;
  return formatter.formatCount(progress.sessionCount, 'session');
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.xs, marginBottom: -SPACING.xs },
  days: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -BAR_INSET },
  day: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 5,
    paddingTop: SPACING.xs,
    paddingHorizontal: BAR_INSET,
  },
  track: {
    alignSelf: 'stretch',
    height: 5,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  planned: { backgroundColor: colors.diagramDetail },
  fill: { height: '100%', backgroundColor: colors.accent },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
}));
