import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Text } from '@/components/ui/Text';
import { getWeekday, toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectUpcomingOccurrences } from '@/store/occurrenceSelectors';
import { describeDose } from '@/strings/doseDescriptions';
import { WEEKDAY_LABELS } from '@/strings/labels';
import { describeSchedule, describeTitration } from '@/strings/scheduleDescriptions';
import { SPACING } from '@/theme/tokens';

import { type PreviewedStep, type PreviewSource, usePreviewedStep } from './usePreviewedStep';

const PREVIEW_DATE_COUNT = 5;

/** The step as it would be saved now: its schedule in a sentence, and its next dates. */
export function SchedulePreview(source: PreviewSource) {
  const preview = usePreviewedStep(source);
  if (!preview) {
    return (
      <Text variant="caption" align="center">
        Complete the fields above to see the next dates.
      </Text>
    );
  }
  return (
    <HighlightCard>
      <Text variant="overline" color="onAccentContainer">
        Preview
      </Text>
      <ScheduleSentences {...preview} />
      <UpcomingDates {...preview} />
    </HighlightCard>
  );
}

function ScheduleSentences({ routine, step }: PreviewedStep) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const pauseType = tables.treatmentTypes.getById(step.pauseAfter?.treatmentTypeId);
  return (
    <>
      <Text variant="sectionTitle">
        {describeSchedule(step, { startDate: routine.startDate, today, formatter })}
      </Text>
      {step.titration && (
        <Text variant="caption" tabular>
          {describeTitration(step, formatter)}.
        </Text>
      )}
      {step.pauseAfter && pauseType && (
        <Text variant="caption">
          Paused on the day of each {pauseType.name} session and for{' '}
          {formatter.formatCount(step.pauseAfter.dayCount, 'day')} after it.
        </Text>
      )}
    </>
  );
}

function UpcomingDates({ routine, step }: PreviewedStep) {
  const formatter = useFormatter();
  const now = useNow();
  // Later dates of such a step depend on when its next session is logged.
  const count = step.recurrence === 'after_last_session' ? 1 : PREVIEW_DATE_COUNT;
  const occurrences = selectUpcomingOccurrences(useTables(), { routine, step }, now, count);

  if (occurrences.length === 0) {
    return (
      <Text color="secondaryText">
        {routine.active
          ? 'This schedule has no dates ahead.'
          : 'No dates while the routine is paused.'}
      </Text>
    );
  }
  return (
    <View style={styles.dates}>
      <Divider />
      {occurrences.map(({ dueAt, dose }) => (
        <View key={dueAt} accessible style={styles.date}>
          <Text variant="label" color="secondaryText" style={styles.weekday}>
            {WEEKDAY_LABELS[getWeekday(toLocalDate(dueAt))]?.slice(0, 3)}
          </Text>
          <Text variant="label" tabular style={styles.dateTime}>
            {formatter.formatDateTime(dueAt, toLocalDate(now))}
          </Text>
          {dose && (
            <Text variant="rowTitle" tabular style={styles.dose}>
              {describeDose(dose, formatter)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACING.md, marginTop: SPACING.xs },
  date: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  weekday: { minWidth: 34 },
  dateTime: { flexGrow: 1 },
  dose: { flexShrink: 1 },
});
