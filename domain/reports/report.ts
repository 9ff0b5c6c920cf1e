import { GOAL_METRIC_KEYS } from '../activity/goal-metrics';
import type { DatedWeight } from '../body/weight-entry';
import type { Metric } from '../metrics';
import type { DateKey, TimeRange } from '../time';
import type { DateRange, Period } from './periods';

/** A metric whose values add up over time. */
export type SummedMetric = Exclude<Metric, 'weight'>;

/** The `Day` fields that hold each activity metric and its goal. */
export const ACTIVITY_METRIC_KEYS = {
  ...GOAL_METRIC_KEYS,
  activeMinutes: { valueKey: 'activeMin', goalKey: null },
} as const;

/** One day of one metric, in storage units. */
export interface DayValue {
  date: DateKey;
  value: number;
  /** The goal that applied on `date`. Active minutes have none. */
  goal: number | null;
}

export interface HourValue extends TimeRange {
  value: number;
}

interface ReportBase {
  period: Period;
  today: DateKey;
  /** The date of the metric's first record in any period. */
  firstRecordDate: DateKey | null;
}

export interface SummedReport extends ReportBase {
  metric: SummedMetric;
  /** One value for each date of `period`. */
  days: DayValue[];
  /** Empty unless `period` is a day. */
  hours: HourValue[];
  /** One value for each date of the comparison range. */
  previousDays: DayValue[];
  /** The hours of the last of `previousDays`. Empty unless `period` contains `today`. */
  previousHours: HourValue[];
}

export interface WeightReport extends ReportBase {
  metric: 'weight';
  /** `period`, or for a day the month that ends with it. */
  chartRange: DateRange;
  /** The weights in `chartRange`, oldest first. */
  weights: DatedWeight[];
  /** The weights in the comparison range, or for a day the last earlier weight. */
  previousWeights: DatedWeight[];
}

export type Report = SummedReport | WeightReport;
