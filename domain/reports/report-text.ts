import { calculateWeightChangeKg } from '../body/weight-ranges';
import type { Formatter } from '../format/formatter';
import { toDisplayValue } from '../units/conversions';
import { roundToDigits } from '../units/rounding';
import { WAKING_HOUR_COUNT } from './goal-progress';
import { containsDate, type PeriodKind } from './periods';
import type { Report, SummedReport, WeightReport } from './report';
import { calculatePreviousAverage, listCountedDays, summarizeDays } from './summary';
import { summarizeWeights } from './weight-summary';

export interface ComparisonText {
  direction: 'up' | 'down' | 'equal' | 'unknown';
  title: string;
  detail: string;
}

const UNFINISHED_PERIOD_NAMES: Record<PeriodKind, string> = {
  day: 'this time yesterday',
  week: 'this time last week',
  month: 'this time last month',
  year: 'this time last year',
};

export function formatPeriodTitle({ period, today }: Report, formatter: Formatter): string {
  const { kind, firstDate, lastDate } = period;
  switch (kind) {
    case 'day':
      return `${formatter.formatWeekday(firstDate, 'long')}, ${formatter.formatShortDate(firstDate, today)}`;
    case 'week':
      return formatter.formatDateRange(firstDate, lastDate, today);
    case 'month':
      return formatter.formatMonthAndYear(firstDate);
    case 'year':
      return firstDate.slice(0, 4);
  }
}

/** Returns the legend of the chart's goal line, or null for a metric without a goal. */
export function describeGoalLine(report: SummedReport, formatter: Formatter): string | null {
  const countedDays = listCountedDays(report.days, report);
  const goal = (countedDays.at(-1) ?? report.days.at(-1))?.goal;
  if (!goal) return null;
  const goalText = formatter.formatMetric(report.metric, goal);
  if (report.period.kind === 'day') return `${goalText} over ${WAKING_HOUR_COUNT} hours`;
  const isConstant = countedDays.every((day) => day.goal === goal);
  return isConstant ? `${goalText} a day` : 'as it was on each day';
}

function getPreviousPeriodName({ period, today }: Report): string {
  return containsDate(period, today)
    ? UNFINISHED_PERIOD_NAMES[period.kind]
    : `the ${period.kind} before`;
}

function describeMissingComparison({ period }: Report): ComparisonText {
  return {
    direction: 'unknown',
    title: 'Nothing to compare with',
    detail: `There’s no record from the same point in the ${period.kind} before.`,
  };
}

/** Returns null when the period itself has no counted day. */
export function describeSummedComparison(
  report: SummedReport,
  nowMs: number,
  formatter: Formatter,
): ComparisonText | null {
  const summary = summarizeDays(report.days, report);
  if (!summary) return null;
  const previousAverage = calculatePreviousAverage(report, nowMs);
  if (previousAverage === null) return describeMissingComparison(report);

  const { metric, period } = report;
  const name = getPreviousPeriodName(report);
  const rateSuffix = period.kind === 'day' ? '' : ' a day';
  const difference = Math.abs(summary.average - previousAverage);
  const hasBaseline = toDisplayValue(metric, previousAverage, formatter.units) > 0;
  const isEqual =
    toDisplayValue(metric, difference, formatter.units) === 0 ||
    (hasBaseline && roundToDigits(difference / previousAverage, 2) === 0);
  if (isEqual) {
    const detail = `It was ${formatter.formatMetric(metric, previousAverage)}${rateSuffix} then`;
    return { direction: 'equal', title: `About the same as ${name}`, detail };
  }

  const isHigher = summary.average > previousAverage;
  const word = isHigher ? 'more' : 'less';
  return {
    direction: isHigher ? 'up' : 'down',
    title: hasBaseline
      ? `${formatter.formatPercent(difference / previousAverage)} ${word} than ${name}`
      : `More than ${name}`,
    detail: `${isHigher ? 'Up' : 'Down'} by about ${formatter.formatMetric(metric, difference)}${rateSuffix}`,
  };
}

/** Returns null when the period itself has no weight. */
export function describeWeightComparison(
  report: WeightReport,
  formatter: Formatter,
): ComparisonText | null {
  const { period, today, weights, previousWeights } = report;
  const summary = summarizeWeights(weights.filter(({ date }) => containsDate(period, date)));
  if (!summary) return null;
  const previousSummary = summarizeWeights(previousWeights);
  const [previousWeight] = previousWeights;
  if (!previousSummary || !previousWeight) return describeMissingComparison(report);

  const isDay = period.kind === 'day';
  const name = isDay
    ? `on ${formatter.formatShortDate(previousWeight.date, today)}`
    : getPreviousPeriodName(report);
  const previousText = formatter.formatMetric('weight', previousSummary.averageKg);
  const detail = isDay
    ? `You weighed ${previousText} then`
    : `Your average was ${previousText} then`;
  const changeKg = calculateWeightChangeKg(
    previousSummary.averageKg,
    summary.averageKg,
    formatter.units,
  );
  if (changeKg === 0) return { direction: 'equal', title: `The same as ${name}`, detail };

  const amount = formatter.formatMetric('weight', Math.abs(changeKg));
  return changeKg > 0
    ? { direction: 'up', title: `${amount} more than ${name}`, detail }
    : { direction: 'down', title: `${amount} less than ${name}`, detail };
}
