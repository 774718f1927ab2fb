import { createHash } from 'node:crypto';

/** The Node equivalent of src/lib/device/sha256.ts. */
export async function computeSha256(text: string): Promise<string> {
  return createHash('sha256').update(text).digest('hex');
}
