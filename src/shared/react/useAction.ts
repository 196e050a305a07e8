import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { getUserMessage, UserFacingError } from '@/shared/domain/UserFacingError';
import { useServices } from '@/shared/platform/Services';

export interface Action<Input> {
  /** Ignores calls while the action is running, so a double tap acts once. */
  run: (input: Input) => void;
  isPending: boolean;
  /** The last failure in the user's words. The screen must show it. */
  errorMessage: string | null;
  reset: () => void;
}

/** Runs a user action. Unexpected errors are also sent to the crash reporter. */
export function useAction<Input = void, Result = unknown>(
  perform: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): Action<Input> {
  const { crashReporter } = useServices();
  const isRunning = useRef(false);
  const mutation = useMutation({
    mutationFn: perform,
    onSuccess,
    onError: error => {
      if (!(error instanceof UserFacingError)) {
        crashReporter.reportError(error, 'action');
      }
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });

  return {
    run: input => {
      if (!isRunning.current) {
        isRunning.current = true;
        mutation.mutate(input);
      }
    },
    isPending: mutation.isPending,
    errorMessage: mutation.error && getUserMessage(mutation.error),
    reset: mutation.reset,
  };
}
