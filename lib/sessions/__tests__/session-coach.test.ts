import { SimulatedWalker } from '@/dev/simulated/walk-simulation';
import { HOUR_MS } from '@/domain/time';
import { startSession } from '@/test/sessions/start-session';
import { killRuntime } from '@/test/test-phone';

import { findCurrentPlan } from '../../database/repositories/plans';
import { findSessionWalk } from '../../database/repositories/sessions';
import { startRuntime } from '../../runtime/runtime';
import { readSegmentResults } from '../read-segment-results';

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

function readSession(runtime, walkId) {
  return runtime.database.read((session) => findSessionWalk(session, walkId));
}

async function skipSegment(runtime, segmentId) {
  await runtime.sessionCoach.skipSegment(segmentId);
  await advanceSeconds(0);
}

/** Moves the clock without running a timer, as a suspension does, and returns to the app. */
async function suspendApp(phone, durationMs) {
  phone.lifecycle.setForeground(false);
  await advanceSeconds(0);
  phone.clock.advance(durationMs);
  phone.lifecycle.setForeground(true);
  await advanceSeconds(0);
}

async function relaunchApp(phone, runtime) {
  await killRuntime(phone, runtime);
  const newRuntime = await startRuntime(phone);
  await advanceSeconds(0);
  return newRuntime;
}

function listFirstWords(phone) {
  return phone.speech.utterances.map((text) => text.split(/[,.]/)[0]);
}

/** Returns the seconds from now until each pending session notification, by id. */
function getNotificationDelays(phone) {
  return Object.fromEntries(
    [...phone.reminders.pending.values()]
      .filter(({ id }) => id.startsWith('session-'))
      .map(({ id, trigger }) => [id, (trigger.atMs - phone.clock.now()) / 1000]),
  );
}

describe('voice', () => {
  test('a session announces each segment, checks the pace each minute and ends', async () => {
    const { phone, walker } = await startSession();

    await walker.walk({ durationSec: 360 });

    expect(listFirstWords(phone)).toEqual([
      'Warm-up',
      'Main set',
      'Nice and steady',
      'You’re doing well',
      'Good rhythm',
      'Cool-down',
      'Session complete',
    ]);
  });

  test('an announcement has the duration, the target and the cue', async () => {
    const { phone, walker } = await startSession();

    await walker.walk({ durationSec: 60 });

    expect(phone.speech.utterances.at(-1)).toMatch(
      /^Main set, 4 minutes to go\. Aim for 12 minutes per kilomet(re|er)\. The main cue\.$/,
    );
  });

  test.each([
    [720, 'Nice and steady'],
    [793, 'Pick up the pace'],
    [647, 'Ease off a little'],
  ])('field case 15: samples of 600 to 900 s/km that average %d give "%s"', async (pace, words) => {
    const { phone, walker } = await startSession();
    const [slowMps, fastMps] = [1000 / 900, 1000 / 600];
    const fastSec = Math.floor((60 * (1000 / pace - slowMps)) / (fastMps - slowMps));
    const restMps = 60_000 / pace - fastSec * fastMps - (59 - fastSec) * slowMps;
    const walkAt = (speedMps, durationSec) =>
      walker.walk({ speedMps, durationSec, stepsPerMinute: 80 * speedMps, turnDegreesPerSec: 0 });

    await walkAt(1000 / pace, 61);
    await walkAt(fastMps, fastSec);
    await walkAt(restMps, 1);
    await walkAt(slowMps, 58 - fastSec);
    await walkAt(slowMps, 1);

    expect(listFirstWords(phone).at(-1)).toBe(words);
  });

  test('a walker who stands still hears no pace check', async () => {
    const { phone, walker } = await startSession();

    await walker.walk({ durationSec: 90 });
    await walker.walk({ durationSec: 35, speedMps: 0, stepsPerMinute: 0 });

    expect(listFirstWords(phone)).toEqual(['Warm-up', 'Main set']);
  });

  test('a paused session is silent', async () => {
    const { phone, runtime } = await startSession();

    await runtime.walkRecorder.pauseWalk();
    await advanceSeconds(600);

    expect(listFirstWords(phone)).toEqual(['Warm-up']);
  });

  test('without location, the cadence is coached', async () => {
    const { phone, walker } = await startSession({ locationAccess: 'denied' });

    await walker.walk({ durationSec: 120, stepsPerMinute: 90 });

    expect(phone.speech.utterances.at(-1)).toMatch(/^Pick up the pace.*Aim for 114 steps a minute/);
  });

  test('with the screen locked and no timer, location events play the cues', async () => {
    const { phone } = await startSession();
    phone.lifecycle.setForeground(false);

    await new SimulatedWalker(phone).walk({ durationSec: 120 });

    expect(listFirstWords(phone)).toEqual(['Warm-up', 'Main set', 'Nice and steady']);
  });

  test('a return after missed cues plays only the current segment', async () => {
    const { phone } = await startSession({ locationAccess: 'denied' });

    await suspendApp(phone, 330_000);

    expect(phone.speech.utterances.slice(1)).toEqual([
      expect.stringMatching(/^Cool-down, 30 seconds to go/),
    ]);
  });

  test('a cue is not repeated after a process kill', async () => {
    const { phone, runtime, walker } = await startSession();
    await walker.walk({ durationSec: 121 });
    const { walkRecorder } = await relaunchApp(phone, runtime);

    await walkRecorder.resumeWalk();
    await walker.walk({ durationSec: 30 });

    expect(listFirstWords(phone)).toEqual(['Warm-up', 'Main set', 'Nice and steady']);
  });

  test('with the voice off, a segment change is only a haptic effect', async () => {
    const { phone, runtime } = await startSession();
    await runtime.preferences.update({ isVoiceEnabled: false });

    await advanceSeconds(60);

    expect(listFirstWords(phone)).toEqual(['Warm-up']);
    expect(phone.haptics.playedEffects).toEqual(['impact', 'impact']);
  });

  test('turning the voice off stops the cue in progress', async () => {
    const { phone, runtime } = await startSession();

    await runtime.preferences.update({ isVoiceEnabled: false });

    expect(phone.speech.stopCount).toBe(1);
  });
});

