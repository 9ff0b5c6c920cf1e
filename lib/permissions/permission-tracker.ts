import type { LongLivedService, RuntimeCore } from '../runtime/core';

export class PermissionTracker implements LongLivedService {
  constructor(private readonly core: RuntimeCore) {}

  async start(): Promise<void> {}

  async stop(): Promise<void> {}
}
