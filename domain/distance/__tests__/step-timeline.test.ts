import { StepTimeline } from '../step-timeline';

const FIRST_MINUTE = { startMs: 0, endMs: 60_000, steps: 120 };

test('spreads the steps of an interval evenly', () => {
  const count = new StepTimeline([FIRST_MINUTE]).countSteps({ startMs: 15_000, endMs: 45_000 });

  expect(count).toEqual({ steps: 60, knownMs: 30_000 });
});

test('counts overlapping intervals once', () => {
  const timeline = new StepTimeline([FIRST_MINUTE, { startMs: 0, endMs: 20_000, steps: 40 }]);

  expect(timeline.countSteps(FIRST_MINUTE).steps).toBe(120);
});

test('extrapolates over the few seconds that have not arrived yet', () => {
  expect(new StepTimeline([FIRST_MINUTE]).estimateSteps({ startMs: 0, endMs: 65_000 })).toBeCloseTo(
    130,
  );
});

test('reports unknown steps for a range that is half covered', () => {
  expect(new StepTimeline([FIRST_MINUTE]).estimateSteps({ startMs: 0, endMs: 120_000 })).toBeNull();
});

test('distinguishes zero steps from unknown steps', () => {
  expect(new StepTimeline([{ ...FIRST_MINUTE, steps: 0 }]).estimateSteps(FIRST_MINUTE)).toBe(0);
});
