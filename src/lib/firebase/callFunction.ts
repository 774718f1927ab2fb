import type { z } from 'zod';

import type { Endpoint } from '@/src/lib/model/api/endpoint';

import { callEndpoint } from './callEndpoint';
import { getFirebase } from './client';

/** callEndpoint on the app's own Firebase client. */
export function callFunction<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  input: z.input<Request>,
  timeoutMs?: number,
): Promise<z.output<Response>> {
  return callEndpoint(getFirebase().functions, endpoint, input, timeoutMs);
}
