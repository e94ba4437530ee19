import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Text } from '@/components/ui/Text';
import { getWeekday, toEpochDay, toLocalDate } from '@/domain/localDate';
import type { Routine, RoutineStep } from '@/domain/records/routine';
import { applyRoutineInput, putStep, type RoutineInput } from '@/domain/schedule/routineEdits';
import { getTitrationPhase } from '@/domain/schedule/stepProgress';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectUpcomingOccurrences } from '@/store/occurrenceSelectors';
import { selectStepSchedule } from '@/store/stepSelectors';
import { WEEKDAY_LABELS } from '@/strings/labels';
import { describeSchedule, describeTitration } from '@/strings/scheduleDescriptions';
import { SPACING } from '@/theme/tokens';

import type { createStepFormSchema } from './createStepFormSchema';
import type { StepFormControl } from './stepFormValues';

const PREVIEW_DATE_COUNT = 5;

interface SchedulePreviewProps {
  control: StepFormControl;
  schema: ReturnType<typeof createStepFormSchema>;
  draft: RoutineInput;
}

/** The step as it would be saved now: its schedule in a sentence, and its next dates. */
export function SchedulePreview({ control, schema, draft }: SchedulePreviewProps) {
  const tables = useTables();
  const now = useNow();
  const { data: parsedStep } = schema.safeParse(useWatch({ control }));
  const steps = parsedStep ? putStep(draft.steps, parsedStep) : [];
  const routine = applyRoutineInput(tables.routines.getById(draft.id), { ...draft, steps }, now);
  const step = routine.steps.find(({ id }) => id === parsedStep?.id);

  return (
    <HighlightCard>
      <Text variant="overline" color="onAccentContainer">
        Preview
      </Text>
      {step ? (
        <>
          <ScheduleSentences routine={routine} step={step} />
          <UpcomingDates routine={routine} step={step} />
        </>
      ) : (
        <Text color="secondaryText">Complete the fields above to see the next dates.</Text>
      )}
    </HighlightCard>
  );
}

interface StepProps {
  routine: Routine;
  step: RoutineStep;
}

function ScheduleSentences({ routine, step }: StepProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const now = useNow();
  const today = toLocalDate(now);
  const phase = getTitrationPhase(selectStepSchedule(tables, routine, step), toEpochDay(now));
  const pauseType = tables.treatmentTypes.getById(step.pauseAfter?.treatmentTypeId);
  return (
    <>
      <Text variant="sectionTitle">
        {describeSchedule(step, { startDate: routine.startDate, today, formatter })}
      </Text>
      {phase && (
        <Text variant="caption" tabular>
          {describeTitration(step, formatter)}. Paused days don’t count.
          {phase.index > 1 &&
            ` The routine started on ${formatter.formatDate(routine.startDate, today)}, so today is in phase ${phase.index}.`}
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

function UpcomingDates({ routine, step }: StepProps) {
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
            <Text variant="rowTitle" tabular>
              {formatter.formatDose(dose.amount, dose.unit)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dates: { gap: SPACING.md, marginTop: SPACING.xs },
  date: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  weekday: { minWidth: 34 },
  dateTime: { flex: 1 },
});
