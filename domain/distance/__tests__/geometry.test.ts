import { measureHaversineM } from '../geometry';

test('haversine gives 55.6 km for a degree of longitude at latitude 60', () => {
  const distanceM = measureHaversineM(
    { latitude: 60, longitude: 0 },
    { latitude: 60, longitude: 1 },
  );

  expect(distanceM / 1000).toBeCloseTo(55.6, 1);
});
