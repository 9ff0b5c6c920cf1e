import fc from 'fast-check';

import { DisplayRoute, MAX_DISPLAY_POINT_COUNT, MAX_THUMBNAIL_POINT_COUNT } from '../display-route';
import { measurePathM } from '../geometry';
import { createFix } from './synthetic-walk';

/** Returns a wave that advances 1 m east with each point. */
function createWave(pointCount: number, sectionLength = Infinity) {
  return Array.from({ length: pointCount }, (_, index) => ({
    ...createFix(index, index, 60 * Math.sin(index / 150)),
    sectionIndex: Math.floor(index / sectionLength),
  }));
}

const SIX_HOURS = createWave(21_600);

test('keeps every point of a short route', () => {
  expect(new DisplayRoute(createWave(500)).getSections()[0]).toHaveLength(500);
});

test('keeps the length of a six-hour route within 1%', () => {
  const [section] = new DisplayRoute(SIX_HOURS).getSections();

  expect(measurePathM(section!) / measurePathM(SIX_HOURS)).toBeGreaterThan(0.99);
});

test('keeps both end points of each section', () => {
  const points = createWave(6000, 2000);
  const sections = new DisplayRoute(points).createThumbnail();

  expect(sections.flatMap((section) => [section[0]!.longitude, section.at(-1)!.longitude])).toEqual(
    [0, 1999, 2000, 3999, 4000, 5999].map((index) => points[index]!.longitude),
  );
});

test('stays within the point limits for any length and number of sections', () => {
  const lengths = fc.noBias(fc.integer({ min: 1, max: 8000 }));
  fc.assert(
    fc.property(lengths, fc.constantFrom(1, 2, 45, 700, Infinity), (pointCount, sectionLength) => {
      const route = new DisplayRoute(createWave(pointCount, sectionLength));

      expect(route.getSections().flat().length).toBeLessThanOrEqual(MAX_DISPLAY_POINT_COUNT);
      expect(route.createThumbnail().flat().length).toBeLessThanOrEqual(MAX_THUMBNAIL_POINT_COUNT);
    }),
    { numRuns: 20 },
  );
});

test('has no sections before the first fix', () => {
  expect(new DisplayRoute().createThumbnail()).toEqual([]);
});

test('simplifies a straight line across the antimeridian to its end points', () => {
  const points = Array.from({ length: 100 }, (_, index) => ({
    latitude: index * 1e-5,
    longitude: (index < 50 ? 180 : -180) + (index - 50) * 1e-5,
    sectionIndex: 0,
  }));

  expect(new DisplayRoute(points).createThumbnail()[0]).toHaveLength(2);
});
