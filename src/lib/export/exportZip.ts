import JSZip from 'jszip';

import { FileUnavailableError } from '@/src/lib/files/downloadFile';
import { getFileRef, type FileRef } from '@/src/lib/files/fileRef';
import { createNameAllocator, sanitizeFileName, sanitizePathSegment } from '@/src/lib/model/fileNames';
import { formatFileSize } from '@/src/lib/model/fileSize';
import { ROOT_TOPIC_ID } from '@/src/lib/model/records';
import { formatCount, getTopicLabel, truncateText } from '@/src/lib/model/text';

import { exportOutline } from './exportOutline';
import { exportPicture } from './exportPicture';
import { ExportLimitError, type ExportContext, type ExportResult } from './exportTypes';
import { createTextPreview } from './textPreview';

/** The archive is built in memory, where it takes twice its size. */
const MAX_ATTACHMENT_BYTES = 250 * 1024 * 1024;
const MAX_DIRECTORY_NAME_LENGTH = 60;
const MISSING_FILES_PATH = 'Missing files.txt';

/** One directory per topic. Names are made safe and distinct, and are otherwise kept. */
function listAttachmentEntries({ document, mapId }: ExportContext): { path: string; file: FileRef }[] {
  const entries: { path: string; file: FileRef }[] = [];
  const allocateDirectoryName = createNameAllocator();
  document.walkBranch(ROOT_TOPIC_ID, (topic) => {
    const attachments = document.getAttachments(topic.id);
    if (attachments.length === 0) return;
    const label = truncateText(getTopicLabel(topic.text), MAX_DIRECTORY_NAME_LENGTH);
    const directory = `Files/${allocateDirectoryName(sanitizePathSegment(label))}`;
    const allocateFileName = createNameAllocator();
    for (const attachment of attachments) {
      const path = `${directory}/${allocateFileName(sanitizeFileName(attachment.fileName))}`;
      entries.push({ path, file: getFileRef(mapId, attachment) });
    }
  });
  return entries;
}

export async function exportZip(context: ExportContext): Promise<ExportResult> {
  const entries = listAttachmentEntries(context);
  if (entries.reduce((sum, { file }) => sum + file.sizeBytes, 0) > MAX_ATTACHMENT_BYTES) {
    const limit = formatFileSize(MAX_ATTACHMENT_BYTES);
    throw new ExportLimitError(
      `A ZIP holds up to ${limit} of attached files. You can save each file from its topic.`,
    );
  }
  // The picture and the final packing count as one step each, like a file.
  const reportSteps = (stepCount: number): void => context.reportProgress(stepCount / (entries.length + 2));
  const zip = new JSZip();
  const baseName = sanitizePathSegment(context.title);
  const picture = await exportPicture({ ...context, reportProgress: reportSteps });
  zip.file(`${baseName}.md`, exportOutline(context, 'markdown').bytes);
  zip.file(`${baseName}.png`, picture.bytes);

  const missingPaths: string[] = [];
  for (const [index, { path, file }] of entries.entries()) {
    reportSteps(1 + index);
    try {
      zip.file(path, await context.getFileBytes(file), { createFolders: false });
    } catch (error) {
      if (!(error instanceof FileUnavailableError)) throw error;
      missingPaths.push(path);
    }
  }
  if (missingPaths.length > 0) {
    zip.file(
      MISSING_FILES_PATH,
      `These files couldn't be downloaded for this export:\n\n${missingPaths.join('\n')}\n`,
    );
  }

  reportSteps(1 + entries.length);
  const paths = Object.keys(zip.files);
  return {
    bytes: await zip.generateAsync({ type: 'uint8array' }),
    preview: createTextPreview(paths.join('\n')),
    summary: formatCount(paths.length, 'file'),
    warning: missingPaths.length > 0 ? { kind: 'missingFiles', count: missingPaths.length } : picture.warning,
  };
}
