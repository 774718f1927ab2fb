import { fromBase64 } from '@exodus/bytes/base64.js';

export function decodeDataUri(dataUri: string): Uint8Array {
  return fromBase64(dataUri.slice(dataUri.indexOf(',') + 1));
}
