import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/runtime-context';
import type { TaskControl } from '@/lib/backup/task-control';

export interface LongTask<Input, Result> {
  start(input: Input): void;
  /** Clears `result` and `error`. */
  reset(): void;
  isPending: boolean;
  isSuccess: boolean;
  /** From 0 to 1 in steps of 0.01, or null before the first report. */
  progress: number | null;
  result: Result | undefined;
  error: Error | null;
}

/** Runs `operation` with the screen awake, and aborts it when the component unmounts. */
export function useLongTask<Input, Result>(
  operation: (input: Input, control: TaskControl) => Promise<Result>,
  onSuccess?: () => void,
): LongTask<Input, Result> {
  const { keepAwake } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, reset, isPending, isSuccess, data, error } = useMutation({
    async mutationFn(input: Input) {
      const deactivateKeepAwake = keepAwake.activate();
      try {
        return await operation(input, {
          signal: controllerRef.current?.signal,
          onProgress: (fraction) => setProgress(Math.floor(fraction * 100) / 100),
        });
      } finally {
        deactivateKeepAwake();
        controllerRef.current = null;
      }
    },
    onSuccess,
    // The result must not outlive the sheet that shows it.
    gcTime: 0,
  });

  function start(input: Input): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setProgress(null);
    mutate(input);
  }

  return { start, reset, isPending, isSuccess, progress, result: data, error };
}
