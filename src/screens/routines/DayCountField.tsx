import { useWatch } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

import { FormNumberField } from '@/components/form/FormFields';
import { useFormatter } from '@/hooks/useFormatter';

import type { StepFormControl } from './stepFormValues';

interface DayCountFieldProps {
  control: StepFormControl;
  name: `phases.${number}.lengthDays` | 'onDays' | 'offDays' | 'pauseDayCount';
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** Whole days. Protocols are often stated in weeks, so whole weeks are confirmed below the input. */
export function DayCountField(props: DayCountFieldProps) {
  const formatter = useFormatter();
  const weekCount = Number(useWatch({ control: props.control, name: props.name })) / 7;
  const isWholeWeeks = Number.isInteger(weekCount) && weekCount > 0;
  return (
    <FormNumberField
      {...props}
      integer
      suffix="days"
      hint={isWholeWeeks ? formatter.formatCount(weekCount, 'week') : undefined}
    />
  );
}
