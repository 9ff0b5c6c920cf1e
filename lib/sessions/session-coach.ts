import type { LongLivedService, RuntimeCore } from '../runtime/core';
import type { WalkRecorder } from '../walks/walk-recorder';
export class SessionCoach implements LongLivedService {
  constructor(
    private readonly core: RuntimeCore,
    private readonly walkRecorder: WalkRecorder,
  ) {}

  async start(): Promise<void> {}

  async stop(): Promise<void> {}
}
