import { computeSum } from '@/domain/arrays';
import type { Coordinate, WalkRecord } from '@/domain/distance/types';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const CENTRE = { latitude: 51.5313, longitude: -0.157 };
const METRES_PER_DEGREE = 111_195;
const HARMONICS = [2, 3, 5, 8];

interface SampleWalk {
  startMs: number;
  minuteCount: number;
  speedMps: number;
  stepsPerMinute: number;
  fixIntervalSec: number;
  random(): number;
}

/** Returns an uninterrupted walk around an irregular loop of about the requested speed. */
export function buildSampleWalkRecord(walk: SampleWalk): WalkRecord {
  const { startMs, minuteCount, stepsPerMinute, fixIntervalSec } = walk;
  const durationSec = minuteCount * 60;
  const getPosition = createLoop(durationSec * walk.speedMps, walk.random);
  return {
    activeIntervals: [{ startMs, endMs: startMs + minuteCount * MINUTE_MS, isMapOn: true }],
    fixes: Array.from({ length: durationSec / fixIntervalSec + 1 }, (_, index) => ({
      ...getPosition((index * fixIntervalSec) / durationSec),
      timestampMs: startMs + index * fixIntervalSec * SECOND_MS,
      accuracyM: 5,
      sectionIndex: 0,
    })),
    stepIntervals: Array.from({ length: minuteCount }, (_, minute) => ({
      startMs: startMs + minute * MINUTE_MS,
      endMs: startMs + (minute + 1) * MINUTE_MS,
      steps: stepsPerMinute,
    })),
  };
}

/** Returns a function from progress, 0 to 1, to a point of a loop about `lengthM` long. */
function createLoop(lengthM: number, random: () => number): (progress: number) => Coordinate {
  const waves = HARMONICS.map((order) => ({ order, phase: 2 * Math.PI * random() }));
  const startAngle = 2 * Math.PI * random();
  // The waves make the loop about 15% longer than its base circle.
  const baseRadiusDegrees = lengthM / (2 * Math.PI * 1.15) / METRES_PER_DEGREE;
  return (progress) => {
    const angle = startAngle + 2 * Math.PI * 0.98 * progress;
    const offsets = waves.map(
      ({ order, phase }) => (0.42 / order) * Math.sin(order * angle + phase),
    );
    const radius = baseRadiusDegrees * (1 + computeSum(offsets));
    const longitudeScale = Math.cos((CENTRE.latitude * Math.PI) / 180);
    return {
      latitude: CENTRE.latitude + radius * Math.cos(angle),
      longitude: CENTRE.longitude + (radius * Math.sin(angle)) / longitudeScale,
    };
  };
}
