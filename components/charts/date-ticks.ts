import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import { countDaysBetween, listDateKeys, parseDateKey, toDateKey } from '@/domain/date-keys';
import type { Formatter } from '@/domain/format/formatter';
import type { DateRange } from '@/domain/reports/periods';
import type { DateKey } from '@/domain/time';

import type { AxisTick } from './chart-labels';

const MAX_TICK_COUNT = 4;
/** The longest span in days that each kind of label serves. */
const MAX_SPAN_DAYS = { weekday: 6, date: 62, month: 730 };
/** A wide label this close to an end, as a fraction of the span, would leave the plot. */
const EDGE_RATIO = 0.04;

/** Lists the x-axis labels of `range`. A tick's value is its number of days after `firstDate`. */
export function listDateTicks(range: DateRange, formatter: Formatter): AxisTick[] {
  const { firstDate, lastDate } = range;
  const spanDays = countDaysBetween(firstDate, lastDate);
  const interval = { start: parseDateKey(firstDate), end: parseDateKey(lastDate) };

  function createTicks(dates: DateKey[], format: (date: DateKey) => string): AxisTick[] {
    return dates.map((date) => ({ value: countDaysBetween(firstDate, date), label: format(date) }));
  }

  function thinTicks(ticks: AxisTick[]): AxisTick[] {
    const innerTicks = ticks.filter(({ value }) => value >= spanDays * EDGE_RATIO);
    const stride = Math.ceil(innerTicks.length / MAX_TICK_COUNT);
    return innerTicks.filter((_, index) => index % stride === 0);
  }

  if (spanDays <= MAX_SPAN_DAYS.weekday) {
    const dates = listDateKeys(firstDate, lastDate);
    return createTicks(dates, (date) => formatter.formatWeekday(date, 'narrow'));
  }
  if (spanDays <= MAX_SPAN_DAYS.date) {
    const dates = listDateKeys(firstDate, lastDate);
    return thinTicks(createTicks(dates, (date) => formatter.formatShortDate(date, date)));
  }
  if (spanDays <= MAX_SPAN_DAYS.month) {
    const dates = eachMonthOfInterval(interval).map(toDateKey);
    return thinTicks(createTicks(dates, (date) => formatter.formatMonth(date, 'short')));
  }
  const dates = eachYearOfInterval(interval).map(toDateKey);
  return thinTicks(createTicks(dates, (date) => date.slice(0, 4)));
}
