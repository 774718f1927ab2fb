import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/src/lib/device/fileTypes';
import { refuseCommand, type CommandRefusal } from '@/src/lib/model/commandResult';
import { buildDocument } from '@/src/lib/model/commands/populateMap';
import { IMPORT_FAILURE_MESSAGES } from '@/src/lib/model/import/importError';
import type { ImportedMap } from '@/src/lib/model/import/importMapFile';
import type { MapDocument } from '@/src/lib/model/mapDocument';

export interface ImportProgress {
  label: string;
  fraction: number;
}

export interface ImportPreview extends ImportedMap {
  /** Exists only in memory, for drawing. */
  document: MapDocument;
}

/** Parsing blocks the JavaScript thread, so each stage is painted before it starts. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/** Reads `file` without creating anything. */
export async function loadImportPreview(
  file: PickedFile,
  onProgress: (progress: ImportProgress) => void,
): Promise<{ ok: true; preview: ImportPreview } | CommandRefusal> {
  if (file.sizeBytes > LIMITS.importSizeBytes) return refuseCommand(IMPORT_FAILURE_MESSAGES.fileTooLarge);

  onProgress({ label: 'Opening the file', fraction: 0.1 });
  const [bytes, { importMapFile }] = await Promise.all([
    file.readBytes(),
    import('@/src/lib/model/import/importMapFile'),
  ]);

  onProgress({ label: 'Reading the topics', fraction: 0.4 });
  await waitForPaint();
  const result = await importMapFile(file.name, bytes);
  if (!result.ok) return result;

  onProgress({ label: 'Drawing the preview', fraction: 0.85 });
  await waitForPaint();
  let topicCount = 0;
  const document = buildDocument(result.map.content, () => String((topicCount += 1)));
  return { ok: true, preview: { ...result.map, document } };
}
