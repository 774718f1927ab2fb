import { getBOMEncoding, isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from './importError';

const MAX_DECLARATION_BYTES = 200;
/** A declaration that can be read as ASCII is not in UTF-16, whatever it says. */
const DECLARED_ENCODING = /^\s*<\?xml[^>]*\sencoding\s*=\s*["'](?!utf-?16)([\w.:-]+)/i;

/** Follows the byte-order mark, then an XML declaration, and otherwise requires UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const declaredEncoding = DECLARED_ENCODING.exec(
    isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES)),
  )?.[1];
  let text: string;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? declaredEncoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('unknownEncoding');
  }
  // Binary data, or UTF-16 without a byte-order mark.
  if (text.includes('\0')) throw new ImportError('unknownEncoding');
  return text;
}
