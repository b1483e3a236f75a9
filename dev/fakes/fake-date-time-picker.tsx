import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text-field';
import type { DateTimePickerProps } from '@/platform/date-time-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Takes the value as text, `2027-01-07` or `13:30`, where the native picker does not exist. */
export function FakeDateTimePicker({
  mode,
  accessibilityLabel,
  timestamp,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const pattern = PATTERNS[mode];

  function handleChangeText(text: string): void {
    const date = parse(text, pattern, timestamp);
    if (text.length === pattern.length && isValid(date)) onChange(date.getTime());
  }

  return (
    <TextField
      label={accessibilityLabel}
      defaultValue={format(timestamp, pattern)}
      onChangeText={handleChangeText}
      onSubmitEditing={onClose}
    />
  );
}
