import type { FileStore } from '@/src/lib/services/fileStore';

const STALL_TIMEOUT_MS = 60_000;

/** Like `fileStore.put`, but also rejects once no progress has been reported for STALL_TIMEOUT_MS. */
export async function uploadFile(
  fileStore: FileStore,
  path: string,
  bytes: Uint8Array,
  onProgress: (sentBytes: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, STALL_TIMEOUT_MS);
  const handleProgress = (sentBytes: number): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_TIMEOUT_MS);
    onProgress(sentBytes);
  };
  if (signal.aborted) abort();
  signal.addEventListener('abort', abort);
  try {
    await fileStore.put(path, bytes, handleProgress, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
