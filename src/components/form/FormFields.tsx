import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

import type { Option } from '../ui/Option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { NumberField, type NumberFieldProps } from './NumberField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { TimeField, type TimeFieldProps } from './TimeField';

interface Binding<Values extends FieldValues, Output, Name = FieldPath<Values>> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

type UnboundProps<Props> = Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error' | 'ref'>;

function useBinding<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  binding: Binding<Values, Output, Name>,
) {
  const { field, fieldState } = useController(binding);
  const { ref, value, onChange, onBlur } = field;
  return { value, onChange, onBlur, fieldProps: { ref, error: fieldState.error?.message } };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & UnboundProps<TextFieldProps>) {
  const { value = '', onChange, onBlur, fieldProps } = useBinding({ control, name });
  return (
    <TextField onBlur={onBlur} {...props} {...fieldProps} value={value} onChangeText={onChange} />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & UnboundProps<NumberFieldProps>) {
  const { value = '', onChange, onBlur, fieldProps } = useBinding({ control, name });
  return (
    <NumberField onBlur={onBlur} {...props} {...fieldProps} value={value} onChangeText={onChange} />
  );
}

/** A cleared date is the empty string, because react-hook-form reads `undefined` as the default. */
export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...props
}: Binding<Values, Output> & UnboundProps<DateFieldProps> & { clearable?: boolean }) {
  const { value, onChange, fieldProps } = useBinding({ control, name });
  const onClear = clearable ? () => onChange('') : undefined;
  return (
    <DateField onClear={onClear} {...props} {...fieldProps} value={value} onChange={onChange} />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & UnboundProps<TimeFieldProps>) {
  const { value, onChange, fieldProps } = useBinding({ control, name });
  return <TimeField {...props} {...fieldProps} value={value} onChange={onChange} />;
}

export function FormSelectField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  ...props
}: Binding<Values, Output, Name> & UnboundProps<SelectFieldProps<FieldPathValue<Values, Name>>>) {
  const { value, onChange, fieldProps } = useBinding({ control, name });
  return <SelectField {...props} {...fieldProps} value={value} onChange={onChange} />;
}

interface SegmentedFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  disabled?: boolean;
}

export function FormSegmentedField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  options,
  disabled,
  ...props
}: Binding<Values, Output, Name> &
  UnboundProps<SegmentedFieldProps<FieldPathValue<Values, Name>>>) {
  const { value, onChange, fieldProps } = useBinding({ control, name });
  return (
    <Field {...props} {...fieldProps}>
      <SegmentedControl
        label={props.label}
        options={options}
        disabled={disabled}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & UnboundProps<SwitchRowProps>) {
  const { value, onChange } = useBinding({ control, name });
  return <SwitchRow {...props} value={Boolean(value)} onChange={onChange} />;
}
