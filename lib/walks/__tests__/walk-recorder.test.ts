import { expectWithin } from '@/test/expect-within';

import { createHarness } from './recorder-harness';

let harness;

beforeEach(async () => {
  harness = await createHarness();
});

afterEach(() => jest.restoreAllMocks());

describe('live figures', () => {
  test('publishes time, distance, steps, pace, cadence and the route', async () => {
    await harness.startWalk();
    await harness.walk(120, { speedMps: 1.25, stepsPerMinute: 120 });

    const { walk } = harness.state;
    expect(walk).toMatchObject({ status: 'recording', activeSec: 120, steps: 240 });
    expect(walk).toMatchObject({ gpsStatus: 'good', isPaceGpsBacked: true });
    expectWithin(walk.distanceM, 150, 0.02);
    expectWithin(walk.paceSecPerKm, 800, 0.02);
    expectWithin(walk.cadenceSpm, 120, 0.02);
    expect(walk.route[0]).toHaveLength(120);
  });

  test('derives the time from the clock when no timer ran', async () => {
    await harness.startWalk({ isMapOn: false });
    await harness.setForeground(false);
    harness.phone.clock.advance(900_000);
    await harness.setForeground(true);

    expect(harness.state.walk.activeSec).toBe(900);
  });

  test('never counts backwards when the clock is set back', async () => {
    await harness.startWalk();
    await harness.wait(60);
    harness.phone.clock.advance(-30_000);
    await harness.wait(1);

    expect(harness.state.walk.activeSec).toBe(60);
  });

  test('keeps recording after the clock is set back by an hour', async () => {
    await harness.startWalk();
    await harness.walk(120);
    harness.phone.clock.advance(-3_600_000);
    await harness.walk(121);

    const walk = await harness.finish();
    expect(walk.durationSec).toBe(240);
    expectWithin(walk.distanceM, 336, 0.02);
  });

  test('publishes on a background location event without a timer', async () => {
    await harness.startWalk();
    await harness.setForeground(false);
    harness.phone.clock.advance(20_000);
    const timestampMs = harness.phone.clock.now();
    await harness.phone.locationTracker.deliverFixes([
      { timestampMs, latitude: 51, longitude: 0, accuracyM: 5 },
    ]);

    expect(harness.state.walk).toMatchObject({ activeSec: 20, isTrackingLocation: true });
  });

  test('counts steps while Home is paused', async () => {
    harness = await createHarness({ profile: { trackingPaused: true } });
    await harness.startWalk();
    await harness.walk(60);

    expectWithin(harness.state.walk.steps, 114, 0.01);
  });
});

describe('learned stride', () => {
  beforeEach(async () => {
    await harness.startWalk();
    await harness.walk(300, { speedMps: 1.8, stepsPerMinute: 120, turnDegreesPerSec: 0 });
    await harness.finish();
  });

  test('measures a later walk without GPS', async () => {
    await harness.startWalk({ type: 'session', isMapOn: false });

    expect(harness.state.walk.strideSource).toBe('previous-walk');
    expectWithin(harness.state.walk.strideM, 0.9, 0.02);
  });

  test('is not used for a run', async () => {
    await harness.startWalk({ type: 'run' });

    expect(harness.state.walk.strideSource).toBe('height');
  });
});

