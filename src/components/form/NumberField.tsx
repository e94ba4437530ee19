import { getAmbiguousValues, parseDecimalInput } from '@/domain/decimalInput';
import { useFormatter } from '@/hooks/useFormatter';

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
  const { value, error, onChangeText } = props;
  return (
    <TextField
      inputMode={integer ? 'numeric' : 'decimal'}
      autoCorrect={false}
      autoComplete="off"
      inputStyle={value ? styles.number : undefined}
      footer={
        error && value ? <AmbiguousNumberChoices text={value} onChoose={onChangeText} /> : undefined
      }
      {...props}
    />
  );
}

interface AmbiguousNumberChoicesProps {
  text: string;
  onChoose?: (text: string) => void;
}

/** Offers both readings of text such as `5,000`. Renders nothing for any other text. */
function AmbiguousNumberChoices({ text, onChoose }: AmbiguousNumberChoicesProps) {
  const { preferences, formatInput } = useFormatter();
  const result = parseDecimalInput(text, preferences.decimalSeparator);
  if (!('error' in result) || result.error !== 'ambiguous') return null;
  const { groupedValue, decimalValue } = getAmbiguousValues(text);
  return (
    <ChipRow>
      {[formatInput(groupedValue), formatInput(decimalValue)].map((choice) => (
        <Chip key={choice} label={`Use ${choice}`} onPress={() => onChoose?.(choice)} />
      ))}
    </ChipRow>
  );
}
