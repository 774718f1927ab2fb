import { z } from 'zod';

export const FUNCTIONS_REGION = 'us-central1';

/** The contract of one callable function, shared by the app and the server. */
export interface Endpoint<Request extends z.ZodType = z.ZodType, Response extends z.ZodType = z.ZodType> {
  name: string;
  request: Request;
  response: Response;
}

export function defineEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
): Endpoint<Request, Response> {
  return { name, request, response };
}

/** A value that is safe as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

export const mapRequestSchema = z.object({ mapId: documentIdSchema });

/** The callable protocol sends null for a missing argument or result. */
export const emptySchema = z.object({}).nullish();
