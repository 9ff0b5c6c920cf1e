import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import type { TimePickerProps } from '@/lib/device/time-picker/time-picker-props';

/** A time input follows the browser's own 12- or 24-hour format, so a label shows the app's. */
export function BrowserTimePicker({
  accessibilityLabel,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  const { formatClockTime } = useFormatter();
  return (
    <View className="min-h-touch justify-center rounded-field bg-fill px-card">
      <Text aria-hidden weight="bold">
        {formatClockTime(time)}
      </Text>
      <input
        type="time"
        required
        aria-label={accessibilityLabel}
        value={time}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onChange={({ target }) => {
          // The value is empty while one of its parts is cleared.
          if (target.value) onChange(target.value);
        }}
        style={{
          position: 'absolute',
          inset: 0,
          width: '100%',
          boxSizing: 'border-box',
          opacity: 0,
        }}
      />
    </View>
  );
}
