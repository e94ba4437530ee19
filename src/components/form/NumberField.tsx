import { TextField, type TextFieldProps } from './TextField';
import { useInputStyles } from './useInputStyles';

export interface NumberFieldProps extends TextFieldProps {
  /** Shows a keypad without a decimal separator. */
  integer?: boolean;
}

/** Holds the text exactly as typed. `parseDecimalInput` turns it into a number. */
export function NumberField({ integer, ...props }: NumberFieldProps) {
  const styles = useInputStyles();
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      autoCorrect={false}
      autoComplete="off"
      inputStyle={props.value ? styles.number : undefined}
      {...props}
    />
  );
}
