import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { addYears } from 'date-fns/addYears';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';

import { addDaysToKey, parseDateKey, toDateKey } from '../date-keys';
import type { Weekday } from '../locale';
import type { DateKey } from '../time';

export type PeriodKind = 'day' | 'week' | 'month' | 'year';

/** An inclusive range of calendar dates. */
export interface DateRange {
  firstDate: DateKey;
  lastDate: DateKey;
}

export interface Period extends DateRange {
  kind: PeriodKind;
}

interface PeriodRule {
  getStart(date: Date, options: { weekStartsOn: Weekday }): Date;
  addPeriods(date: Date, periodCount: number): Date;
}

const PERIOD_RULES: Record<PeriodKind, PeriodRule> = {
  day: { getStart: (date) => date, addPeriods: addDays },
  week: { getStart: startOfWeek, addPeriods: addWeeks },
  month: { getStart: (date) => startOfMonth(date), addPeriods: addMonths },
  year: { getStart: (date) => startOfYear(date), addPeriods: addYears },
};

/** Moves `date` by `periodCount` periods. A day that the target month lacks becomes its last. */
export function shiftDate(date: DateKey, kind: PeriodKind, periodCount: number): DateKey {
  return toDateKey(PERIOD_RULES[kind].addPeriods(parseDateKey(date), periodCount));
}

/** Returns the period of this `kind` that contains `date`. */
export function getPeriod(kind: PeriodKind, date: DateKey, firstWeekday: Weekday): Period {
  const start = PERIOD_RULES[kind].getStart(parseDateKey(date), { weekStartsOn: firstWeekday });
  const firstDate = toDateKey(start);
  return { kind, firstDate, lastDate: addDaysToKey(shiftDate(firstDate, kind, 1), -1) };
}

export function containsDate({ firstDate, lastDate }: DateRange, date: DateKey): boolean {
  return firstDate <= date && date <= lastDate;
}

/** Returns the previous period, or only its matching part while `period` contains `today`. */
export function getComparisonRange(period: Period, today: DateKey): DateRange {
  return {
    firstDate: shiftDate(period.firstDate, period.kind, -1),
    lastDate: containsDate(period, today)
      ? shiftDate(today, period.kind, -1)
      : addDaysToKey(period.firstDate, -1),
  };
}
