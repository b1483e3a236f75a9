/** Mounted while its field is open. iOS draws it inline; Android opens a dialog and then calls `onClose`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  accessibilityLabel: string;
  timestamp: number;
  onChange(timestamp: number): void;
  onClose(): void;
}
