import { computeSum, pairConsecutive } from '../arrays';
import type { Coordinate } from './types';

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of a degree of latitude. */
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the great-circle distance between two coordinates. */
export function measureHaversineM(from: Coordinate, to: Coordinate): number {
  const latitudeSine = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  const haversine = latitudeSine ** 2 + cosineProduct * longitudeSine ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the sum of the haversine segments between consecutive `points`. */
export function measurePathM(points: readonly Coordinate[]): number {
  return computeSum(pairConsecutive(points).map(([from, to]) => measureHaversineM(from, to)));
}

/** Returns the straight-line distance from the first to the last of `points`. */
export function measureDisplacementM(points: readonly Coordinate[]): number {
  const first = points[0];
  const last = points.at(-1);
  return first && last ? measureHaversineM(first, last) : 0;
}

/** Projects `point` to metres east (`x`) and north (`y`) of `origin`, across the antimeridian too. */
export function projectToMeters(point: Coordinate, origin: Coordinate): { x: number; y: number } {
  const eastDegrees = ((point.longitude - origin.longitude + 540) % 360) - 180;
  return {
    x: eastDegrees * METERS_PER_DEGREE * Math.cos(origin.latitude * RADIANS_PER_DEGREE),
    y: (point.latitude - origin.latitude) * METERS_PER_DEGREE,
  };
}
