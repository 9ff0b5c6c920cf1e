import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/domain/distance/geometry';
import type { Coordinate } from '@/domain/distance/types';

/** Where simulated and sample walks begin: Regent's Park, London. */
export const START_COORDINATE: Coordinate = { latitude: 51.5313, longitude: -0.157 };

/** Returns the point `distanceM` from `origin`, at `headingDegrees` clockwise from north. */
export function moveCoordinate(
  { latitude, longitude }: Coordinate,
  distanceM: number,
  headingDegrees: number,
): Coordinate {
  const distanceDegrees = distanceM / METERS_PER_DEGREE;
  const heading = headingDegrees * RADIANS_PER_DEGREE;
  const longitudeScale = Math.cos(latitude * RADIANS_PER_DEGREE);
  return {
    latitude: latitude + distanceDegrees * Math.cos(heading),
    longitude: longitude + (distanceDegrees * Math.sin(heading)) / longitudeScale,
  };
}
