import type { LongLivedService, RuntimeCore } from '../runtime/core';
import type { StepTracker } from '../steps/step-tracker';
export class WalkRecorder implements LongLivedService {
  constructor(
    private readonly core: RuntimeCore,
    private readonly stepTracker: StepTracker,
  ) {}

  async start(): Promise<void> {}

  async stop(): Promise<void> {}
}
