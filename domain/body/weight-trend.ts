import { countDaysBetween } from '../date-keys';
import type { DatedWeight } from './weight-entry';

const MAX_SAMPLE_COUNT = 60;
const MIN_BANDWIDTH_DAYS = 9;
/** The kernel's standard deviation as a fraction of the days that the weights span. */
const BANDWIDTH_RATIO = 0.035;
/** In days squared. It keeps the slope finite when a weight has no neighbour in the kernel. */
const VARIANCE_FLOOR = 1e-6;

interface Observation {
  dayIndex: number;
  kg: number;
}

/**
 * Smooths `weights`, oldest first, by local linear regression with a Gaussian kernel. Unlike a
 * moving average it does not lag, and it allows uneven intervals. The result has at most
 * `MAX_SAMPLE_COUNT` + 1 points, including the first and the last date.
 */
export function calculateWeightTrend(weights: readonly DatedWeight[]): DatedWeight[] {
  const [first] = weights;
  if (!first || weights.length < 2) return [];
  const observations = weights.map((weight) => ({
    ...weight,
    dayIndex: countDaysBetween(first.date, weight.date),
  }));
  const spanDays = observations.at(-1)?.dayIndex ?? 0;
  const bandwidthDays = Math.max(MIN_BANDWIDTH_DAYS, spanDays * BANDWIDTH_RATIO);
  const stride = Math.ceil(weights.length / MAX_SAMPLE_COUNT);

  return observations
    .filter((_, index) => index % stride === 0 || index === weights.length - 1)
    .map(({ date, dayIndex }) => ({ date, kg: estimateKg(observations, dayIndex, bandwidthDays) }));
}

function estimateKg(observations: Observation[], dayIndex: number, bandwidthDays: number): number {
  const sums = { factor: 0, x: 0, y: 0, xx: 0, xy: 0 };
  for (const observation of observations) {
    const x = observation.dayIndex - dayIndex;
    const factor = Math.exp(-((x / bandwidthDays) ** 2) / 2);
    sums.factor += factor;
    sums.x += factor * x;
    sums.y += factor * observation.kg;
    sums.xx += factor * x * x;
    sums.xy += factor * x * observation.kg;
  }
  const meanX = sums.x / sums.factor;
  const meanY = sums.y / sums.factor;
  const variance = sums.xx / sums.factor - meanX ** 2;
  const covariance = sums.xy / sums.factor - meanX * meanY;
  return meanY - (covariance / Math.max(variance, VARIANCE_FLOOR)) * meanX;
}
