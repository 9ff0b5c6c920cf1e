import { FixFilter } from '../fix-filter';
import { createFix, START_MS } from './synthetic-walk';

/** Returns a filter that has accepted one fix at the origin, 10 s after the start. */
function createFilter() {
  const filter = new FixFilter();
  filter.enable(START_MS);
  filter.filterFix(createFix(10, 0));
  return filter;
}

test.each([null, 0, -1, 30.1, NaN])('rejects an accuracy of %p', (accuracyM) => {
  expect(createFilter().filterFix({ ...createFix(11, 1), accuracyM })).toBeNull();
});

test('accepts an accuracy of 30 m', () => {
  expect(createFilter().filterFix(createFix(11, 1, 0, 30))?.sectionIndex).toBe(0);
});

test.each([NaN, 91])('rejects a latitude of %p', (latitude) => {
  expect(createFilter().filterFix({ ...createFix(60, 1), latitude })).toBeNull();
});

test.each([9, 10])('rejects a fix at %d s after one at 10 s', (elapsedSec) => {
  expect(createFilter().filterFix(createFix(elapsedSec, 1))).toBeNull();
});

test('rejects a fix that predates the last resume', () => {
  const filter = createFilter();
  filter.enable(START_MS + 20_000);

  expect(filter.filterFix(createFix(19, 1))).toBeNull();
});

test('rejects fixes while disabled', () => {
  const filter = createFilter();
  filter.disable();

  expect(filter.filterFix(createFix(11, 1))).toBeNull();
});

test.each([
  [11.9, 0],
  [12.1, undefined],
])('gives a fix at %d m/s the section %p', (speedMps, sectionIndex) => {
  expect(createFilter().filterFix(createFix(11, speedMps))?.sectionIndex).toBe(sectionIndex);
});

test('starts a new section at the third consecutive jump', () => {
  const filter = createFilter();
  const results = [11, 12, 13].map((second) => filter.filterFix(createFix(second, 800)));

  expect(results.map((fix) => fix?.sectionIndex)).toEqual([undefined, undefined, 1]);
});

test('keeps the section when jumps are not consecutive', () => {
  const filter = createFilter();
  [800, 800, 1, 800, 800].forEach((eastM, index) => filter.filterFix(createFix(11 + index, eastM)));

  expect(filter.filterFix(createFix(16, 2))?.sectionIndex).toBe(0);
});

test.each([
  [29, 0],
  [30, 1],
])('gives a fix after %d s of silence the section %d', (gapSec, sectionIndex) => {
  expect(createFilter().filterFix(createFix(10 + gapSec, 20))?.sectionIndex).toBe(sectionIndex);
});
