import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type {
  DatePickerRequest,
  DialogDatePicker,
  InlineDatePicker,
  WallClockTime,
} from '@/services/datePicker/DatePicker';
import { useTheme } from '@/theme/ThemeProvider';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';

interface DatePickerPromptProps extends Omit<
  DatePickerRequest,
  'uses24HourClock' | 'firstWeekday'
> {
  title: string;
  /** Called after `onClose`, unless the user cancelled. */
  onPick: (value: WallClockTime) => void;
  onClose: () => void;
}

/** Asks for a date or time while mounted: in the system's dialog on Android, else in a sheet. */
export function DatePickerPrompt({ title, onPick, onClose, ...options }: DatePickerPromptProps) {
  const { datePicker, locale } = useServices();
  const { uses24HourClock, firstWeekday } = locale.getPreferences();
  const request = { ...options, uses24HourClock, firstWeekday };

  function finish(value: WallClockTime | undefined) {
    onClose();
    if (value) onPick(value);
  }

  return datePicker.kind === 'dialog' ? (
    <DialogPrompt picker={datePicker} request={request} onFinish={finish} />
  ) : (
    <SheetPrompt picker={datePicker} request={request} onFinish={finish} title={title} />
  );
}

interface PromptProps<Picker> {
  picker: Picker;
  request: DatePickerRequest;
  onFinish: (value: WallClockTime | undefined) => void;
}

function DialogPrompt({ picker, request, onFinish }: PromptProps<DialogDatePicker>) {
  const openDialog = useEffectEvent(() => picker.open(request));
  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    void openDialog().then((value) => finish(value));
  }, []);
  return null;
}

function SheetPrompt({
  picker,
  request,
  onFinish,
  title,
}: PromptProps<InlineDatePicker> & { title: string }) {
  const { scheme, colors } = useTheme();
  const [value, setValue] = useState(request.value);
  return (
    <Sheet
      visible
      title={title}
      isContentDraggable={false}
      onClose={() => onFinish(undefined)}
      footer={<Button label="Done" onPress={() => onFinish(value)} />}
    >
      <picker.Picker
        {...request}
        value={value}
        onChange={setValue}
        colorScheme={scheme}
        accentColor={colors.accent}
      />
    </Sheet>
  );
}
