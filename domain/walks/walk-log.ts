import type { ActiveInterval, RouteFix, WalkerProfile, WalkRecord } from '../distance/types';
import type { StepLog } from './step-log';
import type { WalkType } from './walk-types';

/** Everything that the recorder stores while it records. Each array is in time order. */
export interface WalkLog {
  fixes: RouteFix[];
  activeIntervals: ActiveInterval[];
  steps: StepLog;
}

export function createEmptyLog(): WalkLog {
  return { fixes: [], activeIntervals: [], steps: { live: [], history: [] } };
}

export function toWalkRecord({ fixes, activeIntervals, steps }: WalkLog): WalkRecord {
  return { fixes, activeIntervals, stepIntervals: [...steps.live, ...steps.history] };
}

export function toWalkerProfile(walk: {
  type: WalkType;
  heightCm: number;
  previousStrideM: number | null;
}): WalkerProfile {
  const { type, heightCm, previousStrideM } = walk;
  return { heightCm, previousStrideM, isRun: type === 'run' };
}
