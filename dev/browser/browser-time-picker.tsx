import type { ReactElement } from 'react';

import { useTheme } from '@/contexts/theme-context';
import type { TimePickerProps } from '@/lib/device/time-picker/time-picker-props';
import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from '@/lib/theme';

export function BrowserTimePicker({
  accessibilityLabel,
  time,
  onChange,
}: TimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  return (
    <input
      type="time"
      required
      aria-label={accessibilityLabel}
      value={time}
      onChange={({ target }) => {
        // The value is empty while one of its parts is cleared.
        if (target.value) onChange(target.value);
      }}
      style={{
        height: SPACING.touch,
        padding: `0 ${SPACING.gap}px`,
        border: 'none',
        borderRadius: RADII.field,
        background: colors.fill,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: FONT_FAMILIES.bold,
        fontSize: TYPOGRAPHY.body.fontSize,
      }}
    />
  );
}
