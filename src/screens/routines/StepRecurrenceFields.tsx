import { useWatch } from 'react-hook-form';

import { FormNumberField, FormSelectField, FormTimeField } from '@/components/form/FormFields';
import type { Option } from '@/components/ui/Option';
import { Section } from '@/components/ui/Section';
import type { Recurrence } from '@/domain/records/routine';
import { useFormatter } from '@/hooks/useFormatter';

import type { StepFormControl } from './stepFormValues';
import { WeekdaysField } from './WeekdaysField';

const RECURRENCE_OPTIONS: Option<Recurrence>[] = [
  { value: 'daily', label: 'Every day', icon: 'sunny-outline' },
  {
    value: 'weekdays',
    label: 'On chosen days',
    caption: 'The same days each week',
    icon: 'calendar-outline',
  },
  {
    value: 'every_n',
    label: 'Every few days',
    caption: 'Whole or half days apart',
    icon: 'repeat',
  },
  {
    value: 'after_last_session',
    label: 'After the last session',
    caption: 'Counts again from each session you log',
    icon: 'hourglass-outline',
  },
];

export function StepRecurrenceFields({ control }: { control: StepFormControl }) {
  const formatter = useFormatter();
  const recurrence = useWatch({ control, name: 'recurrence' });
  return (
    <Section title="Schedule">
      <FormSelectField
        control={control}
        name="recurrence"
        label="Repeat"
        options={RECURRENCE_OPTIONS}
      />
      {recurrence === 'weekdays' && <WeekdaysField control={control} />}
      {recurrence === 'every_n' && (
        <FormNumberField
          control={control}
          name="everyN"
          label="Every"
          suffix="days"
          hint={`Half days work too: ${formatter.formatNumber(3.5)} is twice a week.`}
        />
      )}
      {recurrence === 'after_last_session' && (
        <FormNumberField
          control={control}
          name="everyN"
          label="Days after the last session"
          integer
          suffix="days"
          hint="Until you log a session, it is due on the start date."
        />
      )}
      <FormTimeField control={control} name="timeOfDay" label="Time" />
    </Section>
  );
}
