import type { PermissionState } from '@/domain/profile';

/** A system permission. Its prompt appears only while the state is `unknown`. */
export class SimulatedPermission {
  readonly state: { current: PermissionState; promptAnswer: PermissionState } = {
    current: 'unknown',
    promptAnswer: 'granted',
  };

  async getPermission(): Promise<PermissionState> {
    return this.state.current;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.state.current === 'unknown') this.state.current = this.state.promptAnswer;
    return this.state.current;
  }

  setPermission(permission: PermissionState): void {
    this.state.current = permission;
  }
}
