import type { z } from 'zod';

import { ImportError } from './importError';

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    // Hermes throws a RangeError for nesting that is too deep for its parser.
    throw new ImportError(error instanceof RangeError ? 'tooDeep' : 'damaged');
  }
}

export function parseWithSchema<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new ImportError('damaged');
  return result.data;
}
