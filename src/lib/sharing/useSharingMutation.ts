import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';

import { callFunction } from '@/src/lib/firebase/callFunction';
import type { Endpoint } from '@/src/lib/model/api/endpoint';
import { showToast } from '@/src/lib/overlays/toasts';

import { describeSharingError } from './sharingErrors';

/** Calls a sharing endpoint and reports the result in a toast. Sharing needs a connection: nothing is queued. */
export function useSharingMutation<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  successMessage?: string,
): UseMutationResult<z.output<Response>, Error, z.input<Request>> {
  return useMutation({
    mutationFn: (input: z.input<Request>) => callFunction(endpoint, input),
    onSuccess: () => successMessage && showToast(successMessage, { tone: 'success' }),
    onError: (error) => showToast(describeSharingError(error), { tone: 'error' }),
  });
}
