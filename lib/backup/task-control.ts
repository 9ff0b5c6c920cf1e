export interface TaskControl {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Aborting makes the task reject at its next progress report. */
  signal?: AbortSignal;
}

export function reportProgress({ onProgress, signal }: TaskControl, fraction: number): void {
  // React Native's AbortSignal has no throwIfAborted.
  if (signal?.aborted) throw new Error('The task was aborted');
  onProgress?.(fraction);
}
