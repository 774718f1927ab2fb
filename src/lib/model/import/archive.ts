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

export function isArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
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
    return entry ? decodeText(await inflateEntry(entry)) : undefined;
  };
}
