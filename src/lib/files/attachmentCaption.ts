import { formatFileSize, formatTransferProgress } from '@/src/lib/model/fileSize';
import type { Attachment } from '@/src/lib/model/records';

interface CaptionContext {
  /** Undefined when the uploader has left the map. */
  uploaderName: string | undefined;
  /** Whether this device is the one that uploads the file. */
  isLocalUpload: boolean;
  sentBytes: number;
  isOffline: boolean;
}

export function getAttachmentCaption({ status, sizeBytes }: Attachment, context: CaptionContext): string {
  const { uploaderName, isLocalUpload, sentBytes, isOffline } = context;
  const size = formatFileSize(sizeBytes);
  const uploaderSuffix = uploaderName ? ` · ${uploaderName}` : '';
  if (status === 'ready') return size + uploaderSuffix;
  if (status === 'failed') return isLocalUpload ? 'Upload failed' : `Upload failed${uploaderSuffix}`;
  // The other device may have closed the app, so "uploading" can be stale.
  if (!isLocalUpload) return `Not uploaded yet${uploaderSuffix}`;
  if (status === 'uploading') return `Uploading · ${formatTransferProgress(sentBytes, sizeBytes)}`;
  return isOffline ? "Uploads when you're online" : `Waiting to upload · ${size}`;
}
