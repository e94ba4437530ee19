import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { TreatmentIcon } from '@/components/TreatmentIcon';
import { playHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { toLocalDate } from '@/domain/localDate';
import { MAX_STEPS_PER_ROUTINE, type RoutineStep } from '@/domain/records/routine';
import { applyRoutineInput, moveStep, type RoutineInput } from '@/domain/schedule/routineEdits';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectUpcomingOccurrences } from '@/store/occurrenceSelectors';
import { selectStepTitle } from '@/store/stepSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { describeDoseSequence, describeSchedule } from '@/strings/scheduleDescriptions';

interface RoutineStepsFieldProps {
  control: Control<RoutineInput>;
  /** Without `stepId`, adds a step. */
  onOpenStep: (stepId?: string) => void;
}

export function RoutineStepsField({ control, onOpenStep }: RoutineStepsFieldProps) {
  const tables = useTables();
  const formatter = useFormatter();
  const now = useNow();
  const today = toLocalDate(now);
  const draft = useWatch({ control, compute: (values) => values });
  const { field, fieldState } = useController({ control, name: 'steps' });
  const { ref, value: steps, onChange } = field;
  const [isReordering, setIsReordering] = useState(false);

  const routine = applyRoutineInput(tables.routines.getById(draft.id), { ...draft, steps }, now);

  /** Includes the next date, which shows the effect of a start date or of a time that has passed. */
  function describeStep(step: RoutineStep): string {
    const [next] = selectUpcomingOccurrences(tables, { routine, step }, now, 1);
    const summary = joinCaption(
      describeDoseSequence(step, formatter),
      describeSchedule(step, { startDate: routine.startDate, today, formatter }),
    );
    if (!next) return summary;
    const nextDay = formatter.formatDay(toLocalDate(next.dueAt), today);
    const nextDose = step.titration && next.dose && describeDose(next.dose, formatter);
    return `${summary}\nNext: ${joinCaption(nextDay, nextDose)}`;
  }

  function renderMoveButton(title: string, index: number, direction: 'up' | 'down') {
    const toIndex = direction === 'up' ? index - 1 : index + 1;
    return (
      <IconButton
        icon={`arrow-${direction}`}
        label={`Move ${title} ${direction}`}
        variant="plain"
        disabled={toIndex < 0 || toIndex === steps.length}
        onPress={() => {
          playHaptic('selection');
          onChange(moveStep(steps, index, toIndex));
        }}
      />
    );
  }

  const reorderAction = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };
  return (
    <Section title="Steps" action={steps.length > 1 ? reorderAction : undefined}>
      <Field ref={ref} error={fieldState.error?.message}>
        <RowGroup>
          {routine.steps.map((step, index) => {
            const title = selectStepTitle(tables, step);
            const type = tables.treatmentTypes.getById(step.treatmentTypeId);
            const icon = <TreatmentIcon type={type} />;
            return isReordering ? (
              <ListRow
                key={step.id}
                title={title}
                leading={icon}
                action={
                  <View style={styles.moveButtons}>
                    {renderMoveButton(title, index, 'up')}
                    {renderMoveButton(title, index, 'down')}
                  </View>
                }
              />
            ) : (
              <ListRow
                key={step.id}
                title={title}
                leading={icon}
                caption={describeStep(step)}
                onPress={() => onOpenStep(step.id)}
              />
            );
          })}
          {!isReordering && steps.length < MAX_STEPS_PER_ROUTINE && (
            <ListRow
              aria-label="Add a step"
              icon="add"
              title="Add a step"
              caption={steps.length === 0 ? 'A treatment, its dose and when it is due' : undefined}
              chevron={false}
              onPress={() => onOpenStep()}
            />
          )}
        </RowGroup>
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row' } });
