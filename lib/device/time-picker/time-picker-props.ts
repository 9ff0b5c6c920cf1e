export interface TimePickerProps {
  accessibilityLabel: string;
  /** HH:MM on the 24-hour clock. */
  time: string;
  onChange(time: string): void;
}
