import { useState } from 'react';

import { TextField } from '@/components/form/TextField';
import { localDateSchema, timeOfDaySchema } from '@/domain/records/fields';
import type { DatePicker, InlinePickerProps } from '@/services/datePicker/DatePicker';

interface ValidatedInputProps {
  label: string;
  initialText: string;
  isValid: (text: string) => boolean;
  onValidText: (text: string) => void;
}

function ValidatedInput({ label, initialText, isValid, onValidText }: ValidatedInputProps) {
  const [text, setText] = useState(initialText);
  return (
    <TextField
      label={label}
      value={text}
      error={isValid(text) ? undefined : 'Not a value that the picker offers.'}
      onChangeText={(nextText) => {
        setText(nextText);
        if (isValid(nextText)) onValidText(nextText);
      }}
    />
  );
}

function TextPicker({ mode, value, minimumDate, maximumDate, onChange }: InlinePickerProps) {
  const isValidDate = (text: string) =>
    localDateSchema.safeParse(text).success &&
    text >= (minimumDate ?? text) &&
    text <= (maximumDate ?? text);
  return (
    <>
      {mode !== 'time' && (
        <ValidatedInput
          label="Date (YYYY-MM-DD)"
          initialText={value.date}
          isValid={isValidDate}
          onValidText={(date) => onChange({ ...value, date })}
        />
      )}
      {mode !== 'date' && (
        <ValidatedInput
          label="Time (HH:mm)"
          initialText={value.time}
          isValid={(text) => timeOfDaySchema.safeParse(text).success}
          onValidText={(time) => onChange({ ...value, time })}
        />
      )}
    </>
  );
}

/** Takes the date and time as typed text, because the native picker draws nothing in a browser. */
export function createFakeDatePicker(): DatePicker {
  return { kind: 'inline', Picker: TextPicker };
}
