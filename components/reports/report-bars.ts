import type { ChartBar } from '@/components/charts/bar-plot';
import type { Formatter } from '@/domain/format/formatter';
import { WAKING_HOUR_COUNT } from '@/domain/reports/goal-progress';
import { listClockHours } from '@/domain/reports/hours';
import type { DayValue, SummedReport } from '@/domain/reports/report';
import { averageByMonth } from '@/domain/reports/summary';
import { isGoalMet, toDisplayValue } from '@/domain/units/conversions';

const HOUR_LABEL_INTERVAL = 6;
const DAY_LABEL_INTERVAL = 7;

/** Returns the bars of `report` in display units: hours, days, or monthly averages for a year. */
export function buildReportBars(
  report: SummedReport,
  nowMs: number,
  formatter: Formatter,
): ChartBar[] {
  switch (report.period.kind) {
    case 'day':
      return buildHourBars(report, nowMs, formatter);
    case 'week':
    case 'month':
      return buildDayBars(report, formatter);
    case 'year':
      return buildMonthBars(report, formatter);
  }
}

function buildHourBars(report: SummedReport, nowMs: number, formatter: Formatter): ChartBar[] {
  const { metric, period, hours, days } = report;
  const dayGoal = days[0]?.goal;
  const clockHours = listClockHours(period.firstDate, hours);

  return hours.map(({ startMs, value }, index) => {
    const clockHour = clockHours[index] ?? 0;
    const time = formatter.formatClockTime(`${String(clockHour).padStart(2, '0')}:00`);
    return {
      value: toDisplayValue(metric, value, formatter.units),
      goal: dayGoal
        ? toDisplayValue(metric, dayGoal / WAKING_HOUR_COUNT, formatter.units)
        : undefined,
      axisLabel:
        clockHour % HOUR_LABEL_INTERVAL === 0 ? formatter.formatHour(clockHour) : undefined,
      tooltip: startMs <= nowMs ? `${time}: ${formatter.formatMetric(metric, value)}` : undefined,
    };
  });
}

function buildDayBars(report: SummedReport, formatter: Formatter): ChartBar[] {
  const { metric, period, today, days } = report;

  return days.map((day, index) => {
    const name = `${formatter.formatWeekday(day.date, 'short')} ${formatter.formatShortDate(day.date, day.date)}`;
    const dayNumber =
      index % DAY_LABEL_INTERVAL === 0 ? formatter.formatNumber(index + 1) : undefined;
    return {
      ...buildGoalBar(report, day, formatter),
      axisLabel: period.kind === 'week' ? formatter.formatWeekday(day.date, 'narrow') : dayNumber,
      valueLabel: formatter.formatCompactMetric(metric, day.value),
      tooltip:
        day.date <= today ? `${name}: ${formatter.formatMetric(metric, day.value)}` : undefined,
    };
  });
}

function buildMonthBars(report: SummedReport, formatter: Formatter): ChartBar[] {
  return averageByMonth(report).map((month) => {
    const average = `${formatter.formatMetric(report.metric, month.value)} a day`;
    return {
      ...buildGoalBar(report, month, formatter),
      axisLabel: formatter.formatMonth(month.date, 'narrow'),
      tooltip:
        month.date <= report.today
          ? `${formatter.formatMonth(month.date, 'short')}: ${average}`
          : undefined,
    };
  });
}

function buildGoalBar(
  { metric }: SummedReport,
  { value, goal }: DayValue,
  { units }: Formatter,
): ChartBar {
  return {
    value: toDisplayValue(metric, value, units),
    ...(goal !== null && {
      goal: toDisplayValue(metric, goal, units),
      isGoalMet: isGoalMet(metric, value, goal, units),
    }),
  };
}
