import { clsx } from 'clsx';
import { addMonths } from 'date-fns/addMonths';
import { setDay } from 'date-fns/setDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { createContext, type ReactElement, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MonthGrid from 'react-native-calendars/src/calendar';
import type { DateData } from 'react-native-calendars/src/types';

import { parseDateKey, toDateKey } from '@/domain/date-keys';
import type { Weekday } from '@/domain/locale';
import type { DateKey } from '@/domain/time';
import type { ColorToken } from '@/lib/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Pressable } from './pressable';
import { Text } from './text';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Seven days share one line, so their text cannot follow the font scale further. */
const MAX_DAY_SCALE = 1.4;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface CalendarGridProps {
  /** Any date of the month to show. */
  month: DateKey;
  selectedDate?: DateKey;
  onSelectDate: (date: DateKey) => void;
  firstWeekday: Weekday;
  /** A BCP 47 tag for the names of months and weekdays. */
  languageTag: string;
  /** The first selectable date. */
  minDate?: DateKey;
  /** The last selectable date. */
  maxDate?: DateKey;
  /** Dates that get a check mark and are announced with "goal reached". */
  goalDates?: readonly DateKey[];
  /** The colour of the check marks. Defaults to `success`. */
  goalColor?: ColorToken;
}

interface CalendarProps extends Omit<CalendarGridProps, 'month'> {
  /** The calendar opens on this date's month. */
  selectedDate: DateKey;
}

const CalendarContext = createContext<CalendarGridProps | null>(null);

/** A date picker: a `CalendarGrid` below the month's name and buttons that change the month. */
export function Calendar(gridProps: CalendarProps): ReactElement {
  const { selectedDate, languageTag, minDate, maxDate } = gridProps;
  const [monthDate, setMonthDate] = useState(() => shiftMonth(selectedDate, 0));

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="heading" isHeader aria-live="polite" className="flex-1">
          {formatDate(parseDateKey(monthDate), languageTag, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isDisabled={minDate !== undefined && monthDate <= minDate}
          onPress={() => setMonthDate(shiftMonth(monthDate, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={maxDate !== undefined && shiftMonth(monthDate, 1) > maxDate}
          onPress={() => setMonthDate(shiftMonth(monthDate, 1))}
        />
      </View>
      <CalendarGrid {...gridProps} month={monthDate} />
    </View>
  );
}

/** The days of one month, with no header. Each is named like "Sunday, January 10, 2027". */
export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const { month, firstWeekday, languageTag } = props;
  return (
    // The negative margin keeps each day 44 points wide in a window of 320.
    <View className="-mx-3.5 min-[360px]:-mx-1.5">
      <WeekdayNames
        month={parseDateKey(month)}
        firstWeekday={firstWeekday}
        languageTag={languageTag}
      />
      <CalendarContext value={props}>
        <MonthGrid
          key={month}
          initialDate={month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={Day}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarContext>
    </View>
  );
}

/** The grid is Gregorian, even where the default calendar of `languageTag` is not. */
function formatDate(date: Date, languageTag: string, options: Intl.DateTimeFormatOptions): string {
  return date.toLocaleDateString(languageTag, { ...options, calendar: 'gregory' });
}

/** Returns the first day of the month that is `monthCount` months after that of `date`. */
function shiftMonth(date: DateKey, monthCount: number): DateKey {
  return toDateKey(addMonths(startOfMonth(parseDateKey(date)), monthCount));
}

/** Replaces the library's header, which reads month names from a global locale table. */
function EmptyHeader(): null {
  return null;
}

interface WeekdayNamesProps extends Pick<CalendarGridProps, 'firstWeekday' | 'languageTag'> {
  month: Date;
}

function WeekdayNames({ month, firstWeekday, languageTag }: WeekdayNamesProps): ReactElement {
  return (
    <View aria-hidden className="flex-row py-1">
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={MAX_DAY_SCALE}
          className="flex-1 text-center"
        >
          {formatDate(setDay(month, firstWeekday + offset), languageTag, { weekday: 'narrow' })}
        </Text>
      ))}
    </View>
  );
}

function Day({ date }: { date?: DateData }): ReactElement | null {
  const calendar = use(CalendarContext);
  if (!calendar || !date) return null;

  const { dateString, day } = date;
  const { minDate = dateString, maxDate = dateString, goalColor = 'success' } = calendar;
  const isSelected = dateString === calendar.selectedDate;
  const isGoalDay = calendar.goalDates?.includes(dateString) ?? false;
  const name = formatDate(parseDateKey(dateString), calendar.languageTag, { dateStyle: 'full' });

  return (
    <Pressable
      aria-label={isGoalDay ? `${name}, goal reached` : name}
      accessibilityState={{ selected: isSelected }}
      isDisabled={dateString < minDate || dateString > maxDate}
      onPress={() => calendar.onSelectDate(dateString)}
      className={clsx('items-center justify-center rounded-full', isSelected && 'bg-primary')}
    >
      <Text
        weight={isSelected ? 'bold' : 'semibold'}
        color={isSelected ? 'background' : 'text'}
        maxFontSizeMultiplier={MAX_DAY_SCALE}
      >
        {day}
      </Text>
      {isGoalDay && (
        <View className="absolute -bottom-0.5 rounded-full bg-background">
          <Icon name="checkmark-circle" size={15} color={goalColor} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
