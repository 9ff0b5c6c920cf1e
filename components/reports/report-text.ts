import type { IconName } from '@/components/ui/icon';
import { calculateWeightChangeKg } from '@/domain/body/weight-ranges';
import type { Formatter } from '@/domain/format/formatter';
import { containsDate, type PeriodKind } from '@/domain/reports/periods';
import type { Report, SummedReport, WeightReport } from '@/domain/reports/report';
import { calculatePreviousAverage, summarizeDays } from '@/domain/reports/summary';
import { summarizeWeights } from '@/domain/reports/weight-summary';
import { toDisplayValue } from '@/domain/units/conversions';
import { roundToDigits } from '@/domain/units/rounding';

export interface ComparisonText {
  icon: IconName;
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

function getPreviousPeriodName({ period, today }: Report): string {
  return containsDate(period, today)
    ? UNFINISHED_PERIOD_NAMES[period.kind]
    : `the ${period.kind} before`;
}

function describeMissingComparison({ period }: Report): ComparisonText {
  return {
    icon: 'hourglass-outline',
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
    return { icon: 'remove', title: `About the same as ${name}`, detail };
  }

  const isHigher = summary.average > previousAverage;
  const word = isHigher ? 'more' : 'less';
  return {
    icon: isHigher ? 'trending-up' : 'trending-down',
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
  if (changeKg === 0) return { icon: 'remove', title: `The same as ${name}`, detail };

  const amount = formatter.formatMetric('weight', Math.abs(changeKg));
  return changeKg > 0
    ? { icon: 'trending-up', title: `${amount} more than ${name}`, detail }
    : { icon: 'trending-down', title: `${amount} less than ${name}`, detail };
}
