import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactNode } from 'react';

import type { TimePickerProps } from '../../src/components/native/timePicker';
import { TextField } from '../../src/components/TextField';

const TIME_PATTERN = 'h:mm a';

/** A text field that takes a time such as "1:30 PM". */
export function FakeTimePicker({ label, value, onChange, onClose }: TimePickerProps): ReactNode {
  const date = new Date(2000, 0, 1, value.hour, value.minute);

  function parseTime(text: string): void {
    const time = parse(text.trim(), TIME_PATTERN, date);
    if (isValid(time)) onChange({ hour: time.getHours(), minute: time.getMinutes() });
  }

  return (
    <TextField
      label={`Type the ${label.toLowerCase()}`}
      hint="A phone shows its own time picker here."
      defaultValue={format(date, TIME_PATTERN)}
      autoFocus
      onChangeText={parseTime}
      onSubmitEditing={onClose}
    />
  );
}
