import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { reportError } from '@/src/lib/errorReporting';

import { getFailureReason, type FailureReason } from './failures';

export interface ActionStatus {
  isPending: boolean;
  failure: FailureReason | null;
  /** Runs the action again with its last input. */
  retry: () => void;
  clearFailure: () => void;
}

export interface AccountAction<Input = void> extends ActionStatus {
  /** Does nothing while the action is pending. */
  run: (input: Input) => void;
}

/** A request that the user starts, with its failure classified for display. */
export function useAccountAction<Input = void>(
  perform: (input: Input) => Promise<unknown>,
  onFailure?: (failure: FailureReason) => void,
): AccountAction<Input> {
  const [failure, setFailure] = useState<FailureReason | null>(null);
  const clearFailure = (): void => setFailure(null);
  const mutation = useMutation({
    mutationFn: (input: Input) => perform(input),
    onMutate: clearFailure,
    onError(error) {
      const reason = getFailureReason(error);
      if (reason === 'unexpected') reportError(error);
      setFailure(reason);
      onFailure?.(reason);
    },
  });
  const run = (input: Input): void => {
    if (!mutation.isPending) mutation.mutate(input);
  };
  const retry = (): void => {
    if (mutation.isError) mutation.mutate(mutation.variables);
  };
  return { run, isPending: mutation.isPending, failure, retry, clearFailure };
}
