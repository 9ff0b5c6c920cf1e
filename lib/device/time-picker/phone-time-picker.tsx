import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, useColorScheme } from 'react-native';

import { combineDateAndTime, toClockTime } from '@/domain/clock-time';
import { createDateFormatter } from '@/domain/format/date-formatter';
import type { LocaleSettings } from '@/domain/locale';

import { FONT_FAMILIES, PALETTES, RADII, SPACING, TYPOGRAPHY } from '../../theme';
import type { TimePickerProps } from './time-picker-props';

/** The picker edits a `Date`. No time zone changed its clocks on this one, so every time exists. */
const REFERENCE_DATE = '2001-01-10';

function toPickerValue(time: string): Date {
  return new Date(combineDateAndTime(REFERENCE_DATE, time));
}

/** Returns the system's compact picker on iOS, and a button that opens its dialog on Android. */
export function createPhoneTimePicker(locale: LocaleSettings): ComponentType<TimePickerProps> {
  const { formatClockTime } = createDateFormatter(locale);

  function IosTimePicker({ accessibilityLabel, time, onChange }: TimePickerProps): ReactElement {
    return (
      <DateTimePicker
        mode="time"
        display="compact"
        accessibilityLabel={accessibilityLabel}
        value={toPickerValue(time)}
        onValueChange={(_event, date) => onChange(toClockTime(date))}
      />
    );
  }

  function AndroidTimePicker({
    accessibilityLabel,
    time,
    onChange,
  }: TimePickerProps): ReactElement {
    const colors = PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];

    function openDialog(): void {
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: locale.uses24HourClock,
        value: toPickerValue(time),
        onValueChange: (_event, date) => onChange(toClockTime(date)),
      });
    }

    return (
      <Pressable
        role="button"
        aria-label={`${accessibilityLabel}, ${formatClockTime(time)}`}
        android_ripple={{ color: colors.border, foreground: true }}
        onPress={openDialog}
        style={[styles.button, { backgroundColor: colors.fill }]}
      >
        <Text
          maxFontSizeMultiplier={TYPOGRAPHY.body.maxScale}
          style={[styles.label, { color: colors.text }]}
        >
          {formatClockTime(time)}
        </Text>
      </Pressable>
    );
  }

  return Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;
}

const styles = StyleSheet.create({
  button: {
    minHeight: SPACING.touch,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.field,
  },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: TYPOGRAPHY.body.fontSize },
});