describe('commands', () => {
  test('a double tap on Start records one walk', async () => {
    const walkIds = await Promise.all([harness.startWalk(), harness.startWalk()]);

    expect(walkIds[0]).toBe(walkIds[1]);
    expect(await harness.countRows('walks')).toBe(1);
  });

  test('Finish while a save and a step history read are in progress loses nothing', async () => {
    const walkId = await harness.startWalk();
    await harness.setForeground(false);
    await harness.walk(30, { stepsPerMinute: 120 });
    harness.phone.lifecycle.setForeground(true);
    const mapChange = harness.recorder.setMapOn(false);

    await Promise.all([harness.recorder.finishWalk(), mapChange]);
    await harness.wait(5);

    const expected = { status: 'finished', durationSec: 30, steps: 60 };
    expect(await harness.readWalk(walkId)).toMatchObject(expected);
  });

  test('a double tap on Finish finishes once', async () => {
    const walkId = await harness.startWalk();
    await harness.walk(20);
    const { recorder } = harness;

    expect(await Promise.all([recorder.finishWalk(), recorder.finishWalk()])).toEqual([
      walkId,
      null,
    ]);
    expect(harness.state).toMatchObject({ walk: null, finishedWalkId: walkId });
  });

  test.each([
    ['walk', 245],
    ['run', 560],
    ['hike', 420],
  ])('an hour of type %s at 70 kg is %d kcal', async (type, kcal) => {
    await harness.startWalk({ type });
    harness.phone.clock.advance(3_600_000);

    expect((await harness.finish()).kcal).toBeCloseTo(kcal);
  });

  test('finishing at an earlier active time drops what followed it', async () => {
    await harness.startWalk();
    await harness.walk(100);
    await harness.recorder.pauseWalk();
    await harness.wait(50);
    await harness.recorder.resumeWalk();
    await harness.walk(200);

    const walk = await harness.finish({ atActiveSec: 150 });

    expect(walk.durationSec).toBe(150);
    expect(walk.endedAtMs - walk.startedAtMs).toBe(200_000);
    expect(walk.series.at(-1)).toEqual({ activeSec: 150, distanceM: walk.distanceM });
    expect(await harness.countRows('route_points')).toBe(150);
  });

  test('a finished walk stores a thumbnail of at most 50 points', async () => {
    await harness.startWalk();
    await harness.walk(200);

    const [section] = (await harness.finish()).thumbnailRoute;

    expect(section.length).toBeGreaterThan(2);
    expect(section.length).toBeLessThanOrEqual(50);
  });

  test('discarding leaves no row and no location updates', async () => {
    await harness.startWalk();
    await harness.walk(8);
    await harness.recorder.discardWalk();
    await harness.wait(10);

    for (const tableName of ['walks', 'route_points', 'walk_intervals', 'walk_steps']) {
      expect(await harness.countRows(tableName)).toBe(0);
    }
    expect(harness.phone.locationTracker.state.isRunning).toBe(false);
  });

  test('stopping the runtime leaves no timer or step listener', async () => {
    await harness.startWalk();
    await harness.runtime.stop();

    expect(jest.getTimerCount()).toBe(0);
    expect(harness.phone.stepSensor.liveSteps.listenerCount).toBe(0);
  });
});

describe('failed saves', () => {
  const setFault = (fault) => Object.assign(harness.phone.databaseFaults.state, { fault });

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  test('a failed Start leaves no walk', async () => {
    setFault('write');

    await expect(harness.startWalk()).rejects.toThrow();
    expect(harness.state.walk).toBeNull();
  });

  test('what was recorded during a write failure is saved afterwards', async () => {
    await harness.startWalk();
    setFault('write');
    await harness.walk(60);
    setFault('none');
    await harness.walk(6);

    expect(await harness.countRows('route_points')).toBeGreaterThanOrEqual(63);
  });

  test('consecutive failures are reported once', async () => {
    await harness.startWalk();
    const report = jest.spyOn(harness.runtime.failures, 'report');
    setFault('write');
    await harness.wait(30);

    expect(report).toHaveBeenCalledTimes(1);
  });

  test('a failed Finish keeps the whole walk, paused, for another attempt', async () => {
    await harness.startWalk();
    setFault('write');
    await harness.walk(100);
    await expect(harness.recorder.finishWalk()).rejects.toThrow();
    expect(harness.state.walk.status).toBe('paused');
    await harness.wait(30);
    setFault('none');

    const walk = await harness.finish();

    expect(walk).toMatchObject({ status: 'finished', durationSec: 100 });
    expect(walk.sections[0]).toHaveLength(100);
  });
});

describe('cost', () => {
  async function measureWrittenValueCount(durationSec) {
    const query = jest.spyOn(harness.phone.connection, 'query');
    await harness.walk(durationSec);
    const valueCount = query.mock.calls
      .filter(([statement]) => /^insert into "(route_points|walk_)/.test(statement))
      .reduce((sum, [, parameters]) => sum + parameters.length, 0);
    query.mockRestore();
    return valueCount;
  }

  test('a long walk writes no more per minute, and draws at most 2,000 points', async () => {
    await harness.startWalk({ type: 'hike' });
    const firstValueCount = await measureWrittenValueCount(60);
    await harness.walk(2100);

    expectWithin(await measureWrittenValueCount(60), firstValueCount, 0.1);
    expect(harness.state.walk.route.flat().length).toBeLessThanOrEqual(2000);
  });

  test('saves that wait for a busy database are merged into one', async () => {
    await harness.startWalk();
    const { database } = harness.runtime;
    let releaseDatabase;
    void database.read(() => new Promise((resolve) => (releaseDatabase = resolve)));
    let saveCount = 0;
    database.watchCommits((names) => (saveCount += Number(names.has('walk_intervals'))));
    await harness.wait(30);

    releaseDatabase();
    await harness.wait(0);

    expect(saveCount).toBe(1);
  });

  test('recording does not write the walks table, whose queries would repeat', async () => {
    await harness.startWalk();
    const changedTableNames = [];
    harness.runtime.database.watchCommits((names) => changedTableNames.push(...names));
    await harness.walk(30);

    expect(changedTableNames).toContain('route_points');
    expect(changedTableNames).not.toContain('walks');
  });
});
