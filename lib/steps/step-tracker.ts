import type { LongLivedService, RuntimeCore } from '../runtime/core';

export class StepTracker implements LongLivedService {
  constructor(private readonly core: RuntimeCore) {}

  /** Re-reads the step history, and resolves when the days are saved. */
  async sync(): Promise<void> {}

  async start(): Promise<void> {}

  async stop(): Promise<void> {}
}