describe('timeline', () => {
  test('a session finishes by itself and its day is done', async () => {
    const { runtime, walkId } = await startSession();

    await advanceSeconds(360);

    expect(await readSession(runtime, walkId)).toMatchObject({
      walk: { status: 'finished', durationSec: 360, skippedSegmentIds: [] },
      day: { status: 'done', walkId },
    });
  });

  test('a session that ran out during a suspension counts no idle time', async () => {
    const { phone, runtime, walkId } = await startSession({ locationAccess: 'denied' });

    await suspendApp(phone, 3 * HOUR_MS);

    const { walk } = await readSession(runtime, walkId);
    expect(walk).toMatchObject({ durationSec: 360, endedAtMs: walk.startedAtMs + 360_000 });
  });

  test('a skip survives a process kill', async () => {
    const { phone, runtime, walkId } = await startSession();
    await advanceSeconds(20);
    await skipSegment(runtime, 'warmup');
    const newRuntime = await relaunchApp(phone, runtime);

    await newRuntime.walkRecorder.resumeWalk();
    await advanceSeconds(310);

    const { walk } = await readSession(newRuntime, walkId);
    expect(walk).toMatchObject({ durationSec: 320, skippedSegmentIds: ['warmup'] });
  });

  test('confirmed steps after a kill finish the session at its end, not at theirs', async () => {
    const { phone, runtime, walkId } = await startSession({ locationAccess: 'denied' });
    await killRuntime(phone, runtime);
    await new SimulatedWalker(phone).walk({ durationSec: 900 });
    const newRuntime = await startRuntime(phone);
    await advanceSeconds(0);

    await newRuntime.walkRecorder.resolveUnrecordedPeriod(true);
    await advanceSeconds(0);

    expect(await readSession(newRuntime, walkId)).toMatchObject({
      walk: { status: 'finished', durationSec: 360 },
      day: { status: 'done' },
    });
  });

  test('a second tap on a skipped segment does not skip the next', async () => {
    const { runtime, walkId } = await startSession();

    await Promise.all([skipSegment(runtime, 'warmup'), skipSegment(runtime, 'warmup')]);

    const { timeline } = await readSession(runtime, walkId);
    expect(timeline.map(({ isSkipped }) => isSkipped)).toEqual([true, false, false]);
  });

  test('skipping the cool-down finishes the session', async () => {
    const { runtime, walkId } = await startSession();
    await advanceSeconds(310);

    await skipSegment(runtime, 'cooldown');

    expect(await readSession(runtime, walkId)).toMatchObject({
      walk: { status: 'finished', durationSec: 310, skippedSegmentIds: ['cooldown'] },
      day: { status: 'done' },
    });
  });

  test('ending the last day before half of its main set skips it and completes the plan', async () => {
    const { runtime } = await startSession({ dayStatuses: Array(6).fill('done') });
    await advanceSeconds(179);

    await runtime.sessionCoach.finishSession();

    const plan = await runtime.database.read(findCurrentPlan);
    expect([plan.days[6].status, plan.status]).toEqual(['skipped', 'completed']);
  });

  test('a session that fails to save is saved by the retry', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { phone, runtime, walkId } = await startSession();
    await advanceSeconds(359);
    phone.databaseFaults.state.fault = 'write';
    await advanceSeconds(60);
    phone.databaseFaults.state.fault = 'none';

    runtime.failures.store.getState().failure.retry();
    await advanceSeconds(0);

    expect((await readSession(runtime, walkId)).walk.durationSec).toBe(360);
  });

  test('the screen stays on only while the session records', async () => {
    const { phone, runtime } = await startSession();
    expect(phone.keepAwake.activeCount).toBe(1);

    await runtime.walkRecorder.pauseWalk();

    expect(phone.keepAwake.activeCount).toBe(0);
  });

  test.each(['precise', 'denied'])(
    'with location %s, each result has its time and verdict',
    async (locationAccess) => {
      const { runtime, walkId, walker } = await startSession({ locationAccess });
      await walker.walk({ durationSec: 60, speedMps: 0.9, stepsPerMinute: 76 });
      await walker.walk({ durationSec: 240 });
      await walker.walk({ durationSec: 61, speedMps: 1.7, stepsPerMinute: 135 });

      const results = await runtime.database.read((session) => readSegmentResults(session, walkId));

      expect(results.map(({ walkedSec, verdict }) => [walkedSec, verdict])).toEqual([
        [60, 'slow'],
        [240, 'onPace'],
        [60, 'fast'],
      ]);
    },
  );
});

