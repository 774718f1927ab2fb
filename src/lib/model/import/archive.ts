import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import JSZip from 'jszip';

import { LIMITS } from '@/constants/limits';

import { decodeText } from './decodeText';
import { ImportError } from './importError';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, but missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

/** Resolves with the text of the entry at `path`, or undefined when the archive has none. */
export type ArchiveReader = (path: string) => Promise<string | undefined>;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The record that precedes an entry's name in the directory at the end of an archive. */
const DIRECTORY_HEADER = { signature: 'PK\x01\x02', length: 46, sizeOffset: 24 };
const DIRECTORY_SEARCH_BYTES = 65_536;

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** JSZip keeps this size private, and without it a refusal takes seconds on a phone. Returns 0 if not found. */
function findDeclaredSize(bytes: Uint8Array, entryName: string): number {
  const tail = bytes.subarray(-DIRECTORY_SEARCH_BYTES);
  const tailText = isomorphicDecode(tail);
  const headerIndex = tailText.lastIndexOf(entryName) - DIRECTORY_HEADER.length;
  if (headerIndex < 0 || !tailText.startsWith(DIRECTORY_HEADER.signature, headerIndex)) return 0;
  return new DataView(tail.buffer, tail.byteOffset).getUint32(
    headerIndex + DIRECTORY_HEADER.sizeOffset,
    true,
  );
}

/** Counts the bytes as they are inflated, because an archive can misstate an entry's size. */
function inflateEntry(entry: JSZip.JSZipObject): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let byteCount = 0;
    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount <= LIMITS.importSizeBytes) return;
      stream.pause();
      reject(new ImportError('contentTooLarge'));
    });
    stream.accumulate().then(resolve, () => reject(new ImportError('damaged')));
  });
}

export async function openArchive(bytes: Uint8Array): Promise<ArchiveReader> {
  const archive = await JSZip.loadAsync(bytes).catch((error: unknown) => {
    throw new ImportError(/encrypted/i.test(String(error)) ? 'encrypted' : 'damaged');
  });
  return async (path) => {
    const entry = archive.file(path) ?? archive.file(`/${path}`);
    if (!entry) return undefined;
    if (findDeclaredSize(bytes, entry.name) > LIMITS.importSizeBytes)
      throw new ImportError('contentTooLarge');
    return decodeText(await inflateEntry(entry));
  };
}
