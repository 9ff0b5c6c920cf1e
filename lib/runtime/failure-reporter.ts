import { createStore } from 'zustand/vanilla';

export interface Failure {
  /** What went wrong, in the user's words. */
  message: string;
  retry(): void;
}

export const SAVE_FAILURE_MESSAGE = 'Couldn’t save. Your phone may be out of space.';

/** Holds the latest failed operation, which the app shows with a "Try again" action. */
export class FailureReporter {
  readonly store = createStore<{ failure: Failure | null }>(() => ({ failure: null }));

  /** Runs `operation`, reports its error instead of throwing, and returns whether it succeeded. */
  async attempt(
    operation: () => Promise<unknown>,
    message: string = SAVE_FAILURE_MESSAGE,
  ): Promise<boolean> {
    try {
      await operation();
      return true;
    } catch (error) {
      this.report(error, { message, retry: () => void this.attempt(operation, message) });
      return false;
    }
  }

  report(error: unknown, failure: Failure): void {
    console.warn(failure.message, error);
    this.store.setState({ failure });
  }

  /** Withdraws the latest failure, so that its retry cannot run on data that has been replaced. */
  clear(): void {
    this.store.setState({ failure: null });
  }
}
