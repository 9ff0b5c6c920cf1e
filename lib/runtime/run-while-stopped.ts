import { Mutex } from 'async-mutex';

import type { LongLivedService } from './core';

/** Overlapping operations would start the services twice, and duplicate their subscriptions. */
const mutex = new Mutex();

/** Stops `runtime` for the duration of `operation`, so that its services reload their state. */
export function runWhileStopped<Result>(
  runtime: LongLivedService,
  operation: () => Promise<Result>,
): Promise<Result> {
  return mutex.runExclusive(async () => {
    await runtime.stop();
    try {
      return await operation();
    } finally {
      await runtime.start();
    }
  });
}
