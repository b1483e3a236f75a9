import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconClock from '@tabler/icons-react-native/IconClock';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useServices } from '@/hooks/use-services';
import { formatTime } from '@/utils/format-date';

import { FieldFrame, type FieldFrameProps, useInputBoxStyles } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface DateTimeFieldProps extends Omit<FieldFrameProps, 'fill'> {
  mode: 'date' | 'time';
  timestamp: number;
  /** Receives `timestamp` with only its day, or only its time of day, replaced. */
  onChange(timestamp: number): void;
}

function combineDayAndTime(dayTimestamp: number, timeTimestamp: number): number {
  const time = new Date(timeTimestamp);

  return new Date(dayTimestamp).setHours(time.getHours(), time.getMinutes(), 0, 0);
}

/** Opens the native picker. Give it a full row: on iOS the picker unfolds below it. */
export function DateTimeField({
  mode,
  timestamp,
  onChange,
  ...frameProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices().platform;
  const boxStyles = useInputBoxStyles();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? format(timestamp, 'EEE, MMM d, yyyy') : formatTime(timestamp);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function handleChange(pickedTimestamp: number): void {
    onChange(
      mode === 'date'
        ? combineDayAndTime(pickedTimestamp, timestamp)
        : combineDayAndTime(timestamp, pickedTimestamp),
    );
  }

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        accessibilityLabel={frameProps.label}
        aria-valuetext={valueText}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[boxStyles.box, isOpen && boxStyles.focused]}
      >
        <Icon icon={mode === 'date' ? IconCalendar : IconClock} color="secondaryText" />
        <Text style={styles.value}>{valueText}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          accessibilityLabel={`${frameProps.label} picker`}
          timestamp={timestamp}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
