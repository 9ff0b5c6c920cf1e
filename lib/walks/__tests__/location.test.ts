import { expectWithin } from '@/test/expect-within';

import { createHarness } from './recorder-harness';

const HEIGHT_STRIDE_M = 1.7 * 0.415;

let harness;
let locationState;

beforeEach(async () => {
  harness = await createHarness();
  locationState = harness.phone.locationTracker.state;
});

afterEach(() => jest.restoreAllMocks());

test.each(['denied', 'approximate', 'servicesOff', 'unknown'])(
  'with access "%s" the walk is measured by steps, without a route',
  async (access) => {
    locationState.access = access;
    await harness.startWalk();
    await harness.walk(100, { stepsPerMinute: 120 });

    expect(harness.state.walk.gpsStatus).toBe(access);
    expect(locationState.isRunning).toBe(false);
    const walk = await harness.finish();
    expect(walk.sections).toEqual([]);
    expect(walk.distanceM).toBeCloseTo(200 * HEIGHT_STRIDE_M);
  },
);

test('updates start when access is granted in Settings during the walk', async () => {
  locationState.access = 'denied';
  await harness.startWalk();
  await harness.setForeground(false);
  locationState.access = 'precise';
  await harness.setForeground(true);

  expect(locationState.isRunning).toBe(true);
});

test('location services switched off during the walk are noticed', async () => {
  await harness.startWalk();
  await harness.walk(10);
  locationState.access = 'servicesOff';
  await harness.walk(20);

  expect(harness.state.walk.gpsStatus).toBe('servicesOff');
});

test('a failure to start updates is shown and retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  locationState.failsToStart = true;
  await harness.startWalk();
  expect(harness.state.walk).toMatchObject({ status: 'recording', gpsStatus: 'failed' });

  locationState.failsToStart = false;
  await harness.walk(10);

  expect(harness.state.walk.gpsStatus).toBe('good');
});

test('a lost signal splits the route, and steps measure the gap', async () => {
  await harness.startWalk();
  await harness.walk(60);
  await harness.walk(60, { hasSignal: false });
  expect(harness.state.walk.gpsStatus).toBe('lost');
  await harness.walk(60);

  const walk = await harness.finish();

  expect(walk.sections).toHaveLength(2);
  expectWithin(walk.distanceM, 2 * 84 + 114 * HEIGHT_STRIDE_M, 0.02);
});

test.each([
  ['pausing', (recorder) => recorder.pauseWalk()],
  ['turning the map off', (recorder) => recorder.setMapOn(false)],
  ['finishing', (recorder) => recorder.finishWalk()],
])('%s stops location updates', async (_name, runCommand) => {
  await harness.startWalk();
  expect(locationState.isRunning).toBe(true);

  await runCommand(harness.recorder);

  expect(locationState.isRunning).toBe(false);
});

test('a launch stops updates that no walk owns', async () => {
  await harness.kill();
  locationState.isRunning = true;
  await harness.launch({ isForeground: false });

  expect(locationState.isRunning).toBe(false);
});

test('a batch is sorted, and its duplicate, stale and future fixes are dropped', async () => {
  await harness.startWalk();
  const startMs = harness.phone.clock.now();
  await harness.wait(3);
  const fixes = [3, 1, 3600, 2, 2, -5].map((offsetSec) => ({
    timestampMs: startMs + offsetSec * 1000,
    latitude: 51 + offsetSec * 1e-5,
    longitude: 0,
    accuracyM: 5,
  }));

  await harness.phone.locationTracker.deliverFixes(fixes);

  const [section] = harness.state.walk.route;
  expect(section.map(({ latitude }) => latitude)).toEqual([1, 2, 3].map((sec) => 51 + sec * 1e-5));
});
