import type { StaticLayoutOptions } from '@/src/lib/canvas/staticLayout';
import type { FileRef } from '@/src/lib/files/fileRef';
import type { Rect } from '@/src/lib/model/layout/geometry';
import type { MapLayout } from '@/src/lib/model/layout/mapLayout';
import type { MapDocument } from '@/src/lib/model/mapDocument';

import type { ExportFormat } from './exportFormats';
import type { PdfPage } from './pdf/pdfTypes';

export interface ExportOptions {
  format: ExportFormat;
  /** PNG only. The other formats always include folded branches. */
  unfoldsBranches: boolean;
  pdfGrouping: 'branch' | 'slide';
  pdfIncludesNotes: boolean;
}

/** A region of a map. `scale` converts map units to pixels in a picture, and to points on a PDF page. */
export interface MapRegion {
  layout: MapLayout;
  region: Rect;
  scale: number;
}

export type Drawing = ({ kind: 'picture' } & MapRegion) | { kind: 'page'; page: PdfPage };

/** Resolves with a data URI: a PNG for a picture, a JPEG for a page. */
export type CaptureDrawing = (drawing: Drawing) => Promise<string>;

export interface ExportContext {
  mapId: string;
  title: string;
  document: MapDocument;
  layoutOptions: StaticLayoutOptions;
  options: ExportOptions;
  captureDrawing: CaptureDrawing;
  getFileBytes: (file: FileRef) => Promise<Uint8Array>;
  /** `fraction` is between 0 and 1. Throws once the export has been cancelled, which ends it. */
  reportProgress: (fraction: number) => void;
}

export interface PreviewPage {
  uri: string;
  aspectRatio: number;
}

export type ExportPreviewContent =
  { kind: 'picture'; uri: string } | { kind: 'pages'; pages: PreviewPage[] } | { kind: 'text'; text: string };

export type ExportWarning = { kind: 'illegible' } | { kind: 'missingFiles'; count: number };

export interface ExportResult {
  bytes: Uint8Array;
  preview: ExportPreviewContent;
  /** Such as "12 pages". */
  summary: string;
  warning?: ExportWarning;
}

/** An expected refusal. `message` is shown to the user as it is. */
export class ExportLimitError extends Error {}
