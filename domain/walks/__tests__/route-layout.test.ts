import fc from 'fast-check';

import { layOutRoute, selectScaleBar } from '../route-layout';

const FRAME = { x: 10, y: 20, width: 300, height: 200 };

test('every point of a route lies in the frame', () => {
  const coordinateArbitrary = fc.record({
    latitude: fc.double({ min: 50, max: 51, noNaN: true }),
    longitude: fc.double({ min: -1, max: 1, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (section) => {
      for (const { x, y } of layOutRoute([section], FRAME).sections[0]) {
        expect(Math.abs(x - 160)).toBeLessThan(150.001);
        expect(Math.abs(y - 120)).toBeLessThan(100.001);
      }
    }),
  );
});

test('north is up and east is right, across the antimeridian too', () => {
  const section = [
    { latitude: -17, longitude: 179.999 },
    { latitude: -16.998, longitude: -179.999 },
  ];

  const [start, end] = layOutRoute([section], FRAME).sections[0];

  expect(end.x).toBeGreaterThan(start.x);
  expect(end.y).toBeLessThan(start.y);
});

test('an empty route has no layout', () => {
  expect(layOutRoute([], FRAME)).toBeNull();
});

test.each([
  [3, 'metric', 200, 'm'],
  [30, 'metric', 2, 'km'],
  [3, 'imperial', 500, 'ft'],
  [30, 'imperial', 1, 'mi'],
])('the scale at %d m a point in %s units is %d %s', (metersPerPoint, units, length, unit) => {
  expect(selectScaleBar(metersPerPoint, 80, units)).toMatchObject({ length, unit });
});
