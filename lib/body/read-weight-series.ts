import type { DatedWeight } from '@/domain/body/weight-entry';
import { getWeightDateRange, type WeightRange } from '@/domain/body/weight-ranges';
import type { DateRange } from '@/domain/reports/periods';
import type { DateKey } from '@/domain/time';

import type { Session } from '../database/database';
import { findFirstWeightDate, listWeights } from '../database/repositories/weight';

export interface WeightSeries {
  range: WeightRange;
  dateRange: DateRange;
  /** Oldest first. */
  weights: DatedWeight[];
}

export async function readWeightSeries(
  session: Session,
  range: WeightRange,
  today: DateKey,
): Promise<WeightSeries> {
  const dateRange = getWeightDateRange(range, today, await findFirstWeightDate(session));
  const weights = await listWeights(session, dateRange.firstDate, dateRange.lastDate);
  return { range, dateRange, weights };
}
