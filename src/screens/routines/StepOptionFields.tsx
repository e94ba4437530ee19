import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow } from '@/components/form/FieldRow';
import {
  FormDateField,
  FormNumberField,
  FormSegmentedField,
  FormSelectField,
  FormSwitchRow,
} from '@/components/form/FormFields';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { toOptions } from '@/components/ui/Option';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { LocalDate } from '@/domain/records/fields';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { AREA_LABELS } from '@/strings/labels';
import { SPACING } from '@/theme/tokens';

import { DayCountField } from './DayCountField';
import type { StepForm, StepFormControl } from './stepFormValues';

const OPTION_FIELDS = [
  'hasCycle',
  'hasPauseAfter',
  'endDate',
  'startOffsetDays',
  'durationMinutes',
] as const;

/** The less common fields. They start hidden unless the step uses one, and then stay open. */
export function StepOptionFields({ form, startDate }: { form: StepForm; startDate: LocalDate }) {
  const { control, getValues } = form;
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(() => getValues(OPTION_FIELDS).some(Boolean));

  if (!isOpen) {
    return (
      <RowGroup>
        <ListRow
          aria-label="More options"
          icon="options-outline"
          title="More options"
          caption="Cycles, pauses, start, end and area"
          trailing={<Icon name="add" size={22} color="secondaryText" />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Section title="More options">
      <CycleFields control={control} />
      <PauseAfterFields control={control} />
      <FormNumberField
        control={control}
        name="startOffsetDays"
        label="Start later by"
        integer
        suffix="days"
        placeholder="0"
        hint={`Counted from the routine’s start on ${formatter.formatDate(startDate)}. Lets steps take turns.`}
      />
      <FormDateField
        control={control}
        name="endDate"
        label="Last day"
        placeholder="No end"
        minimumDate={startDate}
        clearable
      />
      <FormSegmentedField
        control={control}
        name="area"
        label="Area"
        options={toOptions(AREA_LABELS)}
      />
      <FormNumberField
        control={control}
        name="durationMinutes"
        label="Duration"
        suffix="min"
        placeholder="Optional"
      />
    </Section>
  );
}

function CycleFields({ control }: { control: StepFormControl }) {
  const hasCycle = useWatch({ control, name: 'hasCycle' });
  return (
    <Card padded={false}>
      <FormSwitchRow
        control={control}
        name="hasCycle"
        icon="sync-outline"
        title="Cycle on and off"
        caption="Days on, then a break, repeating"
      />
      {hasCycle && (
        <View style={styles.fields}>
          <FieldRow>
            <DayCountField control={control} name="onDays" label="On for" />
            <DayCountField control={control} name="offDays" label="Off for" />
          </FieldRow>
        </View>
      )}
    </Card>
  );
}

function PauseAfterFields({ control }: { control: StepFormControl }) {
  const types = useRecords((tables) => tables.treatmentTypes.records);
  const [hasPauseAfter, chosenTypeId] = useWatch({
    control,
    name: ['hasPauseAfter', 'pauseTreatmentTypeId'],
  });
  const options = types
    .filter((type) => !type.archived || type.id === chosenTypeId)
    .map((type) => ({ value: type.id, label: type.name }));
  return (
    <Card padded={false}>
      <FormSwitchRow
        control={control}
        name="hasPauseAfter"
        icon="pause-outline"
        title="Pause after a treatment"
        caption="On that day and the days after it"
      />
      {hasPauseAfter && (
        <View style={styles.fields}>
          <FormSelectField
            control={control}
            name="pauseTreatmentTypeId"
            label="Pause after"
            options={options}
          />
          <DayCountField control={control} name="pauseDayCount" label="Pause for" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
