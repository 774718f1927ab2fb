import { HttpsError, onCall, type CallableOptions, type CallableRequest } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Endpoint } from '@/src/lib/model/api/endpoint';

import type { ServerContext } from './context';
import type { Callable } from './functionTypes';
import { computeKeyedHash } from './keyedHash';
import { getUserRef, isDeletionDue, type Account } from './users';

const IPV6_PREFIX_GROUP_COUNT = 4;

export interface Caller extends Account {
  /** When this session signed in, in epoch milliseconds. */
  signedInAt: number;
}

function parseRequest<Request extends z.ZodType>(
  endpoint: Endpoint<Request>,
  data: unknown,
): z.output<Request> {
  const parsed = endpoint.request.safeParse(data);
  if (parsed.success) return parsed.data;
  const fields = parsed.error.issues.map((issue) => issue.path.join('.') || 'data').join(', ');
  throw new HttpsError('invalid-argument', `${endpoint.name}: invalid value for ${fields}`);
}

async function requireCaller(context: ServerContext, { auth }: CallableRequest<unknown>): Promise<Caller> {
  // Only this app's sign-in functions issue custom tokens and create the user document.
  if (auth?.token.firebase.sign_in_provider === 'custom') {
    const user = (await getUserRef(context.db, auth.uid).get()).data();
    const signedInAt = auth.token.auth_time * 1000;
    const isRevoked = signedInAt < (user?.sessionsRevokedAt?.toMillis() ?? 0);
    if (user && !isRevoked && !isDeletionDue(user, context.clock.now())) {
      return { userId: auth.uid, user, signedInAt };
    }
  }
  throw new HttpsError('unauthenticated', 'The caller has no valid Offshoot session');
}

/** The rate-limit subject of a caller without an account: a hash of the IPv4 address or IPv6 /64 prefix. */
export function getCallerNetworkId(
  { settings }: ServerContext,
  { rawRequest }: CallableRequest<unknown>,
): string {
  // Google's front end appends the peer's address. Earlier entries, and so rawRequest.ip, can be forged.
  const forwardedFor = String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip);
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return computeKeyedHash(settings, address.split(':').slice(0, IPV6_PREFIX_GROUP_COUNT));
}

/** A callable that needs no account: sign-in and the public map read. */
export function createPublicCallable<Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  handle: (input: z.output<Request>, request: CallableRequest<unknown>) => Promise<z.input<Response> | void>,
  options: CallableOptions = {},
): Callable {
  return onCall(options, async (request) => handle(parseRequest(endpoint, request.data), request));
}

export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  context: ServerContext,
  endpoint: Endpoint<Request, Response>,
  handle: (
    context: ServerContext,
    caller: Caller,
    input: z.output<Request>,
  ) => Promise<z.input<Response> | void>,
  options: CallableOptions = {},
): Callable {
  return onCall(options, async (request) => {
    const caller = await requireCaller(context, request);
    return handle(context, caller, parseRequest(endpoint, request.data));
  });
}
