import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/platform/date-time-picker';
import { FILL_COLORS } from '@/theme/colors';

export function NativeDateTimePicker({
  mode,
  accessibilityLabel,
  timestamp,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  // Android resets the open dialog whenever a callback's identity changes, so the callbacks are kept stable.
  const callbacksRef = useRef({ onChange, onClose });
  useEffect(() => {
    callbacksRef.current = { onChange, onClose };
  });

  const handleDismiss = useCallback(() => callbacksRef.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, date: Date) => {
    if (Platform.OS === 'android') callbacksRef.current.onClose();
    callbacksRef.current.onChange(date.getTime());
  }, []);

  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';

  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      accessibilityLabel={accessibilityLabel}
      accentColor={FILL_COLORS.success}
      value={new Date(timestamp)}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      // Android reports a dialog that failed to open only through onError.
      onError={handleDismiss}
    />
  );
}
