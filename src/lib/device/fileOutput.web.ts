import { sanitizeFileName } from '@/src/lib/model/fileNames';
import { BINARY_MIME } from '@/src/lib/model/mimeTypes';

import type { OutputFile, SaveResult } from './fileTypes';

const objectUrls: string[] = [];

export function clearTemporaryFiles(): void {
  objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
}

export async function saveFile({ name, bytes }: OutputFile): Promise<SaveResult> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: BINARY_MIME }));
  link.download = sanitizeFileName(name);
  link.click();
  objectUrls.push(link.href);
  return 'download';
}

/** Downloads the file: rendering it would run a teammate's content in the app's origin. */
export async function openFile(file: OutputFile): Promise<void> {
  await saveFile(file);
}

/** Downloads the file when the browser has no share sheet, or refuses to share its type. */
export async function shareFile(file: OutputFile): Promise<void> {
  const files = [new File([file.bytes.slice()], sanitizeFileName(file.name), { type: file.mime })];
  try {
    await navigator.share({ files });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) await saveFile(file);
  }
}