describe('notifications', () => {
  const WITHOUT_LOCATION = { locationAccess: 'denied' };

  test('none is scheduled while location keeps the app running', async () => {
    const { phone } = await startSession();

    expect(getNotificationDelays(phone)).toEqual({});
  });

  test('without location, each segment change has one', async () => {
    const { phone } = await startSession(WITHOUT_LOCATION);

    expect(getNotificationDelays(phone)).toEqual({
      'session-main': 60,
      'session-cooldown': 300,
      'session-completion': 360,
    });
  });

  test('a skip replaces them', async () => {
    const { phone, runtime } = await startSession(WITHOUT_LOCATION);

    await skipSegment(runtime, 'warmup');

    expect(getNotificationDelays(phone)).toEqual({
      'session-cooldown': 240,
      'session-completion': 300,
    });
  });

  test.each(['pauseWalk', 'finishWalk', 'discardWalk'])('%s cancels them', async (command) => {
    const { phone, runtime } = await startSession(WITHOUT_LOCATION);

    await runtime.walkRecorder[command]();
    await advanceSeconds(0);

    expect(getNotificationDelays(phone)).toEqual({});
  });

  test('resuming postpones them by the pause', async () => {
    const { phone, runtime } = await startSession(WITHOUT_LOCATION);
    await advanceSeconds(10);
    await runtime.walkRecorder.pauseWalk();
    await advanceSeconds(500);

    await runtime.walkRecorder.resumeWalk();
    await advanceSeconds(0);

    expect(getNotificationDelays(phone)['session-main']).toBe(50);
  });

  test.each([
    [true, 0],
    [false, 3],
  ])('a relaunch with isForeground %s leaves %d pending', async (isForeground, pendingCount) => {
    const { phone, runtime } = await startSession(WITHOUT_LOCATION);
    phone.lifecycle.setForeground(isForeground);

    await relaunchApp(phone, runtime);

    expect(Object.keys(getNotificationDelays(phone))).toHaveLength(pendingCount);
  });
});
