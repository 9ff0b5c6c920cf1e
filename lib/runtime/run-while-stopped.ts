import type { LongLivedService } from './core';

/** Stops `runtime` for the duration of `operation`, so that its services reload their state. */
export async function runWhileStopped<Result>(
  runtime: LongLivedService,
  operation: () => Promise<Result>,
): Promise<Result> {
  await runtime.stop();
  try {
    return await operation();
  } finally {
    await runtime.start();
  }
}
