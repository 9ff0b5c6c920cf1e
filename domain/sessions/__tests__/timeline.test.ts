import fc from 'fast-check';

import { buildSegments } from '@/test/sessions/sample-segments';

import { findDueCue } from '../cue-schedule';
import { deriveOutcome, getSecondsUntilDone } from '../outcome';
import { buildTimeline, findPosition, getEndSec, getWalkedSec } from '../timeline';

const PLAIN_TIMELINE = buildTimeline(buildSegments(), []);

const durationSec = fc.integer({ min: 60, max: 3600 });
const activeSec = fc.double({ min: 0, max: 11_000, noNaN: true });
/** Each segment is either walked in full or skipped after a share of its duration. */
const skipShare = fc.option(fc.double({ min: 0, max: 0.99, noNaN: true }), { freq: 2 });
const timelines = fc
  .tuple(fc.tuple(durationSec, durationSec, durationSec), fc.tuple(skipShare, skipShare, skipShare))
  .map(([durationsSec, shares]) => {
    const segments = buildSegments(durationsSec);
    const skips = [];
    for (const { id, order, durationSec } of segments) {
      if (shares[order] === null) continue;
      const { startSec } = buildTimeline(segments, skips)[order];
      skips.push({ segmentId: id, activeSec: startSec + Math.floor(shares[order] * durationSec) });
    }
    return buildTimeline(segments, skips);
  });

function assertProperty(...parameters) {
  fc.assert(fc.property(...parameters));
}

test.each([
  [0, 'warmup', 300],
  [299.9, 'warmup', 1],
  [300, 'main', 1200],
  [1500, 'cooldown', 300],
])('at %d s the segment is the %s with %d s left', (timeSec, kind, remainingSec) => {
  expect(findPosition(PLAIN_TIMELINE, timeSec)).toMatchObject({ segment: { kind }, remainingSec });
});

test('the segment after a skip gets its full duration', () => {
  const timeline = buildTimeline(buildSegments(), [{ segmentId: 'warmup', activeSec: 40 }]);

  expect(findPosition(timeline, 40)).toMatchObject({ segment: { id: 'main' }, remainingSec: 1200 });
});

test.each([
  [0, ['warmup', 'main', 'cooldown'], 'skipped'],
  [100, ['main', 'cooldown'], 'skipped'],
  [899, ['main', 'cooldown'], 'skipped'],
  [900, ['cooldown'], 'done'],
  [1510, [], 'done'],
  [1800, [], 'done'],
])('ending at %d s skips %j and leaves the day %s', (timeSec, skippedSegmentIds, dayStatus) => {
  expect(deriveOutcome(PLAIN_TIMELINE, timeSec)).toEqual({ skippedSegmentIds, dayStatus });
});

test('a skipped main set skips the day, however much of it was walked', () => {
  const timeline = buildTimeline(buildSegments(), [{ segmentId: 'main', activeSec: 1400 }]);

  expect(deriveOutcome(timeline, 1700).dayStatus).toBe('skipped');
});

test('the walked times of the segments add up to the active time, up to the end', () => {
  assertProperty(timelines, activeSec, (timeline, timeSec) => {
    const totalSec = timeline.reduce((sumSec, span) => sumSec + getWalkedSec(span, timeSec), 0);
    expect(totalSec).toBe(Math.min(Math.floor(timeSec), getEndSec(timeline)));
  });
});

test('the current segment never moves backwards', () => {
  assertProperty(timelines, activeSec, activeSec, (timeline, timeSec, delaySec) => {
    const getOrder = (atSec) => findPosition(timeline, atSec)?.segment.order ?? 3;
    expect(getOrder(timeSec + delaySec)).toBeGreaterThanOrEqual(getOrder(timeSec));
  });
});

test('a skipped segment is never current', () => {
  assertProperty(timelines, activeSec, (timeline, timeSec) => {
    const skippedSegments = timeline.filter((span) => span.isSkipped).map((span) => span.segment);
    expect(skippedSegments).not.toContain(findPosition(timeline, timeSec)?.segment);
  });
});

test('the session is over at its end time', () => {
  assertProperty(timelines, (timeline) => {
    expect(findPosition(timeline, getEndSec(timeline))).toBeNull();
  });
});

test('the confirmation promises a done day exactly when ending gives one', () => {
  assertProperty(timelines, activeSec, (timeline, timeSec) => {
    const isDone = deriveOutcome(timeline, timeSec).dayStatus === 'done';
    expect(getSecondsUntilDone(timeline, timeSec) === 0).toBe(isDone);
  });
});

test('no cue plays twice, whatever the gaps and rewinds between events', () => {
  const stepsSec = fc.array(fc.integer({ min: -5, max: 200 }), { maxLength: 200, size: 'max' });
  assertProperty(timelines, stepsSec, (timeline, steps) => {
    const keys = [];
    let timeSec = 0;
    for (const stepSec of steps) {
      timeSec = Math.max(0, timeSec + stepSec);
      const cue = findDueCue(timeline, timeSec, keys.at(-1) ?? null);
      if (cue) keys.push(cue.key);
    }
    expect(new Set(keys.map((key) => JSON.stringify(key))).size).toBe(keys.length);
  });
});

test('an event after any gap leaves no backlog of cues', () => {
  assertProperty(timelines, activeSec, (timeline, timeSec) => {
    const cue = findDueCue(timeline, timeSec, null);
    expect(findDueCue(timeline, timeSec, cue?.key ?? null)).toBeNull();
  });
});

test.each([
  [370, 'paceCheck'],
  [371, undefined],
])('a pace check due at 360 s and noticed at %d s gives %s', (timeSec, type) => {
  const lastKey = { segmentOrder: 1, checkIndex: 0 };

  expect(findDueCue(PLAIN_TIMELINE, timeSec, lastKey)?.type).toBe(type);
});
