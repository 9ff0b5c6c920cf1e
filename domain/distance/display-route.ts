import simplify from 'simplify-js';

import { measurePathM, projectToMeters } from './geometry';
import type { Coordinate } from './types';

export const MAX_DISPLAY_POINT_COUNT = 2000;
export const MAX_THUMBNAIL_POINT_COUNT = 50;
const INITIAL_TOLERANCE_M = 0.5;
const TOLERANCE_GROWTH = 1.3;

/** One polyline for each route section. */
export type RouteSections = readonly (readonly Coordinate[])[];

interface RoutePoint extends Coordinate {
  sectionIndex: number;
}

/**
 * The route to draw, of at most 2,000 points. On overflow it is simplified to half of that, so
 * the amortized cost of a point is constant.
 */
export class DisplayRoute {
  private points: RoutePoint[] = [];

  /** `points` are the accepted fixes so far, in time order. */
  constructor(points: readonly RoutePoint[] = []) {
    for (const point of points) this.addPoint(point);
  }

  addPoint({ latitude, longitude, sectionIndex }: RoutePoint): void {
    if (this.points.length === MAX_DISPLAY_POINT_COUNT) {
      this.points = simplifyRoute(this.points, MAX_DISPLAY_POINT_COUNT / 2);
    }
    this.points.push({ latitude, longitude, sectionIndex });
  }

  /** Returns new arrays on each call. */
  getSections(): RouteSections {
    return toSections(this.points);
  }

  /** Returns the route in at most 50 points, for a list row. */
  createThumbnail(): RouteSections {
    return toSections(simplifyRoute(this.points, MAX_THUMBNAIL_POINT_COUNT));
  }
}

/** Groups `points`, which are in time order, into one array for each section. */
export function groupBySection<Point extends RoutePoint>(points: readonly Point[]): Point[][] {
  const sections: Point[][] = [];
  for (const point of points) {
    const section = sections.at(-1);
    if (section?.[0]?.sectionIndex === point.sectionIndex) section.push(point);
    else sections.push([point]);
  }
  return sections;
}

function toSections(points: readonly RoutePoint[]): RouteSections {
  return groupBySection(points).map((section) =>
    section.map(({ latitude, longitude }) => ({ latitude, longitude })),
  );
}

/** Raises the Douglas-Peucker tolerance until at most `maxPointCount` points remain. */
function simplifyRoute(points: RoutePoint[], maxPointCount: number): RoutePoint[] {
  // A section keeps its two end points at any tolerance, which limits the number of sections.
  const sections = keepLongestSections(groupBySection(points), maxPointCount / 2).map((section) =>
    section.map((point) => ({ ...projectToMeters(point, section[0] ?? point), point })),
  );
  let simplified = sections.flat();
  let toleranceM = INITIAL_TOLERANCE_M;
  while (simplified.length > maxPointCount) {
    // simplify returns a subset of its input objects, although its type drops their other fields.
    simplified = sections.flatMap((section) => simplify(section, toleranceM) as typeof section);
    toleranceM *= TOLERANCE_GROWTH;
  }
  return simplified.map(({ point }) => point);
}

function keepLongestSections(sections: RoutePoint[][], maxCount: number): RoutePoint[][] {
  if (sections.length <= maxCount) return sections;
  return sections
    .map((section, index) => ({ section, index, pathM: measurePathM(section) }))
    .sort((a, b) => b.pathM - a.pathM)
    .slice(0, maxCount)
    .sort((a, b) => a.index - b.index)
    .map(({ section }) => section);
}
