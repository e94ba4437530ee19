import { getAmbiguousValues, parseDecimalInput } from '@/domain/decimalInput';
import { useFormatter } from '@/hooks/useFormatter';
import { describeDecimalInputError } from '@/strings/decimalInputErrors';

import { Chip, ChipRow } from '../ui/Chip';
import { TextField, type TextFieldProps } from './TextField';
import { useInputStyles } from './useInputStyles';

export interface NumberFieldProps extends TextFieldProps {
  /** Shows a keypad without a decimal separator. */
  integer?: boolean;
}

/** Holds the text exactly as typed. `parseDecimalInput` turns it into a number. */
export function NumberField({ integer, ...props }: NumberFieldProps) {
  const styles = useInputStyles();
  const { decimalSeparator } = useFormatter().preferences;
  const { value = '', error, onChangeText } = props;
  const result = parseDecimalInput(value, decimalSeparator);
  // The question shows before the form is submitted, because live figures wait for its answer.
  const isAmbiguous = 'error' in result && result.error === 'ambiguous';
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      autoCorrect={false}
      autoComplete="off"
      inputStyle={value ? styles.number : undefined}
      footer={isAmbiguous && <AmbiguousNumberChoices text={value} onChoose={onChangeText} />}
      {...props}
      error={isAmbiguous ? describeDecimalInputError('ambiguous', value, decimalSeparator) : error}
    />
  );
}

interface AmbiguousNumberChoicesProps {
  text: string;
  onChoose?: (text: string) => void;
}

/** Offers both readings of text such as `5,000`. */
function AmbiguousNumberChoices({ text, onChoose }: AmbiguousNumberChoicesProps) {
  const { formatInput } = useFormatter();
  const { groupedValue, decimalValue } = getAmbiguousValues(text);
  return (
    <ChipRow>
      {[formatInput(groupedValue), formatInput(decimalValue)].map((choice) => (
        <Chip key={choice} label={`Use ${choice}`} onPress={() => onChoose?.(choice)} />
      ))}
    </ChipRow>
  );
}
