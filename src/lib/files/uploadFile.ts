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
  const abortUpload = (): void => controller.abort();
  let timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  const handleProgress = (sentBytes: number): void => {
    clearTimeout(timer);
    timer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
    onProgress(sentBytes);
  };
  if (signal.aborted) abortUpload();
  signal.addEventListener('abort', abortUpload);
  try {
    await fileStore.put(path, bytes, handleProgress, controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
