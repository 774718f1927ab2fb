import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import { z } from 'zod';

import { CallError } from '@/src/lib/model/api/callError';
import type { Endpoint } from '@/src/lib/model/api/endpoint';

const DEFAULT_TIMEOUT_MS = 15_000;
const errorDetailsSchema = z.object({ reason: z.string() });

/** Rejects with a CallError. A reply that arrives after `timeoutMs` is discarded. */
export async function callEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  functions: Functions,
  endpoint: Endpoint<Request, Response>,
  input: z.input<Request>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<z.output<Response>> {
  try {
    const { data } = await httpsCallable(functions, endpoint.name, { timeout: timeoutMs })(input);
    return endpoint.response.parse(data);
  } catch (error) {
    if (!(error instanceof FunctionsError)) throw error;
    const reason = errorDetailsSchema.safeParse(error.details).data?.reason;
    throw new CallError(error.code.replace('functions/', ''), reason, `${endpoint.name}: ${error.message}`);
  }
}
