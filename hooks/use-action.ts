import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useRuntime } from '@/contexts/runtime-context';
import { type Failure, SAVE_FAILURE_MESSAGE } from '@/lib/runtime/failure-reporter';

interface ActionOptions<Input, Result> {
  onSuccess?(result: Result, input: Input): void;
  /** Shown with "Try again" when the operation throws. */
  failureMessage?: string;
  /** Runs every call, as for a quick-add button. By default a call during another is ignored. */
  allowsConcurrentCalls?: boolean;
}

export interface Action<Input = void> {
  run(input: Input): void;
  isPending: boolean;
}

/** Wraps an operation that the user starts, so that a failure is shown and can be retried. */
export function useAction<Input = void, Result = unknown>(
  operation: (input: Input) => Promise<Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { failures } = useRuntime();
  // `isPending` changes only at the next render, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const failureRef = useRef<Failure | null>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: operation,
    onSuccess: (result, input) => {
      // An earlier failure of this action must not offer to repeat what has now succeeded.
      if (failures.store.getState().failure === failureRef.current) failures.clear();
      options.onSuccess?.(result, input);
    },
    onError: (error, input) => {
      const message = options.failureMessage ?? SAVE_FAILURE_MESSAGE;
      failureRef.current = { message, retry: () => run(input) };
      failures.report(error, failureRef.current);
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (isRunningRef.current && !options.allowsConcurrentCalls) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run, isPending };
}
