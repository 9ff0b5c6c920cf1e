import type { Day } from '@/domain/activity/day';
import type { Metric } from '@/domain/metrics';
import {
  containsDate,
  type DateRange,
  getComparisonRange,
  type Period,
  shiftDate,
} from '@/domain/reports/periods';
import {
  ACTIVITY_METRIC_KEYS,
  type DayValue,
  type HourValue,
  type Report,
  type SummedMetric,
  type SummedReport,
  type WeightReport,
} from '@/domain/reports/report';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import {
  findFirstActivityDate,
  findFirstWaterDate,
  sumWaterByDate,
} from '../database/repositories/reports';
import {
  findFirstWeightDate,
  findWeightEntryBefore,
  listWeights,
} from '../database/repositories/weight';
import { resolveDays } from '../steps/resolve-days';
import { readHours } from './read-hours';

export interface ReportRequest {
  metric: Metric;
  period: Period;
  today: DateKey;
}

/** Reads only the rows of `period` and of its comparison range. */
export function readReport(
  session: Session,
  { metric, period, today }: ReportRequest,
): Promise<Report> {
  return metric === 'weight'
    ? readWeightReport(session, period, today)
    : readSummedReport(session, metric, period, today);
}

async function readSummedReport(
  session: Session,
  metric: SummedMetric,
  period: Period,
  today: DateKey,
): Promise<SummedReport> {
  const findFirstDate = metric === 'water' ? findFirstWaterDate : findFirstActivityDate;
  const current = await readRange(session, metric, period, period.kind === 'day');
  const comparisonRange = getComparisonRange(period, today);
  const previous = await readRange(session, metric, comparisonRange, containsDate(period, today));
  return {
    metric,
    period,
    today,
    firstRecordDate: await findFirstDate(session),
    days: current.days,
    hours: current.lastDayHours,
    previousDays: previous.days,
    previousHours: previous.lastDayHours,
  };
}

async function readRange(
  session: Session,
  metric: SummedMetric,
  range: DateRange,
  includesHours: boolean,
): Promise<{ days: DayValue[]; lastDayHours: HourValue[] }> {
  const days = await resolveDays(session, range.firstDate, range.lastDate);
  const lastDay = days.at(-1);
  return {
    days: await readDayValues(session, metric, range, days),
    lastDayHours: includesHours && lastDay ? await readHours(session, metric, lastDay) : [],
  };
}

async function readDayValues(
  session: Session,
  metric: SummedMetric,
  range: DateRange,
  days: Day[],
): Promise<DayValue[]> {
  if (metric === 'water') {
    const totalsMl = await sumWaterByDate(session, range.firstDate, range.lastDate);
    return days.map(({ date, waterGoalMl }) => ({
      date,
      value: totalsMl.get(date) ?? 0,
      goal: waterGoalMl,
    }));
  }
  const { valueKey, goalKey } = ACTIVITY_METRIC_KEYS[metric];
  return days.map((day) => ({
    date: day.date,
    value: day[valueKey],
    goal: goalKey && day[goalKey],
  }));
}

async function readWeightReport(
  session: Session,
  period: Period,
  today: DateKey,
): Promise<WeightReport> {
  const isDay = period.kind === 'day';
  const firstDate = isDay ? shiftDate(period.firstDate, 'month', -1) : period.firstDate;
  return {
    metric: 'weight',
    period,
    today,
    firstRecordDate: await findFirstWeightDate(session),
    chartRange: { firstDate, lastDate: period.lastDate },
    weights: await listWeights(session, firstDate, period.lastDate),
    previousWeights: await readPreviousWeights(session, period, today),
  };
}

async function readPreviousWeights(
  session: Session,
  period: Period,
  today: DateKey,
): Promise<WeightReport['previousWeights']> {
  if (period.kind === 'day') {
    const entry = await findWeightEntryBefore(session, period.firstDate);
    return entry ? [entry] : [];
  }
  const { firstDate, lastDate } = getComparisonRange(period, today);
  return listWeights(session, firstDate, lastDate);
}
