import type { StepInterval } from '@/domain/distance/types';
import type { ActiveWalk } from '@/domain/walks/active-walk';
import type { WalkLog } from '@/domain/walks/walk-log';

import type { Session } from '../database/database';
import { replaceStepHistory, upsertWalkLog } from '../database/repositories/walk-logs';
import { findWalk, updateWalk } from '../database/repositories/walks';
import type { RuntimeCore } from '../runtime/core';

const FAILURE_MESSAGE = 'Couldn’t save your progress. Your phone may be out of space.';

/** How much of the log a commit stored. */
interface SavePosition {
  fixCount: number;
  intervalCount: number;
  liveCount: number;
  history: StepInterval[];
}

/** Writes only what an active walk gained since the last commit, so a save has a constant cost. */
export class WalkSaver {
  private position: SavePosition;
  private isFailing = false;
  /** A save that waits for the database, and will include every change made until it starts. */
  private queuedSave: Promise<void> | null = null;

  constructor(
    private readonly core: Pick<RuntimeCore, 'database' | 'failures'>,
    private readonly walkId: string,
    private readonly walk: ActiveWalk,
  ) {
    this.position = getPosition(walk.log);
  }

  /** Never rejects: the first of consecutive failures is reported, and the next save catches up. */
  save(): Promise<void> {
    this.queuedSave ??= this.commitChanges();
    return this.queuedSave;
  }

  /** Writes the unsaved changes within the caller's transaction. Repeating it is harmless. */
  async writeChanges(session: Session): Promise<SavePosition> {
    const stored = await findWalk(session, this.walkId);
    if (!stored || stored.status === 'finished') return this.position;

    const { log, isMapOn, isRecording, liveDistanceM } = this.walk;
    const position = getPosition(log);
    await upsertWalkLog(session, this.walkId, getChanges(log, this.position), liveDistanceM);
    if (position.history !== this.position.history) {
      await replaceStepHistory(session, this.walkId, position.history);
    }
    const status = isRecording ? 'recording' : 'paused';
    if (status !== stored.status || isMapOn !== stored.isMapOn) {
      await updateWalk(session, this.walkId, { status, isMapOn });
    }
    return position;
  }

  private async commitChanges(): Promise<void> {
    try {
      this.position = await this.core.database.write((session) => {
        this.queuedSave = null;
        return this.writeChanges(session);
      });
      this.isFailing = false;
    } catch (error) {
      this.queuedSave = null;
      const retry = (): void => {
        this.isFailing = false;
        void this.save();
      };
      if (!this.isFailing) this.core.failures.report(error, { message: FAILURE_MESSAGE, retry });
      this.isFailing = true;
    }
  }
}

function getPosition({ fixes, activeIntervals, steps }: WalkLog): SavePosition {
  return {
    fixCount: fixes.length,
    intervalCount: activeIntervals.length,
    liveCount: steps.live.length,
    history: steps.history,
  };
}

/** The last saved interval and live count are included, since they grow in place. */
function getChanges({ fixes, activeIntervals, steps }: WalkLog, saved: SavePosition): WalkLog {
  return {
    fixes: fixes.slice(saved.fixCount),
    activeIntervals: activeIntervals.slice(Math.max(0, saved.intervalCount - 1)),
    steps: {
      live: steps.live.slice(Math.max(0, saved.liveCount - 1)),
      history: [],
    },
  };
}
