import type { RouteSections } from '../distance/display-route';
import { projectToMeters } from '../distance/geometry';
import type { UnitSystem } from '../locale';

/** A shorter route is not enlarged further, which would show GPS jitter as a scribble. */
const MIN_EXTENT_M = 120;
const METERS_PER_FOOT = 0.3048;
const FEET_PER_MILE = 5280;
const SCALE_UNITS = {
  metric: [
    { unit: 'm', lengthM: 1 },
    { unit: 'km', lengthM: 1000 },
  ],
  imperial: [
    { unit: 'ft', lengthM: METERS_PER_FOOT },
    { unit: 'mi', lengthM: METERS_PER_FOOT * FEET_PER_MILE },
  ],
} as const;

/** In points, from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export interface Frame extends Point {
  width: number;
  height: number;
}

export interface RouteLayout {
  sections: Point[][];
  metersPerPoint: number;
}

export interface ScaleBar {
  /** In points. */
  width: number;
  length: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
}

/** Centres the route in `frame`, north up and undistorted. Returns null for an empty route. */
export function layOutRoute(route: RouteSections, frame: Frame): RouteLayout | null {
  const origin = route[0]?.[0];
  if (!origin || frame.width <= 0 || frame.height <= 0) return null;
  const projected = route.map((section) => section.map((point) => projectToMeters(point, origin)));
  const points = projected.flat();
  const horizontal = measureExtent(points.map(({ x }) => x));
  const vertical = measureExtent(points.map(({ y }) => y));
  const metersPerPoint = Math.max(horizontal.sizeM / frame.width, vertical.sizeM / frame.height);
  const sections = projected.map((section) =>
    section.map(({ x, y }) => ({
      x: frame.x + frame.width / 2 + (x - horizontal.centerM) / metersPerPoint,
      y: frame.y + frame.height / 2 - (y - vertical.centerM) / metersPerPoint,
    })),
  );
  return { sections, metersPerPoint };
}

/** Returns the longest bar of a round length (1, 2 or 5 × 10ⁿ) that fits in `maxWidth` points. */
export function selectScaleBar(
  metersPerPoint: number,
  maxWidth: number,
  units: UnitSystem,
): ScaleBar {
  const maxLengthM = metersPerPoint * maxWidth;
  const [small, large] = SCALE_UNITS[units];
  const { unit, lengthM } = maxLengthM >= large.lengthM ? large : small;
  const maxLength = maxLengthM / lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return { width: (length * lengthM) / metersPerPoint, length, unit };
}

function measureExtent(valuesM: readonly number[]): { centerM: number; sizeM: number } {
  const minM = Math.min(...valuesM);
  const maxM = Math.max(...valuesM);
  return { centerM: (minM + maxM) / 2, sizeM: Math.max(MIN_EXTENT_M, maxM - minM) };
}
